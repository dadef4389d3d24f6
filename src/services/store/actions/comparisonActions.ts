import { createComparison, type BudgetField } from '../../model/comparison';
import { setBudget } from '../../model/plan';
import { getRecord, type ActionContext } from '../actionContext';
import { editPlan } from './editPlan';
import { getUsableComparison } from './getUsableComparison';

/** Takes a snapshot of the plan and replaces its earlier comparison. */
export function startComparison(context: ActionContext, planId: string, budgetB?: number): void {
  const comparison = createComparison(getRecord(context, 'plans', planId), budgetB);
  context.setState({ comparisons: { ...context.getState().comparisons, [planId]: comparison } });
}

/** Changes one of the comparison's budgets. The plan's budget stays. */
export function setComparisonBudget(
  context: ActionContext,
  planId: string,
  field: BudgetField,
  budgetMinutes: number,
): void {
  const { comparisons } = context.getState();
  const comparison = comparisons[planId];
  if (!comparison || comparison[field] === budgetMinutes) return;
  context.setState({
    comparisons: { ...comparisons, [planId]: { ...comparison, [field]: budgetMinutes } },
  });
}

/** Sets the plan's budget to B. The plan's result becomes stale and the comparison stays fresh. */
export async function applyComparisonBudget(context: ActionContext, planId: string): Promise<void> {
  const comparison = getUsableComparison(context, planId);
  await editPlan(
    context,
    planId,
    (plan) => setBudget(plan, comparison.budgetB),
    ({ revision }) => ({
      ...context.getState().comparisons,
      [planId]: { ...comparison, freshRevision: revision },
    }),
  );
}
