import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../config/theme';
import { useSelectionTable } from '../../hooks/ui/useSelectionTable';
import { describeBudget, describeNextImprovement } from '../../services/model/budgetCurve';
import type { PlanResult } from '../../services/model/records';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { BudgetChart } from './BudgetChart';

interface Props {
  result: PlanResult;
  /** `budgetB` is absent if the card suggests no particular budget. */
  onCompare: (budgetB?: number) => void;
}

/** States the next budget that gains points, and reads out any budget on the chart. */
export function WhatIfCard({ result, onCompare }: Props): ReactElement {
  const table = useSelectionTable(result.candidates);
  const [cursorBudget, setCursorBudget] = useState(result.budgetMinutes);
  const { text, nextBudget } =
    cursorBudget === result.budgetMinutes
      ? describeNextImprovement(table, cursorBudget)
      : { text: describeBudget(table, cursorBudget), nextBudget: cursorBudget };

  return (
    <Card style={styles.card}>
      <Touchable
        label={text}
        accessibilityHint="Opens Compare"
        onPress={() => onCompare(nextBudget ?? undefined)}
        style={[layout.row, styles.headline]}
      >
        <Text variant="bodyStrong" style={layout.fill}>
          {text}
        </Text>
        <Icon name="forward" color="accent" />
      </Touchable>
      <BudgetChart
        table={table}
        size="regular"
        markedBudget={result.budgetMinutes}
        value={cursorBudget}
        onChange={setCursorBudget}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  headline: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm },
});
