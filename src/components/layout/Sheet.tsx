import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { SheetModal, type SheetModalProps } from './SheetModal';

interface SheetProps extends SheetModalProps {
  /** Asks before a dismissal discards what was entered. */
  isDirty?: boolean;
}

/** `children` render under SheetProvider, without the contexts of the screen. */
export function Sheet({ isDirty = false, locked, onClose, ...props }: SheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function discardChanges() {
    setIsConfirming(false);
    onClose();
  }

  return (
    <>
      <SheetModal
        {...props}
        locked={locked || isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      />
      <DiscardSheet
        visible={isConfirming}
        onDiscard={discardChanges}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
