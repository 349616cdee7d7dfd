import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { CompactSyncBanner, useSyncNotice, type QueryResult } from '@/features/connection';

import { isAllDone, type TaskCounts } from './taskCounts';

/**
 * The text beside the ring. It stays within the ring's height, so that a tick moves no row. A sync
 * notice often follows a tick, so it replaces a line of this text instead of adding a banner.
 */
export function ChecklistSummary({ counts, query }: { counts: TaskCounts; query: QueryResult }) {
  const { t } = useTranslation('tasks');
  const notice = useSyncNotice(query);
  const isTextLarge = useWindowDimensions().fontScale > 1;
  const { doneCount, totalCount, needsPhotoCount } = counts;
  const doneText = t(isTextLarge ? 'summary.doneShort' : 'summary.done', {
    doneCount,
    count: totalCount,
  });

  function getDetailText() {
    if (isAllDone(counts)) return doneText;
    const remainingCount = totalCount - doneCount;
    return needsPhotoCount > 0 && !isTextLarge
      ? t('summary.remainingWithPhotos', { remainingCount, count: needsPhotoCount })
      : t('summary.remaining', { remainingCount });
  }

  if (notice && isTextLarge) return <CompactSyncBanner {...notice} />;

  return (
    <>
      <Row gap="sm">
        {isAllDone(counts) && <Icon name="trophy-line" color="warning" />}
        <Text variant="heading" numberOfLines={1}>
          {isAllDone(counts) ? t('summary.allDone') : doneText}
        </Text>
      </Row>
      {notice ? (
        <CompactSyncBanner {...notice} />
      ) : (
        <Text color="headerMuted" numberOfLines={isTextLarge ? 1 : 2}>
          {getDetailText()}
        </Text>
      )}
    </>
  );
}
