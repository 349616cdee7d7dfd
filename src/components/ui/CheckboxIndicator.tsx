import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors, sizes } from '@/theme';

const borderRadius = 10;
const timing = { duration: 160 };

/** The drawn box of a checkbox, without a role or a target. */
export function CheckboxIndicator({ checked }: { checked: boolean }) {
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(checked ? 1 : 0, timing),
    transform: [{ scale: withTiming(checked ? 1 : 0.6, timing) }],
  }));

  return (
    <View style={styles.box}>
      <View style={[StyleSheet.absoluteFill, styles.outline, checked && styles.checkedOutline]} />
      <Animated.View style={[styles.box, styles.fill, fillStyle]}>
        <Svg width={sizes.checkbox} height={sizes.checkbox} viewBox="0 0 32 32">
          <Path
            d="M9 16.5l5 5 9-10.5"
            fill="none"
            stroke={colors.buttonText}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: sizes.checkbox, height: sizes.checkbox },
  outline: { borderWidth: 2, borderColor: colors.checkboxBorder, borderRadius },
  checkedOutline: { borderColor: colors.button },
  fill: { borderRadius, backgroundColor: colors.button },
});
