import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TEXT_VARIANTS, type ColorName, type TextVariant } from '../../config/theme';
import { useTheme } from '../../hooks/ui/useTheme';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<InputHandle>;
}

/** iOS's number pad has a return key only if `returnKeyType` is set. */
export const NUMBER_INPUT_PROPS = {
  keyboardType: 'number-pad',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  autoCorrect: false,
} as const;

/** A text input without a frame. It has no `maxLength`, which would count UTF-16 units. */
export function Input({
  label,
  variant = 'body',
  color = 'text',
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize, maxScale } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={maxScale}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors[color]}
      style={[styles.input, { fontFamily, fontSize, color: colors[color] }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows focus.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
