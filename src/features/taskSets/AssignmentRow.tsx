import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/api';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCentreToday } from '@/features/centres/useCentreToday';
import { i18n } from '@/i18n';
import { formatDate, formatWeekdays } from '@/i18n/format';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

export function getAssigneeName({ userName, centreName }: Assignment): string {
  return userName ?? i18n.t('taskSets:assignments.everyoneAt', { centreName });
}

interface AssignmentRowProps {
  assignment: Assignment;
  onEnd: () => void;
}

export function AssignmentRow({ assignment, onEnd }: AssignmentRowProps) {
  const { t } = useTranslation('taskSets');
  const today = useCentreToday(assignment.centreId);
  const isWindowNarrow = useIsWindowNarrow();
  const { userName, centreName, startDate, endDate } = assignment;
  const name = getAssigneeName(assignment);
  const formatLimit = (date: string) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
  const scope = userName ? centreName : t('assign.wholeCentre');
  const limits = [
    startDate > today && t('assignments.from', { date: formatLimit(startDate) }),
    endDate && t('assignments.until', { date: formatLimit(endDate) }),
  ].filter(Boolean);
  const avatar = userName ? <Avatar name={userName} /> : <IconTile icon="building-line" />;

  return (
    <ListRow
      title={userName ?? centreName}
      subtitle={`${scope} · ${formatWeekdays(assignment.weekdays)}`}
      leading={isWindowNarrow ? undefined : avatar}
      trailingAction={
        <Button
          compact
          variant="tonal"
          label={t('assignments.end')}
          accessibilityLabel={t('assignments.endFor', { name })}
          onPress={onEnd}
        />
      }
    >
      {limits.length > 0 && (
        <Text variant="caption" color="muted">
          {limits.join(' · ')}
        </Text>
      )}
    </ListRow>
  );
}
