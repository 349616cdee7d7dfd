import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionRequest, DeletionRequestList as DeletionRequestPage } from '@/api';
import { List } from '@/components/layout/List';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getQueryData, QueryFallback, type QueryResult, useRefresh } from '@/features/connection';
import { formatDateTime } from '@/i18n/format';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { EraseUserSheet } from './EraseUserSheet';

export function DeletionRequestList({ query }: { query: QueryResult<DeletionRequestPage> }) {
  const { t } = useTranslation('admin');
  const isWindowNarrow = useIsWindowNarrow();
  // The request stays selected while its sheet closes.
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function reviewRequest(request: DeletionRequest) {
    setSelectedRequest(request);
    setIsSheetVisible(true);
  }

  return (
    <>
      <List
        data={getQueryData(query)?.items ?? []}
        keyExtractor={(request) => request.id}
        renderItem={({ item: request }) => (
          <Card>
            <Row>
              {!isWindowNarrow && <Avatar name={request.userName} />}
              <Stack gap="none" fill>
                <Text variant="bodyStrong">{request.userName}</Text>
                <Text color="muted">{request.userEmail}</Text>
              </Stack>
            </Row>
            <Row justify="space-between" gap="sm" wrap>
              <Pill icon="time-line" tone="warning" label={formatDateTime(request.createdAt)} />
              <Button
                variant="tonal"
                compact
                label={t('deletion.review')}
                accessibilityLabel={t('deletion.reviewFor', { name: request.userName })}
                onPress={() => reviewRequest(request)}
              />
            </Row>
          </Card>
        )}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="shield-check-line"
              title={t('deletion.emptyTitle')}
              body={t('deletion.emptyBody')}
            />
          </QueryFallback>
        }
        {...useRefresh(query)}
      />
      {selectedRequest && (
        <EraseUserSheet
          request={selectedRequest}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
