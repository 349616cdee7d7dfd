import { useTranslation } from 'react-i18next';

import {
  api,
  getErrorCode,
  getWriteErrorMessage,
  useAssignIssueMutation,
  useTransitionIssueMutation,
  type Issue,
  type IssueStatus,
} from '@/api';
import { useClientId } from '@/api/useClientId';
import { showToast } from '@/components/ui/showToast';
import { uploadPhoto } from '@/features/outbox';
import { useAppDispatch } from '@/store';

import type { NoteValues } from './NoteSheet';
import { getTransitionAction } from './statuses';

/** The manager's writes, which need a connection. A failure also refetches the issue. */
export function useIssueWrites(issue: Issue) {
  const { t } = useTranslation('issues');
  const dispatch = useAppDispatch();
  const [transitionIssue, transitionState] = useTransitionIssueMutation();
  const [assignIssue, assignState] = useAssignIssueMutation();
  const getClientId = useClientId();
  const { id, status: fromStatus } = issue;

  /** Repeating a write on the same version of the issue reuses its `clientId`. */
  function addClientId<Fields extends object>(fields: Fields) {
    return { ...fields, clientId: getClientId([issue.version, fields]) };
  }

  function showReply(reply: Issue) {
    const getNewest = (cached: Issue) => (reply.version >= cached.version ? reply : undefined);
    dispatch(api.util.updateQueryData('getIssue', { id }, getNewest));
  }

  async function sendTransition(toStatus: IssueStatus, values?: NoteValues) {
    const resolutionNote = values?.note.trim();
    const photoKey = values?.photo?.photoKey;
    const body = addClientId({ fromStatus, toStatus, resolutionNote, photoKey });
    const { data, error } = await transitionIssue({ id, issueTransitionInput: body });
    if (data) {
      showReply(data);
      showToast('success', t(`actionResults.${getTransitionAction(fromStatus, toStatus)}`));
    }
    return error;
  }

  async function changeStatus(toStatus: IssueStatus) {
    const error = await sendTransition(toStatus);
    if (error) showToast('error', getWriteErrorMessage(error));
  }

  /** Returns the error, if any, for the form to show. */
  async function resolveIssue(values: NoteValues): Promise<unknown> {
    const upload = values.photo && (await dispatch(uploadPhoto(values.photo)));
    return upload?.error ?? sendTransition('resolved', values);
  }

  async function changeAssignee(assigneeId: string | null) {
    const { data, error } = await assignIssue({
      id,
      issueAssigneeInput: addClientId({ assigneeId }),
    });
    if (data) showReply(data);
    else if (getErrorCode(error) === 'invalid_input') showToast('error', t('assignee.unavailable'));
    else showToast('error', getWriteErrorMessage(error));
  }

  return {
    changeStatus,
    resolveIssue,
    changeAssignee,
    isChangingStatus: transitionState.isLoading,
    isAssigning: assignState.isLoading,
  };
}
