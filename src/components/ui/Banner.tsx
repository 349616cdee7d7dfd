import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/theme';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
  /** Replaces the chevron of a pressable banner, as in "Retry". */
  actionLabel?: string;
}

export function Banner({
  text,
  tone = 'warning',
  icon = 'information-line',
  onPress,
  actionLabel,
}: BannerProps) {
  const style = [styles.banner, { backgroundColor: tones[tone].background }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Text color={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable
      label={actionLabel ? `${text} ${actionLabel}` : text}
      onPress={onPress}
      style={style}
    >
      {content}
      {actionLabel ? (
        <Text variant="bodyStrong" color={tone}>
          {actionLabel}
        </Text>
      ) : (
        <Icon name="arrow-right-s-line" color={tone} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
