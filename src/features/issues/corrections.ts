import { selectCentre } from '@/features/centres';
import { itemCorrected, type OutboxItem } from '@/features/outbox';
import type { AppThunk } from '@/store';

import type { NoteValues } from './NoteSheet';
import type { IssueValues } from './useIssueForm';

export type IssueItem = Extract<OutboxItem, { kind: 'issue_create' }>;
export type UpdateItem = Extract<OutboxItem, { kind: 'issue_update' }>;

/** Sends a failed issue again with edited values. It keeps its id and its `raisedAt`. */
export function correctIssue(item: IssueItem, values: IssueValues): AppThunk {
  return (dispatch, getState) => {
    const { centreId, area, photo } = values;
    const title = values.title.trim();
    dispatch(
      itemCorrected({
        ...item,
        payload: { centreId, area, title, note: values.note.trim() },
        title,
        centreName: selectCentre(getState(), centreId)?.name ?? item.centreName,
        photo: photo && { ...photo },
      }),
    );
  };
}

/** Sends a failed update again with edited values. */
export function correctUpdate(item: UpdateItem, { note, photo }: NoteValues) {
  return itemCorrected({ ...item, payload: { note: note.trim() }, photo: photo && { ...photo } });
}
