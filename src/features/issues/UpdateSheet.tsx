import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api';
import { enqueueIssueUpdate } from '@/features/outbox';
import { useAppDispatch } from '@/store';

import { correctUpdate, type UpdateItem } from './corrections';
import { getCorrectionDraftKey, getUpdateDraftKey } from './draftKeys';
import { NoteSheet, type NoteValues } from './NoteSheet';

interface UpdateSheetProps {
  issue: Issue;
  /** The failed update to correct. Absent for a new update. */
  failedItem?: UpdateItem;
  visible: boolean;
  onClose: () => void;
}

export function UpdateSheet({ issue, failedItem, visible, onClose }: UpdateSheetProps) {
  const { t } = useTranslation('issues');
  const dispatch = useAppDispatch();

  function submitUpdate(values: NoteValues, clientId: string) {
    if (failedItem) dispatch(correctUpdate(failedItem, values));
    else dispatch(enqueueIssueUpdate(clientId, issue, values));
  }

  return (
    <NoteSheet
      visible={visible}
      onClose={onClose}
      title={t(failedItem ? 'update.editTitle' : 'actions.addUpdate')}
      subtitle={t('update.subtitle')}
      draftKey={failedItem ? getCorrectionDraftKey(failedItem.id) : getUpdateDraftKey(issue.id)}
      initialValues={failedItem && { note: failedItem.payload.note, photo: failedItem.photo }}
      labels={{
        note: t('update.note'),
        noteRequired: t('update.noteRequired'),
        photo: t('update.photo'),
        submit: t('update.submit'),
      }}
      onSubmit={submitUpdate}
    />
  );
}
