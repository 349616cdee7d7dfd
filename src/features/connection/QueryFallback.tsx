import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '@/api';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/SkeletonList';

import { getQueryData, type QueryResult } from './queryView';

interface QueryFallbackProps {
  query: QueryResult;
  skeleton?: ReactNode;
  /** Shown once the query has data, such as a list's empty state. */
  children?: ReactNode;
}

/** Shows the loading, offline or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryFallbackProps) {
  const { t } = useTranslation(['sync', 'common']);
  if (getQueryData(query) !== undefined) return children;
  if (!query.error) return skeleton;

  const message = getErrorMessage(query.error);
  const action = {
    label: t('common:actions.retry'),
    icon: 'refresh-line',
    loading: query.isFetching,
    onPress: () => void query.refetch(),
  } as const;

  return getErrorCode(query.error) === 'network_error' ? (
    <EmptyState
      icon="cloud-off-line"
      tone="warning"
      title={message}
      body={t('query.offlineBody')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="error-warning-line"
      tone="danger"
      title={t('query.errorTitle')}
      body={message}
      action={action}
    />
  );
}
