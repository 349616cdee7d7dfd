import { type ComponentProps, useState } from 'react';

import { getWriteErrorMessage } from '@/api';
import { FormError } from '@/components/form/FormError';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';

interface ConfirmWriteSheetProps<Data> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'loading' | 'onHidden'
> {
  write: () => Promise<{ data: Data; error?: undefined } | { data?: undefined; error: object }>;
  onSuccess: (data: Data) => void;
}

/** Confirms an online-only write. It closes on success, and stays open with the reason on failure. */
export function ConfirmWriteSheet<Data>({
  write,
  onSuccess,
  children,
  ...props
}: ConfirmWriteSheetProps<Data>) {
  const [isWriting, setIsWriting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmWrite() {
    setErrorMessage(undefined);
    setIsWriting(true);
    const result = await write();
    setIsWriting(false);
    if (result.error) return setErrorMessage(getWriteErrorMessage(result.error));
    props.onClose();
    onSuccess(result.data);
  }

  return (
    <ConfirmSheet
      {...props}
      loading={isWriting}
      onConfirm={() => void confirmWrite()}
      onHidden={() => setErrorMessage(undefined)}
    >
      {children}
      <FormError message={errorMessage} />
    </ConfirmSheet>
  );
}
