import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue } from '@/api';
import { enqueueIssueUpdate } from '@/features/outbox';
import { useCurrentUser } from '@/features/session';
import { formatUserName } from '@/i18n/formatUserName';
import { useAppDispatch } from '@/store';

import { getResolutionDraftKey } from './draftKeys';
import { NoteSheet, type NoteValues } from './NoteSheet';

interface ResolveSheetProps {
  issue: Issue;
  visible: boolean;
  onClose: () => void;
  onResolve: (values: NoteValues) => Promise<unknown>;
}

/** If the issue is resolved elsewhere while the sheet is open, the note can go in as an update. */
export function ResolveSheet({ issue, visible, onClose, onResolve }: ResolveSheetProps) {
  const { t } = useTranslation('issues');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [isResolving, setIsResolving] = useState(false);
  const isAlreadyResolved = visible && !isResolving && issue.status === 'resolved';

  async function submitNote(values: NoteValues, clientId: string) {
    if (isAlreadyResolved) return dispatch(enqueueIssueUpdate(clientId, issue, values));
    setIsResolving(true);
    const error = await onResolve(values);
    if (!error) onClose();
    setIsResolving(false);
    return error;
  }

  const showsRaiser = issue.raisedBy !== user.id && !isAlreadyResolved;
  return (
    <NoteSheet
      visible={visible}
      onClose={onClose}
      title={t('resolve.title')}
      subtitle={
        showsRaiser
          ? t('resolve.subtitle', { name: formatUserName(issue.raisedByName) })
          : undefined
      }
      draftKey={getResolutionDraftKey(issue.id)}
      labels={{
        note: t('resolve.note'),
        noteRequired: t('resolve.noteRequired'),
        photo: t('resolve.photo'),
        submit: t(isAlreadyResolved ? 'resolve.submitAsUpdate' : 'resolve.submit'),
      }}
      notice={isAlreadyResolved ? t('resolve.alreadyResolved') : undefined}
      onSubmit={submitNote}
    />
  );
}
