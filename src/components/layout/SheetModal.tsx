import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, use, useCallback, useEffect, useId, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { IsInSheetContext, IsSheetActiveContext, SheetStackContext } from './sheetContexts';
import { SheetHandle } from './SheetHandle';
import { SheetTitle } from './SheetTitle';
import { useSheetPresentation } from './useSheetPresentation';

const tallSnapPoints = ['90%'];

export interface SheetModalProps {
  visible: boolean;
  /** Called on a backdrop press, Android back or a swipe down. Must set `visible` to false. */
  onClose: () => void;
  /** Called when the closing animation has ended. */
  onHidden?: () => void;
  title?: string;
  subtitle?: string;
  /** A fixed height and no scroll view, for content that has its own BottomSheetFlatList. */
  tall?: boolean;
  /** Disables the swipe down, so that `onClose` may leave the sheet open. */
  locked?: boolean;
  /** Disables dragging by the content, for content with its own vertical gesture. */
  dragByHandleOnly?: boolean;
  children: ReactNode;
}

/** The one wrapper of BottomSheetModal. Screens use Sheet, which adds the discard question. */
export function SheetModal({
  visible,
  onClose,
  onHidden,
  title,
  subtitle,
  tall,
  locked,
  dragByHandleOnly,
  children,
}: SheetModalProps) {
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const { topSheetId = sheetId, registerSheet } = use(SheetStackContext);
  const presentationProps = useSheetPresentation(visible, onClose, onHidden);
  const [hasOpened, setHasOpened] = useState(false);
  const isTopSheet = topSheetId === sheetId;

  // A stable callback keeps the backdrop mounted, and the back handlers in stacking order.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  const requestClose = useCallback(() => onCloseRef.current(), []);

  useEffect(
    () => (visible ? registerSheet?.(sheetId) : undefined),
    [visible, registerSheet, sheetId],
  );

  useEffect(() => {
    if (!visible) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [visible, requestClose]);

  function handleChange(index: number) {
    setHasOpened(index >= 0);
    presentationProps.onChange(index);
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  const content = (
    <View
      // Fabric otherwise flattens this view, which drops onAccessibilityEscape.
      collapsable={false}
      role="dialog"
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={requestClose}
      style={[styles.content, tall && styles.tall, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <IsSheetActiveContext value={hasOpened && isTopSheet}>
        {title ? (
          <Stack gap="xs">
            <SheetTitle>{title}</SheetTitle>
            {subtitle ? <Text color="muted">{subtitle}</Text> : null}
          </Stack>
        ) : null}
        <IsInSheetContext value>{children}</IsInSheetContext>
      </IsSheetActiveContext>
    </View>
  );

  return (
    <BottomSheetModal
      {...presentationProps}
      onChange={handleChange}
      // The default merges the whole content into one screen reader element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={tall ? tallSnapPoints : undefined}
      enableDynamicSizing={!tall}
      enablePanDownToClose={!locked}
      enableContentPanningGesture={!dragByHandleOnly}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {tall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  tall: { flex: 1 },
});
