import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

interface ScreenLayout {
  /** Written by the scrolling body, and read by the header. */
  scrollOffset: SharedValue<number> | null;
  /** Height in dp by which the header shrinks. */
  collapseDistance: number;
  /** Space that the body keeps free for the home bar and the floating button. */
  bottomClearance: number;
  footerHeight: number;
}

export const ScreenContext = createContext<ScreenLayout>({
  scrollOffset: null,
  collapseDistance: 0,
  bottomClearance: 0,
  footerHeight: 0,
});
