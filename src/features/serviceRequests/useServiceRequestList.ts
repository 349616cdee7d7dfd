import {
  api,
  cursorPagination,
  getPageItems,
  getPageParams,
  type ListServiceRequestsApiArg,
  type RequestStatus,
  type ServiceRequest,
  type ServiceRequestList,
} from '@/api';
import { getQueryData } from '@/features/connection';
import { useRecordList } from '@/features/outbox';

type RequestFilter = Pick<ListServiceRequestsApiArg, 'centreId' | 'status'>;

const { useServiceRequestPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    serviceRequestPages: build.infiniteQuery<ServiceRequestList, RequestFilter, string>({
      infiniteQueryOptions: cursorPagination,
      query: (page) => ({ url: '/service-requests', params: getPageParams(page) }),
      providesTags: ['service_requests'],
    }),
  }),
});

const countByStatus = (requests: readonly ServiceRequest[], status: RequestStatus) =>
  requests.filter((request) => request.status === status).length;

/**
 * Returns the loaded requests of any status and the count of each status, with local changes
 * applied. The filters share one query, which lists open requests first, so all of them work offline.
 */
export function useServiceRequestList({ centreId, status }: RequestFilter) {
  const allQuery = useServiceRequestPagesInfiniteQuery({ centreId });
  const firstPage = getQueryData(allQuery)?.pages[0];
  // When open requests fill the first page, done ones are loaded by a query of their own.
  const usesDoneQuery =
    status === 'done' &&
    Boolean(firstPage?.nextCursor) &&
    firstPage?.items.at(-1)?.status === 'open';
  const doneQuery = useServiceRequestPagesInfiniteQuery(
    { centreId, status: 'done' },
    { skip: !usesDoneQuery },
  );
  const query = usesDoneQuery ? doneQuery : allQuery;

  const data = getQueryData(query);
  // The open requests stay in the list, so that a queued change leaves one count and joins the other.
  const fetchedRequests = usesDoneQuery
    ? getPageItems({ pages: [...(getQueryData(allQuery)?.pages ?? []), ...(data?.pages ?? [])] })
    : getPageItems(data);
  const requests = useRecordList('serviceRequest', fetchedRequests, query).filter(
    (request) => !centreId || request.centreId === centreId,
  );

  const serverCounts = (data?.pages[0] ?? firstPage)?.statusCounts;
  const getLocalChange = (countedStatus: RequestStatus) =>
    countByStatus(requests, countedStatus) - countByStatus(fetchedRequests, countedStatus);
  const counts = serverCounts && {
    open: serverCounts.open + getLocalChange('open'),
    done: serverCounts.done + getLocalChange('done'),
  };
  const hasLoadedAllOpen = status === 'open' && fetchedRequests.at(-1)?.status === 'done';

  return { query, requests, counts, hasMore: query.hasNextPage && !hasLoadedAllOpen };
}

/** Returns the number of open requests in the user's scope, for the tab's badge. */
export function useOpenRequestCount(): number {
  const { requests, counts } = useServiceRequestList({});
  return counts?.open ?? countByStatus(requests, 'open');
}
