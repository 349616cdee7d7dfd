import type { PhotoSource } from '@/api';
import { i18n } from '@/i18n';
import { formatDateTime } from '@/i18n/format';
import { formatUserName } from '@/i18n/formatUserName';

/** "Asha Nair · Today at 08:12", followed by "From library" for a photo that was not taken then. */
export function formatPhotoCaption(
  userName: string,
  attachedAt: string | null,
  photoSource: PhotoSource | null,
): string {
  return [
    formatUserName(userName),
    attachedAt && formatDateTime(attachedAt),
    photoSource === 'library' && i18n.t('photos:fromLibrary'),
  ]
    .filter(Boolean)
    .join(' · ');
}
