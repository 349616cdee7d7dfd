import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors, spacing, type Tone, tones } from '@/theme';

interface ProgressBarProps {
  percent: number;
  tone?: Tone;
  /** Percentage at which a target mark is drawn. */
  threshold?: number;
  /** 12 dp thick instead of 6 dp. */
  thick?: boolean;
  onHeader?: boolean;
}

/** Decorative: the adjacent text must state the percentage. */
export function ProgressBar({
  percent,
  tone = 'primary',
  threshold,
  thick,
  onHeader,
}: ProgressBarProps) {
  const thickness = thick ? 12 : 6;
  const markOverhang = threshold === undefined ? 0 : spacing.xs;
  const height = thickness + 2 * markOverhang;
  const bar = { y: markOverhang, height: thickness, rx: thickness / 2 };

  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        <Rect {...bar} width="100%" fill={onHeader ? colors.headerControl : colors.track} />
        <Rect
          {...bar}
          width={`${percent}%`}
          fill={tone === 'primary' ? colors.button : tones[tone].foreground}
        />
        {threshold !== undefined && (
          <Line
            x1={`${threshold}%`}
            x2={`${threshold}%`}
            y1={0}
            y2={height}
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
