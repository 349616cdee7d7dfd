import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { isAllDone, type TaskCounts } from './taskCounts';

/** The text beside the ring. It stays within the ring's height, so that a tick moves no row. */
export function ChecklistSummary({ counts }: { counts: TaskCounts }) {
  const { t } = useTranslation('tasks');
  const isTextLarge = useWindowDimensions().fontScale > 1;
  const { doneCount, totalCount, needsPhotoCount } = counts;
  const doneText = t(isTextLarge ? 'summary.doneShort' : 'summary.done', {
    doneCount,
    count: totalCount,
  });

  if (isAllDone(counts)) {
    return (
      <>
        <Row gap="sm">
          <Icon name="trophy-line" color="warning" />
          <Text variant="heading" numberOfLines={1}>
            {t('summary.allDone')}
          </Text>
        </Row>
        <Text color="headerMuted" numberOfLines={1}>
          {doneText}
        </Text>
      </>
    );
  }

  const remainingCount = totalCount - doneCount;
  return (
    <>
      <Text variant="heading" numberOfLines={1}>
        {doneText}
      </Text>
      <Text color="headerMuted" numberOfLines={isTextLarge ? 1 : 2}>
        {needsPhotoCount > 0 && !isTextLarge
          ? t('summary.remainingWithPhotos', { remainingCount, count: needsPhotoCount })
          : t('summary.remaining', { remainingCount })}
      </Text>
    </>
  );
}
