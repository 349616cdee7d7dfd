import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Photo } from '@/features/photos';
import type { RootScreenProps } from '@/navigation/routes';
import { colors, spacing } from '@/theme';

const maxZoomScale = 5;

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { photoKey, title, caption } = route.params;
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <View style={styles.screen}>
      <ResumableZoom
        maxScale={maxZoomScale}
        onSwipe={(direction) => direction === 'down' && navigation.goBack()}
      >
        <View accessible role="img" aria-label={t('photoOf', { title })}>
          <Photo
            photoKey={photoKey}
            size="full"
            contentFit="contain"
            style={[styles.photo, { width, height }]}
          />
        </View>
      </ResumableZoom>
      <IconButton
        icon="close-line"
        variant="overlay"
        label={t('common:actions.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
      <Stack gap="xs" style={[styles.caption, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text>{caption}</Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  photo: { backgroundColor: colors.background },
  closeButton: { position: 'absolute', left: spacing.sm },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
