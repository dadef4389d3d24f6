import type { ReactElement } from 'react';

import { Button } from '../../components/kit/Button';
import { FooterNote } from '../../components/shell/FooterNote';
import { useShowToast } from '../../hooks/ui/useToast';
import { useActions } from '../../hooks/useApp';
import { useCompute } from '../../hooks/useCompute';
import { useShowDialog } from '../../hooks/useDialog';
import { useStartSaveReport } from '../../hooks/useStartSaveReport';
import { useTask } from '../../hooks/useTask';
import {
  getComparisonRefusal,
  isComparisonStale,
  type Comparison,
} from '../../services/model/comparison';
import { formatMinutes } from '../../services/model/display';
import type { Plan } from '../../services/model/records';

interface Props {
  plan: Plan;
  comparison: Comparison;
  /** True while the text in budget B's field is not a valid budget. */
  isBudgetInvalid: boolean;
}

export function CompareFooter({ plan, comparison, isBudgetInvalid }: Props): ReactElement {
  const actions = useActions();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const startSaveReport = useStartSaveReport(plan);
  const computePlan = useCompute(plan.id);
  const runTask = useTask();

  const { budgetA, budgetB } = comparison;
  const isStale = isComparisonStale(comparison, plan);
  const refusal = getComparisonRefusal(comparison, plan);
  const isDisabled = refusal !== null || isBudgetInvalid;
  const isApplied = !isDisabled && plan.budgetMinutes === budgetB;

  async function applyBudget(): Promise<void> {
    await actions.applyComparisonBudget(plan.id);
    showToast({ message: `The plan’s budget is now ${formatMinutes(budgetB)}` });
  }

  function confirmApply(): void {
    showDialog({
      title: `Change the budget to ${formatMinutes(budgetB)}?`,
      message: `The plan’s budget is ${formatMinutes(plan.budgetMinutes)} now. Its result will be stale until you recompute it.`,
      confirm: { label: 'Change budget', onPress: () => runTask(applyBudget) },
    });
  }

  return (
    <>
      {refusal !== null && !isStale && <FooterNote text={refusal} />}
      {isApplied ? (
        <Button
          label={`Compute the plan at ${formatMinutes(budgetB)}`}
          onPress={() => runTask(computePlan)}
        />
      ) : (
        <Button label="Apply budget B to plan" isDisabled={isDisabled} onPress={confirmApply} />
      )}
      <Button
        label="Save comparison report"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => startSaveReport(budgetA, budgetB)}
      />
    </>
  );
}
