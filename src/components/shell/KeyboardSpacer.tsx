import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Ends a list, so that its last rows can scroll above the open keyboard. */
export function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View style={{ height }} />;
}
