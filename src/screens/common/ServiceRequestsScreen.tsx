import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestStatus, ServiceRequest } from '@/api';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { usePinnedRecords } from '@/components/layout/usePinnedRecords';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { AlertsBell } from '@/features/alerts/AlertsBell';
import { CentreFilter, useCentreFilter } from '@/features/centres';
import {
  PartialListFooter,
  QueryFallback,
  SyncBanner,
  useNow,
  usePaging,
  useRefresh,
} from '@/features/connection';
import { enqueueRequestStatus } from '@/features/outbox';
import { arrangeRequests } from '@/features/serviceRequests/arrangeRequests';
import { ServiceRequestSheet } from '@/features/serviceRequests/ServiceRequestSheet';
import { ServiceRequestSummary } from '@/features/serviceRequests/ServiceRequestSummary';
import { useServiceRequestList } from '@/features/serviceRequests/useServiceRequestList';
import { useCurrentUser } from '@/features/session';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store';

type Props = RootScreenProps<'ServiceRequests'>;

/** A tab for staff. For managers it is a stack screen with a centre filter. */
export function ServiceRequestsScreen() {
  const { t } = useTranslation('serviceRequests');
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const isStaff = useCurrentUser().role === 'staff';
  const { centres, centreId, defaultCentre } = useCentreFilter();
  const [filter, setFilter] = useState<RequestStatus | 'all'>('all');
  const status = filter === 'all' ? undefined : filter;
  const { query, requests, counts, hasMore } = useServiceRequestList({ centreId, status });
  const { pinnedRecords, pinRecord } = usePinnedRecords<ServiceRequest>();
  const listedRequests = arrangeRequests(requests, status, pinnedRecords);
  const hasOnlyLocalRequests = listedRequests.length > 0 && !counts;
  const hasCentreFilter = centres.length > 1;

  function addRequest() {
    // A new request is open, so the Done filter would hide it.
    if (filter === 'done') setFilter('all');
    navigation.navigate('AddServiceRequest');
  }

  function renderItem({ item: request }: { item: ServiceRequest }) {
    return (
      <Card testID="request-card">
        <ServiceRequestSummary
          request={request}
          nowMs={nowMs}
          showsCentre={!defaultCentre}
          disabled={pinnedRecords.has(request.id)}
          onStatusChange={(nextStatus) => {
            pinRecord(request);
            dispatch(enqueueRequestStatus(request, nextStatus));
          }}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={hasCentreFilter ? undefined : defaultCentre?.name}
      leading={isStaff ? undefined : 'back'}
      action={isStaff && <AlertsBell />}
      headerContent={hasCentreFilter && <CentreFilter />}
      banner={<SyncBanner query={query} />}
      floatingButton={<FloatingButton icon="add-line" label={t('add')} onPress={addRequest} />}
    >
      <List
        data={listedRequests}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        header={
          <FilterChips
            label={t('statusFilter')}
            value={filter}
            onChange={setFilter}
            options={[
              { value: 'all', label: t('all'), count: counts && counts.open + counts.done },
              { value: 'open', label: t('statuses.open'), count: counts?.open },
              { value: 'done', label: t('statuses.done'), count: counts?.done },
            ]}
          />
        }
        footer={hasOnlyLocalRequests && <PartialListFooter query={query} />}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="service-line"
              title={t(`empty.${filter}.title`)}
              body={t(`empty.${filter}.body`)}
            />
          </QueryFallback>
        }
        {...usePaging({ ...query, hasNextPage: hasMore })}
        {...useRefresh(query)}
      />
      <ServiceRequestSheet
        requestId={params?.requestId}
        listedRequests={requests}
        onClose={() => navigation.setParams({ requestId: undefined })}
      />
    </Screen>
  );
}
