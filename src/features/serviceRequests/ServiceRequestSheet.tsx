import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServiceRequestQuery, type ServiceRequest } from '@/api';
import { Sheet } from '@/components/layout/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { getQueryData, QueryFallback, useNow } from '@/features/connection';
import { enqueueRequestStatus, useRecord } from '@/features/outbox';
import { useAppDispatch } from '@/store';

import { ServiceRequestSummary } from './ServiceRequestSummary';

interface ServiceRequestSheetProps {
  /** Undefined closes the sheet. */
  requestId: string | undefined;
  /** The requests that are already loaded, which can be shown offline. */
  listedRequests: readonly ServiceRequest[];
  onClose: () => void;
}

/** Shows the request that an alert refers to, wherever it is in the list. */
export function ServiceRequestSheet({ requestId, ...props }: ServiceRequestSheetProps) {
  const { t } = useTranslation('serviceRequests');
  // The sheet keeps its content while it closes.
  const [shownId, setShownId] = useState(requestId);
  if (requestId && requestId !== shownId) setShownId(requestId);

  return (
    <Sheet visible={requestId !== undefined} onClose={props.onClose} title={t('sheetTitle')}>
      {shownId && <SheetContent requestId={shownId} {...props} />}
    </Sheet>
  );
}

function SheetContent({
  requestId,
  listedRequests,
  onClose,
}: ServiceRequestSheetProps & { requestId: string }) {
  const dispatch = useAppDispatch();
  const nowMs = useNow();
  const listedRequest = listedRequests.find(({ id }) => id === requestId);
  const query = useGetServiceRequestQuery({ id: requestId }, { skip: listedRequest !== undefined });
  const fetchedRequest = useRecord(requestId, getQueryData(query));
  const request = listedRequest ?? fetchedRequest;
  if (!request) return <QueryFallback query={query} skeleton={<SkeletonList rowCount={1} />} />;

  return (
    <ServiceRequestSummary
      request={request}
      nowMs={nowMs}
      onStatusChange={(status) => {
        dispatch(enqueueRequestStatus(request, status));
        onClose();
      }}
    />
  );
}
