import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Absence, getPageItems, useCancelAbsenceMutation } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/layout/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { showToast } from '@/components/ui/showToast';
import { AbsenceCard } from '@/features/absences/AbsenceCard';
import { formatAbsenceDates } from '@/features/absences/absenceDates';
import { AbsenceForm } from '@/features/absences/AbsenceForm';
import { useAbsencePagesInfiniteQuery } from '@/features/absences/absencePages';
import { useCentreToday } from '@/features/centres/useCentreToday';
import {
  getQueryData,
  QueryFallback,
  SyncBanner,
  usePaging,
  useRefresh,
} from '@/features/connection';
import { ConfirmWriteSheet } from '@/features/connection/ConfirmWriteSheet';
import type { RootScreenProps } from '@/navigation/routes';

export function AbsencesScreen({ route }: RootScreenProps<'Absences'>) {
  const { t } = useTranslation('absences');
  const { centreId, userId, name } = route.params;
  const kind = userId ? 'away' : 'closed';
  const icon = userId ? 'flight-takeoff-line' : 'calendar-close-line';
  const subject = userId ? { userId } : { centreId };
  const today = useCentreToday(centreId);
  const query = useAbsencePagesInfiniteQuery(subject);
  const [cancelAbsence] = useCancelAbsenceMutation();
  const [isFormVisible, setFormVisible] = useState(false);
  const [undoTarget, setUndoTarget] = useState<Absence>();
  const [isUndoVisible, setUndoVisible] = useState(false);

  function confirmUndo(absence: Absence) {
    setUndoTarget(absence);
    setUndoVisible(true);
  }

  return (
    <Screen
      title={t(`${kind}.title`)}
      subtitle={name}
      leading="back"
      banner={<SyncBanner query={query} />}
      floatingButton={
        <FloatingButton
          icon="add-line"
          label={t(`${kind}.add`)}
          onPress={() => setFormVisible(true)}
        />
      }
    >
      <List
        data={getPageItems(getQueryData(query))}
        keyExtractor={({ id }) => id}
        extraData={today}
        renderItem={({ item }) => (
          <AbsenceCard absence={item} today={today} onUndo={() => confirmUndo(item)} />
        )}
        empty={
          <QueryFallback query={query}>
            <EmptyState icon={icon} title={t(`${kind}.emptyTitle`)} body={t(`${kind}.emptyBody`)} />
          </QueryFallback>
        }
        {...usePaging(query)}
        {...useRefresh(query)}
      />
      <Sheet
        visible={isFormVisible}
        onClose={() => setFormVisible(false)}
        title={t(`${kind}.formTitle`, { name })}
        subtitle={t('formHint')}
      >
        <AbsenceForm
          kind={kind}
          subject={subject}
          today={today}
          onSaved={() => setFormVisible(false)}
        />
      </Sheet>
      {undoTarget && (
        <ConfirmWriteSheet
          visible={isUndoVisible}
          onClose={() => setUndoVisible(false)}
          icon="arrow-go-back-line"
          title={t(`${kind}.undoTitle`)}
          body={t('undo.body', { dates: formatAbsenceDates(undoTarget, today) })}
          confirmLabel={t('undo.confirm')}
          write={() => cancelAbsence({ id: undoTarget.id })}
          onSuccess={() => showToast('success', t('undo.done'))}
        />
      )}
    </Screen>
  );
}
