import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, tones } from '@/theme';

import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const defaultSize = 96;
const radius = 43;
const circumference = 2 * Math.PI * radius;
const circle = { cx: 48, cy: 48, r: radius, fill: 'none', strokeWidth: 10 } as const;

interface ProgressRingProps {
  /** 0 to 100. Null draws the empty track as a loading skeleton. */
  percent: number | null;
  /** With a null `percent`: there is nothing to count, so the ring shows a dash. */
  isEmpty?: boolean;
  label?: string;
  size?: number;
}

export function ProgressRing({ percent, isEmpty, label, size = defaultSize }: ProgressRingProps) {
  const { t } = useTranslation();
  const animatedPercent = useSharedValue(percent ?? 0);

  useEffect(() => {
    // withTiming skips the animation when the system requests reduced motion.
    animatedPercent.set(withTiming(percent ?? 0, { duration: 450 }));
  }, [animatedPercent, percent]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercent.get() / 100),
  }));

  return (
    <View
      accessible
      aria-hidden={percent === null}
      role="progressbar"
      aria-label={label ?? t('completion')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} viewBox="0 0 96 96">
          <Circle {...circle} stroke={colors.headerControl} />
          <AnimatedCircle
            {...circle}
            stroke={percent ? tones.primary.foreground : 'none'}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {(percent !== null || isEmpty) && (
        <Text variant="title" allowFontScaling={false} style={{ fontSize: size / 4 }}>
          {percent === null ? '–' : `${percent}%`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
