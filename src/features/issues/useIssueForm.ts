import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Area } from '@/api';
import { useCentreFilter } from '@/features/centres';
import { useDraftForm } from '@/features/drafts';
import { enqueueIssue, type IssueFields } from '@/features/outbox';
import type { LocalPhoto } from '@/services';
import { useAppDispatch } from '@/store';

import { correctIssue, type IssueItem } from './corrections';
import { getCorrectionDraftKey, newIssueDraftKey } from './draftKeys';

export interface IssueValues extends IssueFields {
  photo: LocalPhoto | null;
}

/** Compares what the user would lose: the text and the photo. */
function hasEdits(values: IssueValues, initialValues: IssueValues): boolean {
  return (
    values.title.trim() !== initialValues.title ||
    values.note.trim() !== initialValues.note ||
    values.photo?.photoKey !== initialValues.photo?.photoKey
  );
}

/** The form of a new issue, or with `failedItem` of its correction. Every edit goes to a draft. */
export function useIssueForm(area: Area = 'washrooms', failedItem?: IssueItem) {
  const dispatch = useAppDispatch();
  const { defaultCentre } = useCentreFilter();
  const [initialValues] = useState<IssueValues>(() =>
    failedItem
      ? { ...failedItem.payload, photo: failedItem.photo }
      : { centreId: defaultCentre?.id ?? '', area, title: '', note: '', photo: null },
  );
  const draftKey = failedItem ? getCorrectionDraftKey(failedItem.id) : newIssueDraftKey;
  const { form, clientId, isRestored, clearDraft } = useDraftForm(draftKey, initialValues);
  const { control } = form;
  const isDirty = useWatch({ control, compute: (values) => hasEdits(values, initialValues) });

  function saveIssue(values: IssueValues) {
    dispatch(failedItem ? correctIssue(failedItem, values) : enqueueIssue(clientId, values));
    clearDraft();
  }

  return { form, draftKey, isDirty, isRestored, clearDraft, saveIssue };
}
