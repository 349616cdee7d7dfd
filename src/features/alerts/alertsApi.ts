import { api, cursorPagination, getPageParams, type AlertList } from '@/api';
import type { RootState } from '@/store/types';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    alertPages: build.infiniteQuery<AlertList, void, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/alerts',
        params: getPageParams({ queryArg: {}, pageParam }),
      }),
      providesTags: ['alerts'],
    }),
  }),
});

export const { useAlertPagesInfiniteQuery } = alertsApi;

export const selectAlertPages = alertsApi.endpoints.alertPages.select(undefined);

export const selectNewestAlerts = (state: RootState) =>
  selectAlertPages(state).data?.pages[0]?.items;

export const selectUnreadAlertCount = (state: RootState) =>
  selectAlertPages(state).data?.pages[0]?.unreadCount ?? 0;
