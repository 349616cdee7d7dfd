import { weakMapMemoize } from '@reduxjs/toolkit';

/** The `infiniteQueryOptions` of a list that is paged by `cursor`. An empty cursor is page one. */
export const cursorPagination = {
  initialPageParam: '',
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

/** Returns the `params` of one page. */
export function getPageParams<Filter extends object>(page: {
  queryArg: Filter;
  pageParam: string;
}) {
  return { ...page.queryArg, cursor: page.pageParam || undefined };
}

/** Flattens an infinite query's pages, without duplicates. Equal input gives the same array. */
export const getPageItems = weakMapMemoize(
  <Item extends { id: string }>(data: { pages: { items: Item[] }[] } | undefined): Item[] => {
    const items = data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(items.map((item) => [item.id, item])).values()];
  },
);
