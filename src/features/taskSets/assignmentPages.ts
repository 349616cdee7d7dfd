import { api, type AssignmentList, cursorPagination, getPageParams } from '@/api';

export const { useAssignmentPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    assignmentPages: build.infiniteQuery<AssignmentList, { taskSetId: string }, string>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: `/task-sets/${queryArg.taskSetId}/assignments`,
        params: getPageParams({ queryArg: {}, pageParam }),
      }),
      providesTags: ['task_sets'],
    }),
  }),
});
