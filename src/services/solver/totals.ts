import type { Selection, SolverCandidate } from './types';

export function createSelection(
  candidates: readonly SolverCandidate[],
  counts: number[],
): Selection {
  let totalPoints = 0;
  let usedMinutes = 0;
  for (let index = 0; index < candidates.length; index++) {
    totalPoints += counts[index] * candidates[index].points;
    usedMinutes += counts[index] * candidates[index].minutes;
  }
  return { counts, totalPoints, usedMinutes };
}

/** Returns the minutes of all `minCount` copies: the smallest feasible budget. */
export function getRequiredMinutes(candidates: readonly SolverCandidate[]): number {
  return candidates.reduce((sum, { minutes, minCount = 0 }) => sum + minutes * minCount, 0);
}

/** Returns the minutes of all `maxCount` copies: the smallest budget at which everything fits. */
export function getTotalMinutes(candidates: readonly SolverCandidate[]): number {
  return candidates.reduce((sum, { minutes, maxCount }) => sum + minutes * maxCount, 0);
}
