import { type ComponentProps, useState } from 'react';

import { getWriteErrorMessage } from '@/api';
import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';

interface ConfirmWriteSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'loading' | 'children' | 'onHidden'
> {
  write: () => Promise<{ error?: unknown }>;
  onSuccess: () => void;
}

/** Confirms an online-only write. It closes on success, and stays open with the reason on failure. */
export function ConfirmWriteSheet({ write, onSuccess, ...props }: ConfirmWriteSheetProps) {
  const [isWriting, setIsWriting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmWrite() {
    setErrorMessage(undefined);
    setIsWriting(true);
    const { error } = await write();
    setIsWriting(false);
    if (error) return setErrorMessage(getWriteErrorMessage(error));
    props.onClose();
    onSuccess();
  }

  return (
    <ConfirmSheet
      {...props}
      loading={isWriting}
      onConfirm={() => void confirmWrite()}
      onHidden={() => setErrorMessage(undefined)}
    >
      <FormError message={errorMessage} />
    </ConfirmSheet>
  );
}
