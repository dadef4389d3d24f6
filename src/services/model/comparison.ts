import { COMPARISON_OFFSET_MINUTES } from '../../config/defaults';
import { MAX_BUDGET_MINUTES } from '../../config/limits';
import { takeSnapshot } from './job';
import type { Plan, SnapshotCandidate } from './records';
import { findShortfall } from './shortfall';

/** Two budgets against one frozen snapshot. Held in memory only. */
export interface Comparison {
  candidates: SnapshotCandidate[];
  budgetA: number;
  budgetB: number;
  /** The plan's revision when the snapshot was taken. */
  snapshotRevision: number;
  /** The revision at which the comparison is fresh. Applying budget B advances it with the plan. */
  freshRevision: number;
}

export type BudgetField = 'budgetA' | 'budgetB';

function getInitialBudgetB(budgetA: number): number {
  const largerBudget = budgetA + COMPARISON_OFFSET_MINUTES;
  return largerBudget <= MAX_BUDGET_MINUTES ? largerBudget : budgetA - COMPARISON_OFFSET_MINUTES;
}

export function createComparison(
  plan: Plan,
  budgetB: number = getInitialBudgetB(plan.budgetMinutes),
): Comparison {
  return {
    candidates: takeSnapshot(plan.candidates),
    budgetA: plan.budgetMinutes,
    budgetB,
    snapshotRevision: plan.revision,
    freshRevision: plan.revision,
  };
}

export function isComparisonStale(comparison: Comparison, plan: Plan): boolean {
  return comparison.freshRevision !== plan.revision;
}

/** Returns why `comparison` can be neither saved nor applied, or `null` if it can. */
export function getComparisonRefusal(comparison: Comparison, plan: Plan): string | null {
  const { candidates, budgetA, budgetB } = comparison;
  if (isComparisonStale(comparison, plan)) return 'The plan has changed since this comparison.';
  if (findShortfall(candidates, Math.min(budgetA, budgetB))) {
    return 'Both budgets must hold the must-dos.';
  }
  return budgetA === budgetB ? 'Choose a budget B that differs from A.' : null;
}
