import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetTaskSetQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { getQueryData, QueryFallback, SyncBanner } from '@/features/connection';
import { selectDraft } from '@/features/drafts';
import { emptyContent, getContent, getCopyName } from '@/features/taskSets/content';
import { ReadOnlyTaskSet } from '@/features/taskSets/ReadOnlyTaskSet';
import { TaskSetEditor } from '@/features/taskSets/TaskSetEditor';
import { getRevision, type Revision } from '@/features/taskSets/useTaskSetDraft';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store';

export function TaskSetEditorScreen({ route }: RootScreenProps<'TaskSetEditor'>) {
  const { t } = useTranslation('taskSets');
  const { taskSetId, duplicatedTaskSetId } = route.params ?? {};
  const sourceId = taskSetId ?? duplicatedTaskSetId;
  const draftKey = taskSetId ? `editTaskSet:${taskSetId}` : `newTaskSet:${sourceId ?? ''}`;
  const hasDraft = useAppSelector((state) => selectDraft(state, draftKey) !== undefined);
  const query = useGetTaskSetQuery(sourceId ? { id: sourceId } : skipToken);
  // A draft stays editable if its set is deleted or locked, so that it can be saved as a new set.
  const source = hasDraft ? query.currentData : getQueryData(query);

  const latest = useMemo((): Revision => {
    if (!source) return { ...emptyContent, version: 0 };
    if (taskSetId) return getRevision(source);
    return { ...getContent(source), name: getCopyName(source.name), version: 0 };
  }, [source, taskSetId]);

  if (sourceId && !source) {
    return (
      <Screen title={t(taskSetId ? 'editor.editTitle' : 'editor.newTitle')} leading="close">
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const taskSet = taskSetId ? source : undefined;
  if (taskSet && !taskSet.canEdit && !hasDraft) {
    return <ReadOnlyTaskSet taskSet={taskSet} query={query} />;
  }
  return (
    <TaskSetEditor
      key={draftKey}
      draftKey={draftKey}
      taskSet={taskSet}
      latest={latest}
      banner={<SyncBanner query={query} />}
    />
  );
}
