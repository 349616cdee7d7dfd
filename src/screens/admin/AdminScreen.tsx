import { useTranslation } from 'react-i18next';

import { useListCentresQuery, useListDeletionRequestsQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { FilterChips } from '@/components/ui/FilterChips';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { CentreList } from '@/features/admin/CentreList';
import { DeletionRequestList } from '@/features/admin/DeletionRequestList';
import { PeopleList } from '@/features/admin/PeopleList';
import { usePeople } from '@/features/admin/usePeople';
import { getQueryData, SyncBanner } from '@/features/connection';
import type { RootScreenProps } from '@/navigation/routes';

export function AdminScreen({ navigation, route }: RootScreenProps<'Admin'>) {
  const { t } = useTranslation('admin');
  const people = usePeople();
  const centresQuery = useListCentresQuery();
  const requestsQuery = useListDeletionRequestsQuery();
  const section = route.params?.section ?? 'people';

  const { query, list, floatingButton } = {
    people: {
      query: people.listQuery,
      list: <PeopleList people={people} />,
      floatingButton: (
        <FloatingButton
          icon="user-add-line"
          label={t('people.invite')}
          onPress={() => navigation.navigate('UserForm')}
        />
      ),
    },
    centres: {
      query: centresQuery,
      list: <CentreList query={centresQuery} />,
      floatingButton: (
        <FloatingButton
          icon="add-line"
          label={t('centres.add')}
          onPress={() => navigation.navigate('CentreForm')}
        />
      ),
    },
    deletionRequests: {
      query: requestsQuery,
      list: <DeletionRequestList query={requestsQuery} />,
      floatingButton: null,
    },
  }[section];

  return (
    <Screen
      title={t('title')}
      leading="back"
      floatingButton={floatingButton}
      banner={
        <>
          <SyncBanner query={query} />
          <FilterChips
            label={t('sections.label')}
            options={[
              { value: 'people', label: t('sections.people') },
              { value: 'centres', label: t('sections.centres') },
              {
                value: 'deletionRequests',
                label: t('sections.deletionRequests'),
                count: getQueryData(requestsQuery)?.items.length || undefined,
              },
            ]}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
        </>
      }
    >
      {list}
    </Screen>
  );
}
