import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { radii, spacing, tones } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import type { SyncNotice } from './useSyncNotice';

/** A sync notice of at most two lines, for a container whose height must not change. */
export function CompactSyncBanner({ tone, icon, text, actionLabel, onPress }: SyncNotice) {
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <Pressable
      label={actionLabel ? `${text} ${actionLabel}` : text}
      onPress={onPress}
      style={[
        styles.banner,
        !isWindowNarrow && styles.padded,
        { backgroundColor: tones[tone].background },
      ]}
    >
      {!isWindowNarrow && <Icon name={icon} size={20} color={tone} />}
      <Text color={tone} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
  padded: { paddingVertical: spacing.xs },
  text: { lineHeight: 22 },
});
