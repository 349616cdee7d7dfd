import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/api';
import { SearchField } from '@/components/form/SearchField';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { List } from '@/components/layout/List';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback, usePaging, useRefresh } from '@/features/connection';
import { useCurrentUser } from '@/features/session';
import { useAppDispatch } from '@/store';

import { PersonRow } from './PersonRow';
import { useAccessChanges } from './useAccessChanges';
import type { usePeople } from './usePeople';
import { cacheUser } from './userQueries';

export function PeopleList({ people }: { people: ReturnType<typeof usePeople> }) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const { users, query, searchText, setSearchText } = people;
  const { isActive, setActive } = useAccessChanges();
  const [isConfirmingOwnRemoval, setIsConfirmingOwnRemoval] = useState(false);

  function changeAccess(user: User, active: boolean) {
    if (user.id === currentUser.id && !active) setIsConfirmingOwnRemoval(true);
    else setActive(user, active);
  }

  function removeOwnAccess() {
    setIsConfirmingOwnRemoval(false);
    setActive(currentUser, false);
  }

  function openUser(user: User) {
    dispatch(cacheUser(user));
    navigation.navigate('UserForm', { userId: user.id });
  }

  return (
    <>
      <List
        variant="grouped"
        data={users}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <PersonRow
            user={user}
            active={isActive(user)}
            onActiveChange={(active) => changeAccess(user, active)}
            onPress={() => openUser(user)}
          />
        )}
        header={
          <SearchField label={t('people.search')} value={searchText} onChangeText={setSearchText} />
        }
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="search-line"
              title={t('people.noMatchesTitle')}
              body={t('people.noMatchesBody')}
            />
          </QueryFallback>
        }
        {...useRefresh(query)}
        {...usePaging(query)}
      />
      <ConfirmSheet
        visible={isConfirmingOwnRemoval}
        onClose={() => setIsConfirmingOwnRemoval(false)}
        danger
        icon="user-unfollow-line"
        title={t('people.ownRemoval.title')}
        body={t('people.ownRemoval.body')}
        confirmLabel={t('people.ownRemoval.submit')}
        onConfirm={removeOwnAccess}
      />
    </>
  );
}
