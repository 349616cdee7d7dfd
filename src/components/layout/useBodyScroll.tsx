import { use, useEffect } from 'react';
import { RefreshControl } from 'react-native';
import { useAnimatedScrollHandler } from 'react-native-reanimated';

import { colors, spacing } from '@/theme';

import { ScreenContext } from './screenContext';

export interface RefreshProps {
  refreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
}

/**
 * Returns the scroll view props of a screen's body. The body extends under the part of the header
 * that collapses and pads its content by the same distance, so rows follow the finger exactly.
 */
export function useBodyScroll({ refreshing = false, onRefresh }: RefreshProps) {
  const { scrollOffset, collapseDistance, bottomClearance } = use(ScreenContext);
  const onScroll = useAnimatedScrollHandler((event) => {
    scrollOffset?.set(event.contentOffset.y);
  });

  useEffect(() => () => scrollOffset?.set(0), [scrollOffset]);

  return {
    frameStyle: { flex: 1, marginTop: -collapseDistance },
    contentPadding: {
      paddingTop: collapseDistance + spacing.lg,
      paddingBottom: bottomClearance + spacing.lg,
      paddingHorizontal: spacing.lg,
    },
    scrollProps: {
      onScroll,
      scrollEventThrottle: 16,
      keyboardShouldPersistTaps: 'handled',
      indicatorStyle: 'white',
      refreshControl: onRefresh && (
        <RefreshControl
          refreshing={refreshing}
          onRefresh={onRefresh}
          progressViewOffset={collapseDistance}
          tintColor={colors.button}
          colors={[colors.button]}
          progressBackgroundColor={colors.raised}
        />
      ),
    },
  } as const;
}
