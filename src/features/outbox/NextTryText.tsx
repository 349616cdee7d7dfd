import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { selectClockSkewMs } from '@/features/connection/connectionSlice';
import { useNow } from '@/features/connection/useNow';
import { useAppSelector } from '@/store';

import { selectNextRetryAtMs, selectSendableItems } from './outboxSelectors';

/** Says when the waiting items are sent next, counting down. */
export function NextTryText() {
  const { t } = useTranslation('sync');
  const deviceTimeMs = useNow(1000) - useAppSelector(selectClockSkewMs);
  const retryAtMs = useAppSelector(selectNextRetryAtMs);
  const isBlocked = useAppSelector((state) => selectSendableItems(state).length === 0);
  // `deviceTimeMs` is up to a second old, so the remainder is rounded down.
  const secondCount = Math.floor(((retryAtMs ?? 0) - deviceTimeMs) / 1000);

  function getText() {
    if (isBlocked) return t('progress.blocked');
    if (secondCount <= 0) return t('progress.sending');
    if (secondCount < 60) return t('progress.seconds', { count: secondCount });
    return t('progress.minutes', { count: Math.round(secondCount / 60) });
  }

  return (
    <Text color="muted" align="center">
      {getText()}
    </Text>
  );
}
