import { createSelector } from '@reduxjs/toolkit';

import {
  api,
  cursorPagination,
  getPageItems,
  getPageParams,
  type IssueList,
  type IssueScope,
  type IssueStatusFilter,
} from '@/api';
import type { RootState } from '@/store';

export type IssueFilter = {
  status: IssueStatusFilter;
  scope: IssueScope;
  /** Absent for all of the user's centres. */
  centreId?: string;
};

const issuesApi = api.injectEndpoints({
  endpoints: (build) => ({
    issuePages: build.infiniteQuery<IssueList, IssueFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/issues', params: getPageParams(page) }),
      providesTags: ['issues'],
    }),
  }),
});

export const { useIssuePagesInfiniteQuery } = issuesApi;

/** Keeps the first list of the staff's Issues tab current, without re-rendering the caller. */
export function useMyIssuesSubscription(): void {
  issuesApi.endpoints.issuePages.useInfiniteQuerySubscription({ status: 'open', scope: 'mine' });
}

export interface IssuePages {
  pages: IssueList[];
}

export interface SavedList {
  originalArgs: IssueFilter;
  data: IssuePages;
  startedTimeStamp: number;
  fulfilledTimeStamp: number;
}

/** The last result of each filter that has been loaded, newest first. */
export const selectSavedLists = createSelector(
  (state: RootState) => state.savedQueries.entries,
  (entries) =>
    Object.values(entries)
      .filter(({ endpointName }) => endpointName === 'issuePages')
      .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp) as SavedList[],
);

/** Returns the newest saved list that holds the issue. */
export function selectListWithIssue(state: RootState, issueId: string): SavedList | undefined {
  return selectSavedLists(state).find(({ data }) =>
    getPageItems(data).some(({ id }) => id === issueId),
  );
}
