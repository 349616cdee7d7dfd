import { useTranslation } from 'react-i18next';

import {
  api,
  createClientId,
  type DeletionRequest,
  useCompleteDeletionRequestMutation,
} from '@/api';
import { showToast } from '@/components/ui/showToast';
import { DeletionEffects } from '@/features/account/DeletionEffects';
import { ConfirmWriteSheet } from '@/features/connection/ConfirmWriteSheet';
import { useAppDispatch } from '@/store';

interface EraseUserSheetProps {
  request: DeletionRequest;
  visible: boolean;
  onClose: () => void;
}

export function EraseUserSheet({ request, visible, onClose }: EraseUserSheetProps) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const [completeRequest] = useCompleteDeletionRequestMutation();

  function removeRequest() {
    dispatch(
      api.util.updateQueryData('listDeletionRequests', undefined, (list) => {
        list.items = list.items.filter(({ id }) => id !== request.id);
      }),
    );
    showToast('success', t('deletion.done'));
  }

  return (
    <ConfirmWriteSheet
      visible={visible}
      onClose={onClose}

      danger
      title={t('deletion.confirmTitle', { name: request.userName })}
      body={t('deletion.confirmBody')}
      confirmLabel={t('deletion.submit')}
      confirmIcon="delete-bin-line"
      write={() => completeRequest({ id: request.id, clientWrite: { clientId: createClientId() } })}
      onSuccess={removeRequest}
    >
      <DeletionEffects kind="erased" />
      <DeletionEffects kind="kept" />
    </ConfirmWriteSheet>
  );
}
