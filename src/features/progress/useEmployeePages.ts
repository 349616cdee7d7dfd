import { useNavigationState, useRoute } from '@react-navigation/native';

import {
  api,
  cursorPagination,
  getPageParams,
  type EmployeeList,
  type ListEmployeesApiArg,
} from '@/api';
import { usePaging } from '@/features/connection';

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
 * So the list is fetched only while its route is the current one of its navigator.
 */
export function useEmployeePages(filter: EmployeeFilter) {
  const { key } = useRoute();
  const isSubscribed = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const { refetch, fetchNextPage } = employeePages.useInfiniteQuerySubscription(filter, {
    skip: !isSubscribed,
  });
  const query = { ...employeePages.useInfiniteQueryState(filter), refetch, fetchNextPage };
  const pagingProps = usePaging({ ...query, hasNextPage: query.hasNextPage && isSubscribed });
  return { query, isSubscribed, pagingProps };
}
