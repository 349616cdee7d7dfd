import { renderHook } from '@testing-library/react-native';

import { usePaging } from './usePaging';

function renderPaging(initialState) {
  const fetchNextPage = jest.fn();
  const idleQuery = {
    hasNextPage: true,
    isFetching: false,
    isFetchingNextPage: false,
    fetchNextPage,
  };
  const { result, rerender } = renderHook((state) => usePaging({ ...idleQuery, ...state }), {
    initialProps: initialState,
  });
  return { fetchNextPage, reachEnd: () => result.current.onEndReached(), setQueryState: rerender };
}

it('fetches the next page after a refetch during which the end was reached', () => {
  const { fetchNextPage, reachEnd, setQueryState } = renderPaging({ isFetching: true });
  reachEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();

  setQueryState({ isFetching: false });

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('fetches no further page when the end is reached while a page loads', () => {
  const { fetchNextPage, reachEnd, setQueryState } = renderPaging({
    isFetching: true,
    isFetchingNextPage: true,
  });
  reachEnd();

  setQueryState({ isFetching: false });

  expect(fetchNextPage).not.toHaveBeenCalled();
});
