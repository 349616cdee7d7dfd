import { useMemo, useState } from 'react';

import { getPageItems, useGetIssueQuery, type Issue } from '@/api';
import { getQueryData, type QueryResult } from '@/features/connection';
import { selectRecordItems, useRecord } from '@/features/outbox';
import { useAppSelector } from '@/store';

import { selectListWithIssue } from './issuePages';

/** Returns the newest known state of an issue: from its own query, a saved list or the outbox. */
export function useIssue(issueId: string) {
  const isUnsent = useAppSelector((state) =>
    selectRecordItems(state, issueId).some(({ kind }) => kind === 'issue_create'),
  );
  const [initiallyUnsentId] = useState(isUnsent ? issueId : null);
  const detailQuery = useGetIssueQuery({ id: issueId }, { skip: isUnsent });
  const list = useAppSelector((state) => selectListWithIssue(state, issueId));
  const detail = detailQuery.currentData;

  const newestIssue = useMemo(() => {
    const listedIssue = getPageItems(list?.data).find(({ id }) => id === issueId);
    const isListNewer = listedIssue && listedIssue.version > (detail?.version ?? 0);
    return isListNewer ? { ...listedIssue, events: detail?.events } : detail;
  }, [detail, issueId, list?.data]);

  const query: QueryResult<Issue> = {
    ...detailQuery,
    currentData: newestIssue,
    fulfilledTimeStamp: detailQuery.fulfilledTimeStamp ?? list?.fulfilledTimeStamp,
  };
  const issue = useRecord(issueId, getQueryData(query));
  return { query, issue, isDiscarded: !issue && issueId === initiallyUnsentId };
}
