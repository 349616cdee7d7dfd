import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors, tones } from '@/theme';

/** The same drawing as assets/logo.svg. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={tones.primary.background} />
        <G fill="none" strokeWidth={8} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M74.4 38.4A28 28 0 1 1 57.6 21.7" stroke={colors.button} />
          <Path d="M36 47l11 11 24-31" stroke={colors.text} />
        </G>
      </Svg>
    </View>
  );
}
