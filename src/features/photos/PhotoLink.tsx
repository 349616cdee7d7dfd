import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { colors, radii, sizes, spacing } from '@/theme';

import { Photo, type PhotoProps } from './Photo';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoLinkProps extends Pick<PhotoProps, 'photoKey' | 'isRemoved'> {
  /** The title of the record, for the label and the viewer. */
  title: string;
  /** Who added the photo and when, for the viewer. */
  caption: string;
  /** Shows a square thumbnail with this side, instead of the full-width photo. */
  thumbnailSize?: number;
  aspectRatio?: number;
}

/** A photo that opens the full-screen viewer. */
export function PhotoLink({
  title,
  caption,
  thumbnailSize,
  aspectRatio = 10 / 7,
  ...photoProps
}: PhotoLinkProps) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { photoKey, isRemoved } = photoProps;

  const photo = thumbnailSize ? (
    <PhotoThumbnail {...photoProps} size={thumbnailSize} />
  ) : (
    <Photo {...photoProps} size="full" style={[styles.photo, { aspectRatio }]} />
  );
  if (isRemoved) return photo;

  return (
    <Pressable
      label={t('view', { title })}
      style={thumbnailSize ? { width: thumbnailSize } : undefined}
      onPress={() => navigation.navigate('PhotoViewer', { photoKey, title, caption })}
    >
      {photo}
      {!thumbnailSize && (
        <View style={styles.expandIcon}>
          <Icon name="fullscreen-line" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radii.card },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
