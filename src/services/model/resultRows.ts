import { readSelection, type SelectionTable } from '../solver/selectionTable';
import type { Selection } from '../solver/types';
import { formatCount, formatMinutes, formatNumber } from './display';
import type { SnapshotCandidate } from './records';

/** A selection with the budget that it was made for. */
export interface Batch extends Selection {
  budgetMinutes: number;
}

export interface ResultRow extends SnapshotCandidate {
  index: number;
  chosenCount: number;
  unselectedCount: number;
  minutesContribution: number;
  pointsContribution: number;
}

export interface DeltaRow {
  index: number;
  name: string;
  minCount: number;
  maxCount: number;
  countA: number;
  countB: number;
  /** B − A. */
  countDelta: number;
}

/** Returns `null` where the must-dos exceed `budgetMinutes`. */
export function readBatch(table: SelectionTable, budgetMinutes: number): Batch | null {
  if (budgetMinutes < table.requiredMinutes) return null;
  return { ...readSelection(table, budgetMinutes), budgetMinutes };
}

/** Returns one row per candidate in saved order, zero counts included. */
export function buildResultRows(
  candidates: readonly SnapshotCandidate[],
  { counts }: Selection,
): ResultRow[] {
  return candidates.map((candidate, index) => ({
    ...candidate,
    index,
    chosenCount: counts[index],
    unselectedCount: candidate.maxCount - counts[index],
    minutesContribution: counts[index] * candidate.minutes,
    pointsContribution: counts[index] * candidate.points,
  }));
}

/** Returns a row's numbers in the column order of the CSV and the PDF. */
export function listRowFigures(row: ResultRow): number[] {
  return [
    row.minutes,
    row.points,
    row.chosenCount,
    row.maxCount,
    row.unselectedCount,
    row.minutesContribution,
    row.pointsContribution,
  ];
}

export function buildDeltaRows(
  candidates: readonly SnapshotCandidate[],
  selectionA: Selection,
  selectionB: Selection,
): DeltaRow[] {
  return candidates.map(({ name, minCount, maxCount }, index) => ({
    index,
    name,
    minCount,
    maxCount,
    countA: selectionA.counts[index],
    countB: selectionB.counts[index],
    countDelta: selectionB.counts[index] - selectionA.counts[index],
  }));
}

export function getUnusedMinutes({ budgetMinutes, usedMinutes }: Batch): number {
  return budgetMinutes - usedMinutes;
}

/** "16 points in 80 of 90 min". */
export function describeTotals({ totalPoints, usedMinutes, budgetMinutes }: Batch): string {
  return `${formatCount(totalPoints, 'point')} in ${formatNumber(usedMinutes)} of ${formatMinutes(budgetMinutes)}`;
}
