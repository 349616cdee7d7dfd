import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';

import type { QueryResult } from './queryView';

/** Follows the records that were written on this phone, while `query` has no data. */
export function PartialListFooter({ query }: { query: QueryResult }) {
  const { t } = useTranslation('sync');
  if (!query.error) return <SkeletonList rowCount={2} />;
  return (
    <Text color="muted" align="center">
      {t('query.partialList')}
    </Text>
  );
}
