import { useTranslation } from 'react-i18next';

import type { IssueStatusCounts, IssueStatusFilter } from '@/api';
import { EmptyState } from '@/components/ui/EmptyState';

interface IssueListEmptyStateProps {
  status: IssueStatusFilter;
  counts?: IssueStatusCounts;
}

export function IssueListEmptyState({ status, counts }: IssueListEmptyStateProps) {
  const { t } = useTranslation('issues');
  const hasAnyIssue = Object.values(counts ?? {}).some((count) => count > 0);

  if (!hasAnyIssue) {
    return <EmptyState icon="flag-line" title={t('empty.title')} body={t('empty.body')} />;
  }
  return (
    <EmptyState
      icon={status === 'open' ? 'check-double-line' : 'filter-3-line'}
      title={t(`empty.byStatus.${status}`)}
      body={t('empty.filteredBody')}
    />
  );
}
