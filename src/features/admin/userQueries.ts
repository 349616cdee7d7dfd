import {
  api,
  cursorPagination,
  getPageParams,
  type ListUsersApiArg,
  type User,
  type UserList,
} from '@/api';
import type { AppThunk } from '@/store';

const userApi = api.injectEndpoints({
  endpoints: (build) => ({
    userPages: build.infiniteQuery<UserList, Pick<ListUsersApiArg, 'search'>, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/admin/users', params: getPageParams(page) }),
      providesTags: ['users'],
    }),
  }),
});

export const { useUserPagesInfiniteQuery } = userApi;

/** Writes `user` into its own cache entry and into every cached list, ahead of their refetch. */
export function cacheUser(user: User): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      userApi.util.upsertQueryEntries([
        { endpointName: 'getUser', arg: { id: user.id }, value: user },
      ]),
    );
    for (const filter of userApi.util.selectCachedArgsForQuery(getState(), 'userPages')) {
      dispatch(
        userApi.util.updateQueryData('userPages', filter, ({ pages }) => {
          for (const page of pages) {
            page.items = page.items.map((item) => (item.id === user.id ? user : item));
          }
        }),
      );
    }
  };
}
