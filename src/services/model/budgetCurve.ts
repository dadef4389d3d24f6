import { MAX_BUDGET_MINUTES } from '../../config/limits';
import { findNextImprovement } from '../solver/findNextImprovement';
import { readBestPoints, type SelectionTable } from '../solver/selectionTable';
import { getTotalMinutes } from '../solver/totals';
import { formatCount, formatMinutes } from './display';

/** More steps than this are thinner than a line on a phone. */
const MAX_SAMPLE_COUNT = 240;
const TICK_INTERVALS = [5, 10, 15, 30, 60, 120, 180, 240, 360];
const MAX_TICK_INTERVAL_COUNT = 4;

interface CurveStep {
  budgetMinutes: number;
  points: number;
}

/** Best points against budget, from 0 to `endMinutes`. */
export interface BudgetCurve {
  endMinutes: number;
  /** The budgets at which the points rise. Empty if the must-dos exceed `endMinutes`. */
  steps: CurveStep[];
  tickMinutes: number[];
}

/** Returns a round budget a little past both `budgetMinutes` and the point where everything fits. */
export function getCurveEndMinutes(table: SelectionTable, budgetMinutes: number): number {
  const lastMinutes = Math.max(budgetMinutes, getTotalMinutes(table.candidates));
  const roundingMinutes = lastMinutes < 60 ? 10 : 30;
  const endMinutes = Math.ceil((lastMinutes * 1.05 + 1) / roundingMinutes) * roundingMinutes;
  return Math.min(endMinutes, MAX_BUDGET_MINUTES);
}

export function buildBudgetCurve(table: SelectionTable, endMinutes: number): BudgetCurve {
  const steps: CurveStep[] = [];
  const sampleInterval = Math.ceil(endMinutes / MAX_SAMPLE_COUNT);
  let previousPoints = -1;
  for (let budget = table.requiredMinutes; budget <= endMinutes;) {
    const points = readBestPoints(table, budget);
    if (points > previousPoints) steps.push({ budgetMinutes: budget, points });
    previousPoints = points;
    if (budget === endMinutes) break;
    budget = Math.min(budget + sampleInterval, endMinutes);
  }

  const tickInterval =
    TICK_INTERVALS.find((interval) => endMinutes <= interval * MAX_TICK_INTERVAL_COUNT) ??
    endMinutes;
  const tickCount = Math.floor(endMinutes / tickInterval) + 1;
  const tickMinutes = Array.from({ length: tickCount }, (_tick, index) => index * tickInterval);
  return { endMinutes, steps, tickMinutes };
}

/** Returns `null` where the must-dos exceed `budgetMinutes`. */
export function readCurvePoints(table: SelectionTable, budgetMinutes: number): number | null {
  return budgetMinutes < table.requiredMinutes ? null : readBestPoints(table, budgetMinutes);
}

/** "100 min gives 20 points". */
export function describeBudget(table: SelectionTable, budgetMinutes: number): string {
  const points = readCurvePoints(table, budgetMinutes);
  const outcome =
    points === null ? 'can’t hold the must-dos' : `gives ${formatCount(points, 'point')}`;
  return `${formatMinutes(budgetMinutes)} ${outcome}`;
}

/** States what more time would gain. `nextBudget` is `null` if no larger budget gains points. */
export function describeNextImprovement(
  table: SelectionTable,
  budgetMinutes: number,
): { text: string; nextBudget: number | null } {
  const improvement = findNextImprovement(table, budgetMinutes);
  if (improvement) {
    const { extraMinutes, extraPoints } = improvement;
    const text = `${formatCount(extraMinutes, 'more minute')} adds ${formatCount(extraPoints, 'point')}`;
    return { text, nextBudget: improvement.budgetMinutes };
  }
  const text =
    getTotalMinutes(table.candidates) <= budgetMinutes
      ? 'Everything already fits'
      : 'No budget up to 24 hours adds points';
  return { text, nextBudget: null };
}
