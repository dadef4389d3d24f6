import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BudgetBEditor } from '../../components/comparison/BudgetBEditor';
import { BudgetColumns } from '../../components/comparison/BudgetColumns';
import { ComparisonList } from '../../components/comparison/ComparisonList';
import { ShortfallNotice } from '../../components/comparison/ShortfallNotice';
import { FieldError } from '../../components/fields/FieldError';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { BudgetChart } from '../../components/results/BudgetChart';
import { Screen } from '../../components/shell/Screen';
import { MAX_BUDGET_MINUTES } from '../../config/limits';
import { SPACING } from '../../config/theme';
import { useSelectionTable } from '../../hooks/ui/useSelectionTable';
import { useActions, useAppState } from '../../hooks/useApp';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { readCurvePoints } from '../../services/model/budgetCurve';
import {
  isComparisonStale,
  type BudgetField,
  type Comparison,
} from '../../services/model/comparison';
import { parseBudgetField } from '../../services/model/forms';
import type { Plan } from '../../services/model/records';
import { readBatch } from '../../services/model/resultRows';
import { findShortfall } from '../../services/model/shortfall';
import type { ScreenProps } from '../navigation/routes';
import { PlanBoundary, RecordBoundary } from '../shared/RecordBoundary';
import { CompareFooter } from './CompareFooter';

function Compare({ plan, comparison }: { plan: Plan; comparison: Comparison }): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const reportError = useErrorReporter();
  const { candidates, budgetA, budgetB } = comparison;
  const isStale = isComparisonStale(comparison, plan);

  const table = useSelectionTable(candidates);
  const batchA = readBatch(table, budgetA);
  const batchB = readBatch(table, budgetB);

  const [typedText, setTypedText] = useState<string | null>(null);
  const parsedText = typedText === null ? null : parseBudgetField(typedText);
  const textError = parsedText?.ok === false ? parsedText.message : undefined;

  function setBudget(field: BudgetField, budgetMinutes: number): void {
    actions.setComparisonBudget(plan.id, field, budgetMinutes).catch(reportError);
  }

  function selectBudget(field: BudgetField, budgetMinutes: number): void {
    setTypedText(null);
    setBudget(field, budgetMinutes);
  }

  function typeBudgetB(text: string): void {
    setTypedText(text);
    const parsed = parseBudgetField(text);
    if (parsed.ok) setBudget('budgetB', parsed.value);
  }

  function compareAgain(): void {
    actions.startComparison(plan.id, budgetB).catch(reportError);
  }

  function renderShortfall(field: BudgetField): ReactNode {
    const shortfall = findShortfall(candidates, comparison[field]);
    return (
      shortfall && (
        <ShortfallNotice
          shortfall={shortfall}
          isOnSummary={field === 'budgetB'}
          onUseBudget={(budgetMinutes) => selectBudget(field, budgetMinutes)}
        />
      )
    );
  }

  const header = (
    <>
      {isStale && (
        <>
          <Banner
            icon="stale"
            title="This comparison is stale"
            message="The plan has changed since these numbers were worked out."
          />
          <Button label="Compare again" onPress={compareAgain} />
        </>
      )}
      <BudgetColumns
        candidates={candidates}
        maxPoints={readCurvePoints(table, MAX_BUDGET_MINUTES) ?? 0}
        sideA={{
          title: plan.budgetMinutes === budgetA ? 'A · Plan budget' : 'A · Baseline',
          budgetMinutes: budgetA,
          batch: batchA,
          fallback: renderShortfall('budgetA'),
        }}
        sideB={{
          title: 'B · What if',
          budgetMinutes: budgetB,
          batch: batchB,
          fallback: renderShortfall('budgetB'),
          budgetEditor: (
            <BudgetBEditor
              text={typedText ?? String(budgetB)}
              isInvalid={textError !== undefined}
              onChangeText={typeBudgetB}
              onFinishEditing={() => {
                if (textError === undefined) setTypedText(null);
              }}
            />
          ),
        }}
      />
      <FieldError message={textError} />
      <Card style={styles.chartCard}>
        <BudgetChart
          table={table}
          size="short"
          markedBudget={budgetA}
          value={budgetB}
          onChange={(budgetMinutes) => selectBudget('budgetB', budgetMinutes)}
        />
      </Card>
    </>
  );

  return (
    <Screen
      title="Compare budgets"
      onBack={navigation.goBack}
      footer={
        <CompareFooter
          plan={plan}
          comparison={comparison}
          isBudgetInvalid={textError !== undefined}
        />
      }
    >
      <ComparisonList candidates={candidates} batchA={batchA} batchB={batchB} header={header} />
    </Screen>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const { planId } = route.params;
  const currentComparison = useAppState(({ comparisons }) => comparisons[planId]);
  return (
    <PlanBoundary planId={planId}>
      {(plan) => (
        <RecordBoundary record={currentComparison}>
          {(comparison) => (
            <Compare key={comparison.snapshotRevision} plan={plan} comparison={comparison} />
          )}
        </RecordBoundary>
      )}
    </PlanBoundary>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
