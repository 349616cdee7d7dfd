import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { selectIsOffline } from '@/features/connection';
import { backoffSkipped, selectUnsentCount } from '@/features/outbox';
import { selectNextRetryAtMs, selectSendableItems } from '@/features/outbox/outboxSelectors';
import { signOut } from '@/features/session';
import { useAppDispatch, useAppSelector } from '@/store';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Opens the list of failed items, which "Send now" does not send. */
  onReview: () => void;
}

export function SignOutSheet({ visible, onClose, onReview }: SignOutSheetProps) {
  const { t } = useTranslation(['settings', 'sync']);
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const unsentCount = useAppSelector(selectUnsentCount);
  const canSend = useAppSelector((state) => selectSendableItems(state).length > 0);
  const isWaitingForRetry = useAppSelector((state) => selectNextRetryAtMs(state) !== null);
  const [hasRequestedSend, setHasRequestedSend] = useState(false);
  const sheetProps = { visible, onClose, onHidden: () => setHasRequestedSend(false) };

  function sendNow() {
    setHasRequestedSend(true);
    dispatch(backoffSkipped());
  }

  if (unsentCount === 0) {
    return (
      <ConfirmSheet
        {...sheetProps}
        icon={hasRequestedSend ? 'check-double-line' : 'logout-box-r-line'}
        tone={isOffline ? 'warning' : 'primary'}
        title={t(hasRequestedSend ? 'sync.sent' : 'signOut.title')}
        body={t(isOffline ? 'signOut.offlineBody' : 'signOut.body')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => dispatch(signOut())}
      />
    );
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="cloud-off-line"
      title={t('signOut.unsentTitle', { count: unsentCount })}
      body={t('signOut.unsentBody', { count: unsentCount })}
      confirmLabel={t(canSend ? 'sync:sendNow' : 'signOut.review')}
      onConfirm={canSend ? sendNow : onReview}
      loading={hasRequestedSend && canSend && !isWaitingForRetry}
      cancelLabel={t('signOut.anyway')}
      onCancel={() => dispatch(signOut())}
    >
      <FormError message={hasRequestedSend && isWaitingForRetry ? t('signOut.sendFailed') : null} />
    </ConfirmSheet>
  );
}
