import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Returns true if the text is so large for the window that side-by-side content must stack. */
export function useIsCompact(minWidth: number = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
