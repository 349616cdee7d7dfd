import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/theme';

const trackWidth = 52;
const thumbSize = 24;
const thumbTravel = trackWidth - thumbSize - 2 * spacing.xs;

/** The drawn track and thumb of a switch, without a role or a target. */
export function SwitchIndicator({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? thumbTravel : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: trackWidth,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.button },
  thumb: {
    width: thumbSize,
    height: thumbSize,
    borderRadius: radii.round,
    backgroundColor: colors.mutedText,
  },
  activeThumb: { backgroundColor: colors.text },
});
