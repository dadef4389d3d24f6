import { useMemo } from 'react';

import { MAX_BUDGET_MINUTES } from '../../config/limits';
import { buildSelectionTable, type SelectionTable } from '../../services/solver/selectionTable';
import type { SolverCandidate } from '../../services/solver/types';

/** Solves once per snapshot, for every budget. */
export function useSelectionTable(candidates: readonly SolverCandidate[]): SelectionTable {
  return useMemo(() => buildSelectionTable(candidates, MAX_BUDGET_MINUTES), [candidates]);
}
