import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useImperativeHandle, useState } from 'react';
import { FlatList, ScrollView, TextInput } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

// The library's own mock always renders the content. This one keeps the presentation state, the
// callbacks and the portal, and omits layout and animation, which Jest cannot run.
export function BottomSheetModal({
  ref,
  children,
  backdropComponent: Backdrop,
  onChange,
  onDismiss,
}) {
  const [isPresented, setIsPresented] = useState(false);
  const animatedIndex = useSharedValue(0);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      if (!isPresented) throw new Error('dismiss() was called on a modal that is not presented');
      setIsPresented(false);
      onDismiss();
    },
  }));

  useEffect(() => {
    if (isPresented) onChange(0);
  }, [isPresented, onChange]);

  if (!isPresented) return null;
  return (
    <Portal>
      <Backdrop animatedIndex={animatedIndex} />
      {children}
    </Portal>
  );
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetFlatList = FlatList;
export const BottomSheetTextInput = TextInput;
