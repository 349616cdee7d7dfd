import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useServices } from '@/services';

export type CameraProblem = 'denied' | 'unavailable';

interface CameraSheetProps {
  visible: boolean;
  problem: CameraProblem;
  isPhotoRequired: boolean;
  onChooseFromLibrary(): void;
  onClose(): void;
}

/** Explains why the camera did not open, and offers the library instead. */
export function CameraSheet({
  visible,
  problem,
  isPhotoRequired,
  onChooseFromLibrary,
  onClose,
}: CameraSheetProps) {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const advice = t(`camera.${problem}.body`);

  function openSettings() {
    onClose();
    void photoPicker.openSettings();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      icon="camera-off-line"
      title={t(`camera.${problem}.title`)}
      body={isPhotoRequired ? `${t('camera.taskNeedsPhoto')} ${advice}` : advice}
      confirmLabel={t('chooseFromLibrary')}
      confirmIcon="image-line"
      onConfirm={onChooseFromLibrary}
      {...(problem === 'denied' && { cancelLabel: t('openSettings'), onCancel: openSettings })}
    />
  );
}
