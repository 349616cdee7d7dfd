import { useState } from 'react';

import { getPageItems, type User } from '@/api';
import { useDebouncedValue } from '@/components/form/useDebouncedValue';
import { getQueryData } from '@/features/connection';

import { useUserPagesInfiniteQuery } from './userQueries';

function matchesSearch({ displayName, email }: User, search: string): boolean {
  return [displayName, email].some((text) => text.toLowerCase().includes(search.toLowerCase()));
}

/**
 * Returns the organisation's users that match `searchText`. Until the server answers a search,
 * and while offline, it filters the pages that are already loaded.
 */
export function usePeople() {
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const debouncedSearch = useDebouncedValue(search);
  const listQuery = useUserPagesInfiniteQuery({});
  const isListComplete = getQueryData(listQuery) !== undefined && !listQuery.hasNextPage;
  const needsServerSearch = search !== '' && !isListComplete;
  const searchQuery = useUserPagesInfiniteQuery(
    { search: debouncedSearch },
    { skip: !needsServerSearch || debouncedSearch !== search },
  );

  const query = needsServerSearch ? searchQuery : listQuery;
  const searchResult = needsServerSearch ? getQueryData(searchQuery) : undefined;
  const users = searchResult
    ? getPageItems(searchResult)
    : getPageItems(getQueryData(listQuery)).filter((user) => matchesSearch(user, search));

  return { users, query, listQuery, searchText, setSearchText };
}
