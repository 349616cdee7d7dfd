import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListCentresQuery } from '@/api';
import { Sheet } from '@/components/layout/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCentreFilter } from '@/features/centres';
import { getQueryData, QueryFallback } from '@/features/connection';

import { type AssignedTaskSet, AssignForm } from './AssignForm';

interface AssignSheetProps {
  visible: boolean;
  onClose: () => void;
  taskSet?: AssignedTaskSet;
}

export function AssignSheet({ visible, onClose, taskSet }: AssignSheetProps) {
  const { t } = useTranslation('taskSets');
  const query = useListCentresQuery();
  const centres = getQueryData(query)?.items.filter(({ active }) => active) ?? [];
  const { centreId } = useCentreFilter();
  const defaultCentre = centres.find(({ id }) => id === centreId) ?? centres[0];
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      isDirty={isDirty}
      title={t('assign.title', { name: taskSet?.name ?? '' })}
    >
      {taskSet && defaultCentre ? (
        <AssignForm
          key={taskSet.id}
          taskSet={taskSet}
          centres={centres}
          defaultCentre={defaultCentre}
          onDirtyChange={setIsDirty}
          onAssigned={onClose}
        />
      ) : (
        <QueryFallback query={query}>
          <EmptyState
            icon="building-line"
            title={t('assign.noCentresTitle')}
            body={t('assign.noCentresBody')}
          />
        </QueryFallback>
      )}
    </Sheet>
  );
}
