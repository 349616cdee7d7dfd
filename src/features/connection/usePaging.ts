import { useEffect, useRef } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Returns the paging props of List. */
export function usePaging({
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  fetchNextPage,
}: PagedQuery) {
  // RTK Query ignores fetchNextPage during a refetch, and a list reports its end only once.
  const isDeferredRef = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferredRef.current) return;
    isDeferredRef.current = false;
    if (hasNextPage) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching]);

  function loadNextPage() {
    if (!hasNextPage || isFetchingNextPage) return;
    if (isFetching) isDeferredRef.current = true;
    else fetchNextPage();
  }

  return { onEndReached: loadNextPage, isLoadingMore: isFetchingNextPage };
}
