import type { RequestStatus, ServiceRequest } from '@/api';

/** Filters by `status` and orders open first, then newest first. A pinned request does not move. */
export function arrangeRequests(
  requests: readonly ServiceRequest[],
  status: RequestStatus | undefined,
  pinnedRequests: ReadonlyMap<string, ServiceRequest>,
): ServiceRequest[] {
  const newestFirst = [...requests].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const listedStatuses = status ? [status] : ['open', 'done'];
  return listedStatuses.flatMap((listedStatus) =>
    newestFirst.filter(
      (request) => (pinnedRequests.get(request.id) ?? request).status === listedStatus,
    ),
  );
}
