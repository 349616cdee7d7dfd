import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/glyphs';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

interface HeaderSelectProps {
  /** What is being chosen, for screen readers. */
  label: string;
  text: string;
  icon: IconName;
  onPress: () => void;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

/** A button in the header band, which opens a sheet. */
export function HeaderSelect({ label, text, icon, onPress, fill }: HeaderSelectProps) {
  const isWindowNarrow = useIsWindowNarrow();
  const hasRoomForIcon = !fill || !isWindowNarrow;
  return (
    <Pressable
      label={`${label}, ${text}`}
      onPress={onPress}
      style={[styles.select, fill && styles.fill]}
    >
      {hasRoomForIcon && <Icon name={icon} size={20} color="primary" />}
      <Text variant="bodyMedium" numberOfLines={1} style={styles.fill}>
        {text}
      </Text>
      <Icon name="arrow-down-s-line" size={20} color="primary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.headerControl,
  },
  fill: { flex: 1 },
});
