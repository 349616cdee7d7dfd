export type { CaptureTarget } from './captureThunks';
export { formatPhotoCaption } from './formatPhotoCaption';
export { Photo } from './Photo';
export { PhotoButtons } from './PhotoButtons';
export { PhotoField } from './PhotoField';
export { PhotoLink } from './PhotoLink';
export { PhotoThumbnail } from './PhotoThumbnail';
export { useCaptureRecovery } from './useCaptureRecovery';
export { usePhotoCapture } from './usePhotoCapture';
