import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue, IssueStatus } from '@/api';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { SyncBanner, useRefresh, type QueryResult } from '@/features/connection';
import { selectDraft } from '@/features/drafts';
import { useSyncState } from '@/features/outbox';
import { useAppStore, type RootState } from '@/store';

import { AssigneeCard } from './AssigneeCard';
import { AssigneeSheet } from './AssigneeSheet';
import { getResolutionDraftKey, getUpdateDraftKey } from './draftKeys';
import { FailedWriteCard } from './FailedWriteCard';
import { IssueSummary } from './IssueSummary';
import { IssueTimeline } from './IssueTimeline';
import { ResolveSheet } from './ResolveSheet';
import { StatusActions } from './StatusActions';
import { UpdateSheet } from './UpdateSheet';
import { useIssueWrites } from './useIssueWrites';
import { useStatusPill } from './useStatusPill';

type SheetName = 'resolve' | 'assignee' | 'update';

/** Returns the sheet that was being filled in when the app was last closed. */
function selectDraftSheet(state: RootState, issueId: string): SheetName | null {
  if (selectDraft(state, getResolutionDraftKey(issueId))) return 'resolve';
  return selectDraft(state, getUpdateDraftKey(issueId)) ? 'update' : null;
}

export function IssueDetail({ issue, query }: { issue: Issue; query: QueryResult }) {
  const { t } = useTranslation('issues');
  const writes = useIssueWrites(issue);
  const syncState = useSyncState(issue.id);
  const statusPill = useStatusPill(issue);
  const store = useAppStore();
  const [openSheet, setOpenSheet] = useState(() => selectDraftSheet(store.getState(), issue.id));
  const closeSheet = () => setOpenSheet(null);

  const failedItem = syncState.status === 'failed' ? syncState.item : undefined;
  const canManage = issue.allowedTransitions.length > 0;
  const canAssign = canManage && issue.status !== 'resolved';
  const assignAction: SheetAction = {
    label: t(issue.assigneeId ? 'actions.reassign' : 'actions.assign'),
    subtitle: t('actionHints.assign'),
    icon: 'user-add-line',
    tone: 'violet',
    onPress: () => setOpenSheet('assignee'),
  };
  const updateAction: SheetAction = {
    label: t('actions.addUpdate'),
    subtitle: t('actionHints.addUpdate'),
    icon: 'chat-3-line',
    onPress: () => setOpenSheet('update'),
  };

  function selectStatus(status: IssueStatus) {
    if (status === 'resolved') setOpenSheet('resolve');
    else void writes.changeStatus(status);
  }

  const { label, icon, onPress } = updateAction;
  const updateButton = issue.canAddUpdate && (
    <Button variant={canManage ? 'text' : 'tonal'} label={label} icon={icon} onPress={onPress} />
  );
  const statusActions = (
    <StatusActions
      issue={issue}
      isSaving={writes.isChangingStatus}
      onSelectStatus={selectStatus}
      otherActions={canAssign ? [assignAction, updateAction] : [updateAction]}
    />
  );

  return (
    <Screen
      title={t('detail.title')}
      leading="back"
      action={<Pill {...statusPill} />}
      banner={!failedItem && <SyncBanner query={query} />}
      footer={canManage ? statusActions : updateButton}
    >
      <ScrollBody {...useRefresh(query)}>
        {failedItem && <FailedWriteCard key={failedItem.id} issue={issue} item={failedItem} />}
        <IssueSummary issue={issue} />
        <AssigneeCard
          issue={issue}
          isSaving={writes.isAssigning}
          onChange={canAssign ? assignAction.onPress : undefined}
        />
        <IssueTimeline issue={issue} isLoading={query.isFetching} />
        {canManage && updateButton}
      </ScrollBody>
      <UpdateSheet issue={issue} visible={openSheet === 'update'} onClose={closeSheet} />
      {canManage && (
        <>
          <ResolveSheet
            issue={issue}
            visible={openSheet === 'resolve'}
            onClose={closeSheet}
            onResolve={writes.resolveIssue}
          />
          <AssigneeSheet
            issue={issue}
            visible={openSheet === 'assignee'}
            onClose={closeSheet}
            onChange={(assigneeId) => void writes.changeAssignee(assigneeId)}
          />
        </>
      )}
    </Screen>
  );
}
