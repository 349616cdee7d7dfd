import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatUserName } from '@/i18n/formatUserName';

interface AssigneeCardProps {
  issue: Issue;
  isSaving: boolean;
  /** Absent when the user cannot assign the issue. */
  onChange?: () => void;
}

export function AssigneeCard({ issue, isSaving, onChange }: AssigneeCardProps) {
  const { t } = useTranslation(['issues', 'common']);
  const assigneeName = issue.assigneeName && formatUserName(issue.assigneeName);
  if (!assigneeName && !onChange) return null;

  return (
    <Group>
      <ListRow
        title={assigneeName ?? t('assignee.none')}
        subtitle={assigneeName ? t('assignee.role') : undefined}
        leading={
          assigneeName ? (
            <Avatar name={assigneeName} />
          ) : (
            <IconTile icon="user-line" tone="neutral" round />
          )
        }
        trailingAction={
          onChange && (
            <Button
              variant="text"
              compact
              label={t(assigneeName ? 'common:actions.change' : 'actions.assign')}
              accessibilityLabel={t(assigneeName ? 'actions.reassign' : 'actions.assign')}
              loading={isSaving}
              onPress={onChange}
            />
          )
        }
      />
    </Group>
  );
}
