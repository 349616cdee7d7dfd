import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/glyphs';
import { toCentreTimestamp } from '@/features/centres/centreTime';
import { selectCentres } from '@/features/centres/centresSlice';
import { selectFailedItems, selectUnsentCount } from '@/features/outbox/outboxSelectors';
import { formatRelativeTime } from '@/i18n/format';
import { selectStorageFailure, useAppSelector } from '@/store';
import type { Tone } from '@/theme';

import { selectClockSkewMs, selectIsOffline } from './connectionSlice';
import { getQueryData, type QueryResult } from './queryView';
import { useNow } from './useNow';

export interface SyncNotice {
  tone: Tone;
  icon: IconName;
  text: string;
  /** Names what `onPress` does, unless it opens the Sync screen. */
  actionLabel?: string;
  onPress: () => void;
}

/** Returns the most urgent sync problem, if any. With `query`, that includes a failed refresh. */
export function useSyncNotice(query?: QueryResult): SyncNotice | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const nowMs = useNow();
  const storageFailure = useAppSelector(selectStorageFailure);
  const failedCount = useAppSelector((state) => selectFailedItems(state).length);
  const isOffline = useAppSelector(selectIsOffline);
  const offlineCount = useAppSelector((state) => (isOffline ? selectUnsentCount(state) : 0));
  const clockSkewMs = useAppSelector(selectClockSkewMs);
  const offsetMinutes = useAppSelector((state) => selectCentres(state)[0]?.utcOffsetMinutes ?? 0);
  const onPress = () => navigation.navigate('Sync');

  if (storageFailure === 'write') {
    return { tone: 'danger', icon: 'alert-line', text: t('storage.write'), onPress };
  }
  if (failedCount > 0) {
    const text = t('banner.failed', { count: failedCount });
    return { tone: 'danger', icon: 'error-warning-line', text, onPress };
  }
  if (offlineCount > 0) {
    const text = t('banner.offlineWithChanges', { count: offlineCount });
    return { tone: 'warning', icon: 'cloud-off-line', text, onPress };
  }
  if (storageFailure === 'read') {
    return { tone: 'warning', icon: 'alert-line', text: t('storage.read'), onPress };
  }
  if (!query) {
    const text = t('banner.offline');
    return isOffline ? { tone: 'warning', icon: 'cloud-off-line', text, onPress } : null;
  }
  // Without data, QueryFallback reports the failure.
  const isStale = (isOffline || Boolean(query.error)) && getQueryData(query) !== undefined;
  if (!isStale) return null;

  const loadedAt = toCentreTimestamp((query.fulfilledTimeStamp ?? 0) + clockSkewMs, offsetMinutes);
  // The no-break spaces keep the age on one line.
  const age = formatRelativeTime(loadedAt, nowMs).replaceAll(' ', '\u00A0');
  return {
    tone: 'warning',
    icon: isOffline ? 'cloud-off-line' : 'history-line',
    text: t(isOffline ? 'banner.offlineSince' : 'banner.refreshFailed', { age }),
    actionLabel: t('banner.retry'),
    onPress: () => void query.refetch(),
  };
}
