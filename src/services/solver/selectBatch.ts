import { buildSelectionTable, readSelection } from './selectionTable';
import type { Selection, SolverCandidate } from './types';

/**
 * Returns the batch with the most points, then the fewest minutes, then the larger count at the
 * first differing candidate. Throws a `RangeError` if the `minCount` copies exceed `budgetMinutes`.
 */
export function selectBatch(
  candidates: readonly SolverCandidate[],
  budgetMinutes: number,
): Selection {
  return readSelection(buildSelectionTable(candidates, budgetMinutes), budgetMinutes);
}
