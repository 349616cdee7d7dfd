import { useCallback, useEffect, useState } from 'react';

import type { TaskSet } from '@/api';
import { useDraft } from '@/features/drafts';

import { type Content, getContent, isSameContent, type Template } from './content';
import { mergeContent } from './mergeContent';

/** The content that an edit starts from. `version` is 0 for a set that is not saved yet. */
export interface Revision extends Content {
  version: number;
}

interface TaskSetDraft extends Content {
  base: Revision;
}

export type TemplatesUpdater = (update: (templates: Template[]) => Template[]) => void;

/** Follows `latest` until the first edit. Edits are persisted under `draftKey` with their base. */
export function useTaskSetDraft(draftKey: string, latest: Revision) {
  const { clientId, restoredValues, save, clear } = useDraft<TaskSetDraft>(draftKey);
  const [editedDraft, setEditedDraft] = useState(restoredValues);

  useEffect(() => {
    if (editedDraft) save(editedDraft);
    else clear();
  }, [clear, editedDraft, save]);

  const updateDraft = useCallback(
    (getChanges: (draft: TaskSetDraft) => Partial<TaskSetDraft>) =>
      setEditedDraft((current = createDraft(latest)) => {
        const updated = { ...current, ...getChanges(current) };
        return isSameContent(updated, updated.base) ? undefined : updated;
      }),
    [latest],
  );

  const updateTemplates: TemplatesUpdater = useCallback(
    (update) => updateDraft(({ templates }) => ({ templates: update(templates) })),
    [updateDraft],
  );

  /** Applies the edits to a newer version of the set. */
  function rebaseDraft(taskSet: TaskSet) {
    const base = getRevision(taskSet);
    updateDraft((draft) => ({ ...mergeContent(draft.base, draft, base), base }));
  }

  return {
    draft: editedDraft ?? createDraft(latest),
    isDirty: editedDraft !== undefined,
    isRestored: editedDraft !== undefined && editedDraft === restoredValues,
    clientId,
    updateDraft,
    updateTemplates,
    rebaseDraft,
    resetDraft: () => setEditedDraft(undefined),
    clearStoredDraft: clear,
  };
}

export function getRevision(taskSet: TaskSet): Revision {
  return { ...getContent(taskSet), version: taskSet.version };
}

function createDraft(base: Revision): TaskSetDraft {
  return { name: base.name, templates: base.templates, base };
}
