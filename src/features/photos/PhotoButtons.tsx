import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/api';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

interface PhotoButtonsProps {
  /** The label of the camera button. */
  label?: string;
  isBusy: boolean;
  onPress(source: PhotoSource): void;
}

/** The camera, with the library beside it. */
export function PhotoButtons({ label, isBusy, onPress }: PhotoButtonsProps) {
  const { t } = useTranslation('photos');
  return (
    <Row gap="sm">
      <Button
        fill
        variant="tonal"
        icon="camera-line"
        label={label ?? t('take')}
        loading={isBusy}
        onPress={() => onPress('camera')}
      />
      <IconButton
        large
        variant="tonal"
        icon="image-line"
        label={t('chooseFromLibrary')}
        disabled={isBusy}
        onPress={() => onPress('library')}
      />
    </Row>
  );
}
