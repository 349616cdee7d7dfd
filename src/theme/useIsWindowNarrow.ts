import { useWindowDimensions } from 'react-native';

const narrowWindowWidth = 375;

/** True on a small phone, and on a larger one whose font scale leaves as little room for text. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < narrowWindowWidth;
}
