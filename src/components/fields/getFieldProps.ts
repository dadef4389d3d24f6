import type { RefCallback } from 'react';
import type { ControllerFieldState } from 'react-hook-form';

import type { InputHandle } from './Input';
import type { TextFieldProps } from './TextField';

interface FieldController {
  field: { value: string; onChange: (text: string) => void; ref: RefCallback<InputHandle> };
  fieldState: ControllerFieldState;
}

/** Maps a react-hook-form controller to the props of a field component. */
export function getFieldProps({
  field,
  fieldState,
}: FieldController): Pick<TextFieldProps, 'value' | 'onChangeText' | 'ref' | 'error'> {
  return {
    value: field.value,
    onChangeText: field.onChange,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}

/** Props that make the return key move on to another field without closing the keyboard. */
export function getNextKeyProps(
  focusNextField: () => void,
): Pick<TextFieldProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
