import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getWriteErrorMessage, type TaskSet, useGetTaskSetQuery } from '@/api';
import { FormError } from '@/components/form/FormError';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';

/** The error codes of a save that no retry can fix. */
export const conflictCodes = [
  'version_conflict',
  'task_set_assigned_elsewhere',
  'not_found',
] as const;

export type ConflictCode = (typeof conflictCodes)[number];

interface ConflictSheetProps {
  visible: boolean;
  onClose: () => void;
  taskSetId: string;
  code: ConflictCode;
  onMerge: (latest: TaskSet) => void;
  onSaveCopy: () => void;
  onDiscard: () => void;
}

export function ConflictSheet({
  visible,
  onClose,
  taskSetId,
  code,
  onMerge,
  onSaveCopy,
  onDiscard,
}: ConflictSheetProps) {
  const { t } = useTranslation('taskSets');
  const { refetch } = useGetTaskSetQuery({ id: taskSetId });
  const [isMerging, setIsMerging] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const canMerge = code === 'version_conflict';

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  async function mergeLatest() {
    setIsMerging(true);
    const { data, error } = await refetch();
    setIsMerging(false);
    if (error || !data) setErrorMessage(getWriteErrorMessage(error));
    else closeAndRun(() => onMerge(data));
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      onHidden={() => setErrorMessage(undefined)}
      title={t(`conflict.${code}.title`)}
      subtitle={t(`conflict.${code}.body`)}
    >
      <FormError message={errorMessage} />
      {canMerge && (
        <Button
          label={t('conflict.merge')}
          loading={isMerging}
          onPress={() => void mergeLatest()}
        />
      )}
      <Button
        variant={canMerge ? 'tonal' : 'primary'}
        label={t('conflict.saveCopy')}
        onPress={() => closeAndRun(onSaveCopy)}
      />
      <Button
        variant="danger"
        label={t('conflict.discard')}
        onPress={() => closeAndRun(onDiscard)}
      />
    </Sheet>
  );
}
