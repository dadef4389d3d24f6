import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUDGET_PRESETS, BUDGET_STEP_MINUTES } from '../../config/defaults';
import { RANGES } from '../../config/limits';
import { SPACING } from '../../config/theme';

import { describeTypedDuration, formatDuration } from '../../services/model/display';
import { parseBudgetField } from '../../services/model/forms';
import { FieldError } from '../fields/FieldError';
import { InlineBudgetInput } from '../fields/InlineBudgetInput';
import { Card } from '../kit/Card';
import { ChoiceRow } from '../kit/ChoiceRow';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onFinishEditing: () => void;
  onSelect: (budgetMinutes: number) => void;
  onStep: (deltaMinutes: number) => void;
}

export function BudgetCard({ onSelect, onStep, ...inputProps }: Props): ReactElement {
  const parsed = parseBudgetField(inputProps.text);
  const minutes = parsed.ok ? parsed.value : undefined;
  const echo = describeTypedDuration(inputProps.text);
  const hoursText =
    minutes !== undefined && minutes >= 60 && echo === 'min' ? ` · ${formatDuration(minutes)}` : '';
  const stepButtonProps = { color: 'textSecondary', size: 20, isFilled: true } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={layout.fill}>
          <Text variant="detailStrong" color="textSecondary" style={styles.label}>
            Budget
          </Text>
          <InlineBudgetInput
            {...inputProps}
            label="Budget"
            variant="title"
            color={parsed.ok ? 'text' : 'danger'}
            suffix={
              <Text variant="detail" color="textSecondary" style={layout.shrink}>
                {echo + hoursText}
              </Text>
            }
          />
        </View>
        <View style={styles.row}>
          <IconButton
            {...stepButtonProps}
            icon="remove"
            label={`${BUDGET_STEP_MINUTES} minutes less`}
            isDisabled={minutes === RANGES.budgetMinutes.min}
            onPress={() => onStep(-BUDGET_STEP_MINUTES)}
          />
          <IconButton
            {...stepButtonProps}
            icon="add"
            label={`${BUDGET_STEP_MINUTES} minutes more`}
            isDisabled={minutes === RANGES.budgetMinutes.max}
            onPress={() => onStep(BUDGET_STEP_MINUTES)}
          />
        </View>
      </View>
      <FieldError message={parsed.ok ? undefined : parsed.message} />
      <ChoiceRow<number>
        label="Budget presets"
        values={BUDGET_PRESETS}
        selectedValue={minutes}
        getText={formatDuration}
        onSelect={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { marginBottom: -SPACING.xs },
});
