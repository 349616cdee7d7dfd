import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  api,
  cursorPagination,
  getPageParams,
  type EmployeeList,
  type ListEmployeesApiArg,
} from '@/api';

type EmployeeFilter = Omit<ListEmployeesApiArg, 'cursor'>;

const { employeePages } = api.injectEndpoints({
  endpoints: (build) => ({
    employeePages: build.infiniteQuery<EmployeeList, EmployeeFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/employees', params: getPageParams(page) }),
      providesTags: ['progress'],
    }),
  }),
}).endpoints;

/**
 * Every tick in the organisation invalidates all the loaded pages, and a tab stays mounted.
 * So the list is fetched only while Team is the selected tab.
 */
export function useEmployeePages(filter: EmployeeFilter) {
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Team');
  const { refetch, fetchNextPage } = employeePages.useInfiniteQuerySubscription(filter, {
    skip: !isTabSelected,
  });
  const state = employeePages.useInfiniteQueryState(filter);

  // RTK Query drops fetchNextPage during a refetch, and live updates make those frequent.
  // So the request is kept until the list is idle.
  const filterKey = JSON.stringify(filter);
  const [pageRequest, setPageRequest] = useState({ filterKey, pageCount: 1 });
  const pageCount = state.currentData?.pages.length ?? 0;
  const isLoadingMore =
    state.hasNextPage &&
    !state.isError &&
    pageRequest.filterKey === filterKey &&
    pageRequest.pageCount > pageCount;

  useEffect(() => {
    if (isLoadingMore && isTabSelected && !state.isFetching) void fetchNextPage();
  }, [fetchNextPage, isLoadingMore, isTabSelected, state.isFetching]);

  return {
    ...state,
    refetch,
    isLoadingMore,
    isSubscribed: isTabSelected,
    requestNextPage: () => setPageRequest({ filterKey, pageCount: pageCount + 1 }),
  };
}
