import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

type Phase = 'closed' | 'opening' | 'open' | 'closing';

/**
 * Drives a BottomSheetModal from `visible`, and returns the props to spread on it. dismiss() on a
 * modal that is not presented blocks the next present(), so a change of `visible` during a
 * transition is applied when that transition ends.
 */
export function useSheetPresentation(
  visible: boolean,
  onUserDismiss: () => void,
  onHidden?: () => void,
) {
  const modalRef = useRef<BottomSheetModal>(null);
  const phaseRef = useRef<Phase>('closed');
  // The modal can invoke callbacks captured in an earlier render.
  const latestRef = useRef({ visible, onUserDismiss, onHidden });

  function applyVisibility() {
    if (latestRef.current.visible && phaseRef.current === 'closed') {
      phaseRef.current = 'opening';
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (!latestRef.current.visible && phaseRef.current === 'open') {
      phaseRef.current = 'closing';
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }

  useEffect(() => {
    latestRef.current = { visible, onUserDismiss, onHidden };
    applyVisibility();
  });

  function handleChange(index: number) {
    if (index < 0 || phaseRef.current !== 'opening') return;
    phaseRef.current = 'open';
    applyVisibility();
  }

  function handleDismiss() {
    const wasRequested = phaseRef.current === 'closing';
    phaseRef.current = 'closed';
    if (wasRequested) applyVisibility();
    else if (latestRef.current.visible) latestRef.current.onUserDismiss();
    latestRef.current.onHidden?.();
  }

  return { ref: modalRef, onChange: handleChange, onDismiss: handleDismiss };
}
