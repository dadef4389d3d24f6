import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { layout } from '../kit/layout';
import { SectionHeader } from '../kit/SectionHeader';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  /** Shown opposite the label. */
  hint?: string;
  isLabelHidden?: boolean;
  /** For a narrow field, whose parent shows the error at full width. */
  isErrorTextHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Follows `trailing` while the field has focus. */
  focusAccessory?: ReactNode;
}

export function TextField({
  error,
  hint,
  isLabelHidden = false,
  isErrorTextHidden = false,
  leading,
  trailing,
  focusAccessory,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.tightStack}>
      {!isLabelHidden && <SectionHeader title={inputProps.label} hint={hint} />}
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {leading}
        <Input
          {...inputProps}
          accessibilityHint={error}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
        {isFocused && focusAccessory}
      </View>
      {!isErrorTextHidden && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  multiline: {
    minHeight: 80,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
}));
