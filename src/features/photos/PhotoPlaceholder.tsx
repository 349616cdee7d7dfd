import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import type { PhotoFailure } from './loadPhotoSource';

const iconsByFailure = {
  removed: 'forbid-line',
  offline: 'cloud-off-line',
  failed: 'image-line',
} as const;

interface PhotoPlaceholderProps {
  failure: PhotoFailure;
  /** Without room for text, the reason is only the accessibility label. */
  hasText: boolean;
}

export function PhotoPlaceholder({ failure, hasText }: PhotoPlaceholderProps) {
  const { t } = useTranslation('photos');
  const text = t(`placeholder.${failure}`);
  return (
    <Stack accessible role="img" aria-label={text} align="center" gap="sm" style={styles.frame}>
      <Icon name={iconsByFailure[failure]} size={hasText ? 32 : 22} color="muted" />
      {hasText && (
        <Text color="muted" align="center" style={styles.text}>
          {text}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  text: { paddingHorizontal: spacing.lg },
});
