import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardSheet } from '@/components/layout/DiscardSheet';

/**
 * Asks before a screen with unsaved input is removed by its close button, Android back or the iOS
 * swipe. Render `discardSheet` in the screen, and call `allowLeave` before navigating after a save.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  // React Navigation does not block an action again when the same object is dispatched.
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <DiscardSheet
      visible={blockedAction !== null}
      onDiscard={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowLeave };
}
