import { radii, sizes } from '@/theme';

import { Photo, type PhotoProps } from './Photo';

interface PhotoThumbnailProps extends Pick<PhotoProps, 'photoKey' | 'isRemoved'> {
  /** The side of the square, in dp. */
  size?: number;
}

export function PhotoThumbnail({ size = sizes.target, ...photoProps }: PhotoThumbnailProps) {
  const style = { width: size, height: size, borderRadius: radii.control };
  return <Photo {...photoProps} size="thumbnail" style={style} />;
}
