import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns one dimension of a view, 0 until it is laid out, and the view's `onLayout` handler. */
export function useLayoutSize(
  dimension: 'width' | 'height',
): [size: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(0);
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen can report 0. Keeping the last size avoids a flash when it returns.
    if (nativeEvent.layout[dimension] > 0) setSize(nativeEvent.layout[dimension]);
  }
  return [size, handleLayout];
}
