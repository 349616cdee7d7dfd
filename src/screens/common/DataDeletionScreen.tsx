import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMyDeletionRequestsQuery } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { DeletionEffects } from '@/features/account/DeletionEffects';
import { findOpenRequest } from '@/features/account/findOpenRequest';
import { RequestDeletionSheet } from '@/features/account/RequestDeletionSheet';
import { getQueryData, QueryFallback, SyncBanner, useRefresh } from '@/features/connection';
import { formatDateTime } from '@/i18n/format';

export function DataDeletionScreen() {
  const { t } = useTranslation('account');
  const query = useListMyDeletionRequestsQuery();
  const requests = getQueryData(query);
  const openRequest = findOpenRequest(requests);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('title')}
      leading="back"
      banner={<SyncBanner query={query} />}
      footer={
        requests &&
        !openRequest && (
          <Button
            variant="danger"
            icon="delete-bin-line"
            label={t('request')}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <ScrollBody {...useRefresh(query)}>
        <QueryFallback query={query}>
          {openRequest ? (
            <Card>
              <ListRow
                flush
                title={t('open.title')}
                titleVariant="bodyStrong"
                subtitle={formatDateTime(openRequest.createdAt)}
                leading={<IconTile icon="time-line" tone="warning" />}
              />
              <Text color="muted">{t('open.body')}</Text>
            </Card>
          ) : (
            <Text color="muted">{t('introduction')}</Text>
          )}
          <Card>
            <DeletionEffects kind="erased" />
          </Card>
          <Card>
            <DeletionEffects kind="kept" />
          </Card>
        </QueryFallback>
      </ScrollBody>
      <RequestDeletionSheet visible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
