import { useMemo } from 'react';

import { getPageItems, type Issue } from '@/api';
import { getQueryData, type QueryResult } from '@/features/connection';
import { useRecordList } from '@/features/outbox';
import { useCurrentUser } from '@/features/session';
import { useAppSelector } from '@/store';

import {
  selectSavedLists,
  useIssuePagesInfiniteQuery,
  type IssueFilter,
  type IssuePages,
} from './issuePages';
import { matchesStatusFilter } from './statuses';

/** The server numbers versions from 1. */
export const isQueued = (issue: Issue) => issue.version === 0;

function compareIssues(first: Issue, second: Issue): number {
  return (
    Number(isQueued(second)) - Number(isQueued(first)) ||
    Date.parse(second.raisedAt) - Date.parse(first.raisedAt)
  );
}

/** Returns the issues that match `filter`, queued ones first, and the count of each status. */
export function useIssueList(filter: IssueFilter) {
  const { status, scope, centreId } = filter;
  const userId = useCurrentUser().id;
  const pagesQuery = useIssuePagesInfiniteQuery(filter);
  const siblingLists = useAppSelector(selectSavedLists).filter(
    ({ originalArgs }) => originalArgs.scope === scope && originalArgs.centreId === centreId,
  );

  // A complete list of open issues answers for each open status until that status has loaded.
  const openList = siblingLists.find(
    ({ originalArgs, data }) =>
      originalArgs.status === 'open' && data.pages.at(-1)?.nextCursor === null,
  );
  const query: QueryResult<IssuePages> & { status: string } =
    !pagesQuery.currentData && openList && status !== 'resolved'
      ? {
          ...pagesQuery,
          currentData: openList.data,
          fulfilledTimeStamp: openList.fulfilledTimeStamp,
        }
      : pagesQuery;
  const data = getQueryData(query);
  const fetchedIssues = getPageItems(data);
  const records = useRecordList('issue', fetchedIssues, query);

  const { issues, uncountedCount } = useMemo(() => {
    const fetchedIds = new Set(fetchedIssues.map(({ id }) => id));
    const issuesInScope = records.filter(
      (issue) =>
        (!centreId || issue.centreId === centreId) &&
        (scope === 'all' || issue.raisedBy === userId || issue.assigneeId === userId),
    );
    return {
      issues: issuesInScope
        .filter((issue) => matchesStatusFilter(issue.status, status))
        .sort(compareIssues),
      // Issues raised on this phone since the list was fetched.
      uncountedCount: issuesInScope.filter(({ id, version }) => version <= 1 && !fetchedIds.has(id))
        .length,
    };
  }, [centreId, fetchedIssues, records, scope, status, userId]);

  const serverCounts = (data ?? siblingLists[0]?.data)?.pages[0]?.statusCounts;
  const counts = serverCounts && { ...serverCounts, raised: serverCounts.raised + uncountedCount };

  function loadMore() {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) void pagesQuery.fetchNextPage();
  }

  return { query, issues, counts, loadMore, isLoadingMore: pagesQuery.isFetchingNextPage };
}
