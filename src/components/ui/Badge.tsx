import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Text } from './Text';

const maxDisplayedCount = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Count on the corner of a control, whose label must state the count. Renders nothing for 0. */
export function Badge({ count, style }: BadgeProps) {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > maxDisplayedCount ? `${maxDisplayedCount}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
});
