import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyTask } from '@/api';
import { AreaTile } from '@/components/ui/AreaTile';
import { ListRow } from '@/components/ui/ListRow';
import { PhotoLink } from '@/features/photos';
import { getPhotoCaption, getTaskStatusText } from '@/features/tasks';
import { sizes } from '@/theme';

export const EmployeeTaskRow = memo(function EmployeeTaskRow({ task }: { task: DailyTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const areaName = task.status === 'pending' && t(`areas.${task.area}`);

  return (
    <ListRow
      title={task.title}
      subtitle={[areaName, getTaskStatusText(task)].filter(Boolean).join(' · ')}
      leading={<AreaTile area={task.area} />}
      trailingAction={
        task.photoKey !== null && (
          <PhotoLink
            photoKey={task.photoKey}
            isRemoved={task.photoRemoved}
            title={task.title}
            caption={getPhotoCaption(task)}
            thumbnailSize={sizes.target}
          />
        )
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});
