import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { ScreenContext } from './screenContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** Fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** A List, ScrollBody or FormBody, and any sheets. */
  children: ReactNode;
}

/** The layout of every screen. Without `title` and `headerContent` it has no header band. */
export function Screen({ footer, floatingButton, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const scrollOffset = useSharedValue(0);
  const [ringCollapseDistance, setRingCollapseDistance] = useState(0);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const hasHeader = headerProps.title !== undefined || Boolean(headerProps.headerContent);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const collapseDistance = headerProps.ring ? ringCollapseDistance : 0;
  const footerHeight = footer ? measuredFooterHeight - bottomInset : 0;
  const bottomClearance =
    (footer ? 0 : bottomInset) + (floatingButton ? sizes.control + spacing.lg : 0);

  const layout = useMemo(
    () => ({ scrollOffset, collapseDistance, bottomClearance, footerHeight }),
    [scrollOffset, collapseDistance, bottomClearance, footerHeight],
  );

  return (
    <ScreenContext value={layout}>
      <View style={[styles.screen, !hasHeader && { paddingTop: insets.top }]}>
        {hasHeader && (
          <ScreenHeader {...headerProps} onCollapseDistanceChange={setRingCollapseDistance} />
        )}
        {children}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
              onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
        {floatingButton ? (
          <View style={[styles.floating, { bottom: bottomInset + footerHeight + spacing.lg }]}>
            {floatingButton}
          </View>
        ) : null}
      </View>
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  floating: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
