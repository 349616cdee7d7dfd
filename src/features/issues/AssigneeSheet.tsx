import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getWriteErrorMessage, useListCentreMembersQuery, type Issue } from '@/api';
import type { Option } from '@/components/form/option';
import { OptionSheet } from '@/components/form/OptionSheet';
import { getQueryData } from '@/features/connection';

const nobodyValue = 'nobody';

interface AssigneeSheetProps {
  issue: Issue;
  visible: boolean;
  onClose: () => void;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeSheet({ issue, visible, onClose, onChange }: AssigneeSheetProps) {
  const { t } = useTranslation(['issues', 'common']);
  const query = useListCentreMembersQuery({ id: issue.centreId });
  const members = getQueryData(query)?.items;
  const { refetch } = query;

  useEffect(() => {
    if (visible) void refetch();
  }, [refetch, visible]);

  const options: Option<string>[] = (members ?? []).map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    subtitle: t(`common:roles.${role}`),
    avatar: true,
  }));
  if (members && issue.assigneeId) {
    options.push({
      value: nobodyValue,
      label: t('assignee.nobody'),
      icon: 'user-unfollow-line',
      tone: 'neutral',
    });
  }

  function getEmptyText() {
    if (members) return t('assignee.noMembers');
    return query.isFetching ? t('common:loading') : getWriteErrorMessage(query.error);
  }

  return (
    <OptionSheet
      visible={visible}
      onClose={onClose}
      title={t('assignee.title')}
      subtitle={t('assignee.subtitle')}
      options={options}
      emptyText={getEmptyText()}
      value={issue.assigneeId}
      onChange={(value) => onChange(value === nobodyValue ? null : value)}
    />
  );
}
