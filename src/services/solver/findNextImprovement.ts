import { readBestPoints, type SelectionTable } from './selectionTable';

export interface Improvement {
  budgetMinutes: number;
  extraMinutes: number;
  extraPoints: number;
}

/** Returns the smallest larger budget in `table` that gains points, or `null` if none does. */
export function findNextImprovement(
  table: SelectionTable,
  budgetMinutes: number,
): Improvement | null {
  const currentPoints = readBestPoints(table, budgetMinutes);
  for (let budget = budgetMinutes + 1; budget <= table.maxBudgetMinutes; budget++) {
    const extraPoints = readBestPoints(table, budget) - currentPoints;
    if (extraPoints > 0) {
      return { budgetMinutes: budget, extraMinutes: budget - budgetMinutes, extraPoints };
    }
  }
  return null;
}
