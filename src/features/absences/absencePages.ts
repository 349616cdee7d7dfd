import { type AbsenceList, api, cursorPagination, getPageParams } from '@/api';

/** A person who is away, or a centre that is closed. */
export type AbsenceSubject = { userId: string } | { centreId: string };

export const { useAbsencePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    absencePages: build.infiniteQuery<AbsenceList, AbsenceSubject, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/absences', params: getPageParams(page) }),
      providesTags: ['progress'],
    }),
  }),
});
