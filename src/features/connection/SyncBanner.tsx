import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { toCentreTimestamp } from '@/features/centres/centreTime';
import { selectCentres } from '@/features/centres/centresSlice';
import { selectFailedItems, selectUnsentCount } from '@/features/outbox/outboxSelectors';
import { formatRelativeTime } from '@/i18n/format';
import { selectStorageFailure, useAppSelector } from '@/store';

import { selectClockSkewMs, selectIsOffline } from './connectionSlice';
import { getQueryData, type QueryResult } from './queryView';
import { useNow } from './useNow';

/** Shows the most urgent sync problem, if any. With `query`, that includes a failed refresh. */
export function SyncBanner({ query }: { query?: QueryResult }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const storageFailure = useAppSelector(selectStorageFailure);
  const failedCount = useAppSelector((state) => selectFailedItems(state).length);
  const isOffline = useAppSelector(selectIsOffline);
  const offlineCount = useAppSelector((state) => (isOffline ? selectUnsentCount(state) : 0));
  const openSync = () => navigation.navigate('Sync');

  if (storageFailure === 'write') {
    return <Banner tone="danger" icon="alert-line" text={t('storage.write')} onPress={openSync} />;
  }
  if (failedCount > 0) {
    const text = t('banner.failed', { count: failedCount });
    return <Banner tone="danger" icon="error-warning-line" text={text} onPress={openSync} />;
  }
  if (offlineCount > 0) {
    const text = t('banner.offlineWithChanges', { count: offlineCount });
    return <Banner icon="cloud-off-line" text={text} onPress={openSync} />;
  }
  if (storageFailure === 'read') {
    return <Banner icon="alert-line" text={t('storage.read')} onPress={openSync} />;
  }
  if (!query) return isOffline ? <Banner icon="cloud-off-line" text={t('banner.offline')} /> : null;
  // Without data, QueryFallback reports the failure.
  const isStale = (isOffline || Boolean(query.error)) && getQueryData(query) !== undefined;
  return isStale ? <SavedDataBanner query={query} isOffline={isOffline} /> : null;
}

function SavedDataBanner({ query, isOffline }: { query: QueryResult; isOffline: boolean }) {
  const { t } = useTranslation(['sync', 'common']);
  const nowMs = useNow();
  const clockSkewMs = useAppSelector(selectClockSkewMs);
  const offsetMinutes = useAppSelector((state) => selectCentres(state)[0]?.utcOffsetMinutes ?? 0);
  const loadedAt = toCentreTimestamp((query.fulfilledTimeStamp ?? 0) + clockSkewMs, offsetMinutes);
  const age = formatRelativeTime(loadedAt, nowMs);

  return (
    <Banner
      icon={isOffline ? 'cloud-off-line' : 'history-line'}
      text={t(isOffline ? 'banner.offlineSince' : 'banner.refreshFailed', { age })}
      actionLabel={t('common:actions.retry')}
      onPress={() => void query.refetch()}
    />
  );
}
