import { useTranslation } from 'react-i18next';

import {
  api,
  createClientId,
  type DeletionRequest,
  getWriteErrorMessage,
  useCompleteDeletionRequestMutation,
} from '@/api';
import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { showToast } from '@/components/ui/showToast';
import { DeletionEffects } from '@/features/account/DeletionEffects';
import { useAppDispatch } from '@/store';

interface EraseUserSheetProps {
  request: DeletionRequest;
  visible: boolean;
  onClose: () => void;
}

export function EraseUserSheet({ request, visible, onClose }: EraseUserSheetProps) {
  const { t } = useTranslation('admin');
  const dispatch = useAppDispatch();
  const [completeRequest, { isLoading, error, reset }] = useCompleteDeletionRequestMutation();

  async function eraseUser() {
    const result = await completeRequest({
      id: request.id,
      clientWrite: { clientId: createClientId() },
    });
    if (result.error) return;
    dispatch(
      api.util.updateQueryData('listDeletionRequests', undefined, (list) => {
        list.items = list.items.filter(({ id }) => id !== request.id);
      }),
    );
    showToast('success', t('deletion.done'));
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      onHidden={reset}
      danger
      title={t('deletion.confirmTitle', { name: request.userName })}
      body={t('deletion.confirmBody')}
      confirmLabel={t('deletion.submit')}
      confirmIcon="delete-bin-line"
      loading={isLoading}
      onConfirm={() => void eraseUser()}
    >
      <DeletionEffects kind="erased" />
      <DeletionEffects kind="kept" />
      <FormError message={error ? getWriteErrorMessage(error) : null} />
    </ConfirmSheet>
  );
}
