import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, createClientId, getWriteErrorMessage, useCreateDeletionRequestMutation } from '@/api';
import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { showToast } from '@/components/ui/showToast';
import { useAppDispatch } from '@/store';

interface RequestDeletionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function RequestDeletionSheet({ visible, onClose }: RequestDeletionSheetProps) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [clientId] = useState(createClientId);
  const [createRequest, { isLoading, error, reset }] = useCreateDeletionRequestMutation();

  async function sendRequest() {
    const { data: request } = await createRequest({ clientWrite: { clientId } });
    if (!request) return;
    dispatch(
      api.util.updateQueryData('listMyDeletionRequests', undefined, (list) => {
        list.items = [request];
      }),
    );
    showToast('success', t('confirm.done'));
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      onHidden={reset}
      danger
      icon="delete-bin-line"
      title={t('confirm.title')}
      body={t('confirm.body')}
      confirmLabel={t('confirm.submit')}
      loading={isLoading}
      onConfirm={() => void sendRequest()}
    >
      <FormError message={error && getWriteErrorMessage(error)} />
    </ConfirmSheet>
  );
}
