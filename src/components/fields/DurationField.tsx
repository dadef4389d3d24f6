import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { parseDuration } from '../../services/input/parseDuration';
import { describeTypedDuration, formatDuration, formatMinutes } from '../../services/model/display';
import { ChoiceRow } from '../kit/ChoiceRow';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { HoursKey } from './HoursKey';
import { NUMBER_INPUT_PROPS } from './Input';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  presets: readonly number[];
  /** Labels the presets as "2 h" instead of "120". */
  hasPresetUnits?: boolean;
}

export function DurationField({
  presets,
  hasPresetUnits = false,
  ...fieldProps
}: Props): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  const parsed = parseDuration(value);

  return (
    <View style={layout.attachedStack}>
      <TextField
        {...NUMBER_INPUT_PROPS}
        {...fieldProps}
        trailing={
          <Text variant="detail" color="textSecondary" style={styles.echo}>
            {describeTypedDuration(value)}
          </Text>
        }
        focusAccessory={
          <View style={styles.hoursKey}>
            <HoursKey text={value} onChangeText={onChangeText} />
          </View>
        }
      />
      <ChoiceRow
        label={`${label} presets`}
        values={presets}
        selectedValue={parsed.ok ? parsed.value : undefined}
        getText={hasPresetUnits ? formatDuration : String}
        getLabel={hasPresetUnits ? formatDuration : formatMinutes}
        onSelect={(minutes) => onChangeText(String(minutes))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  echo: { paddingRight: SPACING.lg },
  hoursKey: { marginLeft: -SPACING.md },
});
