import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RANGES } from '../../config/limits';
import { parseWholeNumber } from '../../services/input/parseWholeNumber';
import { clampToRange } from '../../services/model/plan';
import { IconButton } from '../kit/IconButton';
import { NUMBER_INPUT_PROPS } from './Input';
import { TextField, type TextFieldProps } from './TextField';

/** A count that can be typed or stepped. */
export function CountField(fieldProps: TextFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const parsed = parseWholeNumber(value);
  const count = parsed.ok ? parsed.value : 0;

  function renderStepButton(delta: 1 | -1): ReactElement {
    const nextCount = clampToRange(count + delta, RANGES.count);
    return (
      <IconButton
        icon={delta > 0 ? 'add' : 'remove'}
        label={`${delta > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
        color="textSecondary"
        size={20}
        isDisabled={parsed.ok && nextCount === count}
        onPress={() => onChangeText(String(nextCount))}
      />
    );
  }

  return (
    <TextField
      {...NUMBER_INPUT_PROPS}
      {...fieldProps}
      style={styles.input}
      leading={renderStepButton(-1)}
      trailing={renderStepButton(1)}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingHorizontal: 0, textAlign: 'center' } });
