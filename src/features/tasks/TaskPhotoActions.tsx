import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { PhotoButtons } from '@/features/photos';

import { isPhotoOutstanding } from './taskCounts';
import type { TaskControlProps } from './useTaskActions';

/** Invites a first photo, or offers the library as the source of a replacement. */
export function TaskPhotoActions({ task, actions, isSavingPhoto }: TaskControlProps) {
  const { t } = useTranslation(['tasks', 'photos']);
  if (task.photoKey) {
    return (
      <Button
        variant="text"
        icon="image-line"
        label={t('photos:replaceFromLibrary')}
        disabled={isSavingPhoto}
        onPress={() => actions.attachPhoto(task, 'library')}
      />
    );
  }
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="bodyStrong">
          {t('photos:label')}
        </Text>
        <Text color="muted">
          {t(isPhotoOutstanding(task) ? 'detail.requiredPhotoHint' : 'detail.optionalPhotoHint')}
        </Text>
      </Stack>
      <PhotoButtons
        isBusy={isSavingPhoto}
        onPress={(source) => actions.attachPhoto(task, source)}
      />
    </Card>
  );
}
