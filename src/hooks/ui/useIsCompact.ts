import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Returns true if the text is so large for the window that side-by-side content must stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
