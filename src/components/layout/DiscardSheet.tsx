import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ visible, onDiscard, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={visible}
      title={t('discard.title')}
      body={t('discard.body')}
      danger
      confirmLabel={t('actions.discard')}
      cancelLabel={t('discard.keepEditing')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
