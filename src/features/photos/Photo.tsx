import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { PhotoSize } from '@/api';
import { colors } from '@/theme';

import { PhotoPlaceholder } from './PhotoPlaceholder';
import { usePhotoSource } from './usePhotoSource';

export interface PhotoProps {
  photoKey: string;
  /** Lists use `thumbnail`. `full` shows the thumbnail until the photo arrives, and offline. */
  size: PhotoSize;
  /** The record's `photoRemoved`. */
  isRemoved?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Sets the frame's size and corners. */
  style?: StyleProp<ViewStyle>;
}

/** Shows a photo from this phone or from the server. The control around it carries the label. */
export function Photo({ photoKey, size, isRemoved, contentFit = 'cover', style }: PhotoProps) {
  const layerProps = { photoKey, contentFit, hasText: size === 'full' };
  return (
    // The key resets the layers when a list recycles the row.
    <View key={photoKey} style={[styles.frame, style]}>
      {isRemoved ? (
        <PhotoPlaceholder failure="removed" hasText={layerProps.hasText} />
      ) : (
        <>
          <PhotoLayer {...layerProps} size="thumbnail" />
          {size === 'full' && <PhotoLayer {...layerProps} size="full" />}
        </>
      )}
    </View>
  );
}

type PhotoLayerProps = Pick<PhotoProps, 'photoKey' | 'size' | 'contentFit'> & { hasText: boolean };

function PhotoLayer({ photoKey, size, contentFit, hasText }: PhotoLayerProps) {
  const { source, failure, onError } = usePhotoSource(photoKey, size);
  if (failure && size === 'thumbnail') {
    return <PhotoPlaceholder failure={failure} hasText={hasText} />;
  }
  if (!source) return null;
  return (
    <Image
      testID={`photo-${size}`}
      source={source}
      alt=""
      accessible={false}
      contentFit={contentFit}
      cachePolicy={size === 'full' ? 'disk' : 'memory-disk'}
      // Downscaling to the frame would blur a zoomed photo.
      allowDownscaling={size === 'thumbnail'}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', backgroundColor: colors.raised } });
