import { MAX_BUDGET_MINUTES } from '../../config/limits';
import { getRequiredMinutes } from '../solver/totals';
import type { SolverCandidate } from '../solver/types';
import { formatCount, formatMinutes } from './display';

/** The amount by which the must-do copies exceed a budget. */
export interface Shortfall {
  message: string;
  detail: string;
  /** The smallest budget that holds the must-dos, or `null` if it is above the largest budget. */
  suggestedBudget: number | null;
}

export function findShortfall(
  candidates: readonly SolverCandidate[],
  budgetMinutes: number,
): Shortfall | null {
  const requiredMinutes = getRequiredMinutes(candidates);
  if (requiredMinutes <= budgetMinutes) return null;

  const hasFeasibleBudget = requiredMinutes <= MAX_BUDGET_MINUTES;
  const advice = hasFeasibleBudget
    ? 'Raise the budget or lower a must-do count.'
    : 'No budget is that long, so lower a must-do count.';
  return {
    message: `Must-dos are ${formatCount(requiredMinutes - budgetMinutes, 'minute')} over the budget`,
    detail: `They take ${formatMinutes(requiredMinutes)}. ${advice}`,
    suggestedBudget: hasFeasibleBudget ? requiredMinutes : null,
  };
}
