import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. No control can be written without it. */
  label: string;
  style?: ViewProps['style'];
  children: ReactNode;
}

export const pressStyles = StyleSheet.create({ pressed: { opacity: 0.6 } });

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({ label, style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressStyles.pressed]}
      {...pressableProps}
    />
  );
}
