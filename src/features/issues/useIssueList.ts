import { getPageItems, type Issue } from '@/api';
import { getQueryData, usePaging, type QueryResult } from '@/features/connection';
import { useRecordList } from '@/features/outbox';
import { useCurrentUser } from '@/features/session';
import { useAppSelector } from '@/store';

import {
  selectSavedLists,
  useIssuePagesInfiniteQuery,
  type IssueFilter,
  type IssuePages,
  type SavedList,
} from './issuePages';
import { isQueued, matchesStatusFilter } from './statuses';

function compareIssues(first: Issue, second: Issue): number {
  return (
    Number(isQueued(second)) - Number(isQueued(first)) ||
    Date.parse(second.raisedAt) - Date.parse(first.raisedAt)
  );
}

const getListTimes = (list?: SavedList) => ({ ...list, status: 'fulfilled' });

/** Returns the counts of `list`, plus the issues raised on this phone since it was requested. */
function useStatusCounts(list: SavedList | undefined, isInScope: (issue: Issue) => boolean) {
  const listedIssues = getPageItems(list?.data);
  const records = useRecordList('issue', listedIssues, getListTimes(list));
  const listedIds = new Set(listedIssues.map(({ id }) => id));
  const newIssueCount = records.filter(
    (issue) => issue.version <= 1 && !listedIds.has(issue.id) && isInScope(issue),
  ).length;
  const counts = list?.data.pages[0]?.statusCounts;
  return counts && { ...counts, raised: counts.raised + newIssueCount };
}

/** Returns the issues that match `filter`, queued ones first, and the count of each status. */
export function useIssueList(filter: IssueFilter) {
  const { status, scope, centreId } = filter;
  const userId = useCurrentUser().id;
  const pagesQuery = useIssuePagesInfiniteQuery(filter);
  const savedLists = useAppSelector(selectSavedLists);
  const siblingLists = savedLists.filter(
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
  // A reply that is older than any saved list can be out of date, so it does not stand in for data.
  const queryTimes = data ? query : getListTimes(savedLists[0]);
  const records = useRecordList('issue', getPageItems(data), queryTimes);
  const isInScope = (issue: Issue) =>
    (!centreId || issue.centreId === centreId) &&
    (scope === 'all' || issue.raisedBy === userId || issue.assigneeId === userId);
  const issues = records
    .filter((issue) => isInScope(issue) && matchesStatusFilter(issue.status, status))
    .sort(compareIssues);
  const counts = useStatusCounts(siblingLists[0], isInScope);

  return { query, issues, counts, pagingProps: usePaging(pagesQuery) };
}
