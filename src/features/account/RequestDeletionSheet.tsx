import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, createClientId, type DeletionRequest, useCreateDeletionRequestMutation } from '@/api';
import { showToast } from '@/components/ui/showToast';
import { ConfirmWriteSheet } from '@/features/connection/ConfirmWriteSheet';
import { useAppDispatch } from '@/store';

interface RequestDeletionSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function RequestDeletionSheet({ visible, onClose }: RequestDeletionSheetProps) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [clientId] = useState(createClientId);
  const [createRequest] = useCreateDeletionRequestMutation();

  function showRequest(request: DeletionRequest) {
    dispatch(
      api.util.updateQueryData('listMyDeletionRequests', undefined, (list) => {
        list.items = [request];
      }),
    );
    showToast('success', t('confirm.done'));
  }

  return (
    <ConfirmWriteSheet
      visible={visible}
      onClose={onClose}

      danger
      icon="delete-bin-line"
      title={t('confirm.title')}
      body={t('confirm.body')}
      confirmLabel={t('confirm.submit')}
      write={() => createRequest({ clientWrite: { clientId } })}
      onSuccess={showRequest}
    />
  );
}
