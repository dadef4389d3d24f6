import { selectBatch } from './selectBatch';
import { getRequiredMinutes } from './totals';
import type { Selection, SolverCandidate } from './types';

/** Why a candidate has no more copies. `alternative` is the best batch with at least one more. */
export type Explanation =
  | { reason: 'maxIsZero' }
  | { reason: 'atMax' }
  | { reason: 'exceedsBudget'; requiredMinutes: number }
  | { reason: 'costsPoints'; alternative: Selection; lostPoints: number }
  | { reason: 'takesLonger'; alternative: Selection; extraMinutes: number }
  | { reason: 'lostTie'; alternative: Selection; preferredIndex: number };

/** `selection` must be the result of `selectBatch(candidates, budgetMinutes)`. */
export function explainCandidate(
  candidates: readonly SolverCandidate[],
  budgetMinutes: number,
  selection: Selection,
  candidateIndex: number,
): Explanation {
  const { maxCount } = candidates[candidateIndex];
  const chosenCount = selection.counts[candidateIndex];
  if (maxCount === 0) return { reason: 'maxIsZero' };
  if (chosenCount === maxCount) return { reason: 'atMax' };

  const constrainedCandidates = candidates.map((candidate, index) =>
    index === candidateIndex ? { ...candidate, minCount: chosenCount + 1 } : candidate,
  );
  const requiredMinutes = getRequiredMinutes(constrainedCandidates);
  if (requiredMinutes > budgetMinutes) return { reason: 'exceedsBudget', requiredMinutes };

  const alternative = selectBatch(constrainedCandidates, budgetMinutes);
  const lostPoints = selection.totalPoints - alternative.totalPoints;
  if (lostPoints > 0) return { reason: 'costsPoints', alternative, lostPoints };

  const extraMinutes = alternative.usedMinutes - selection.usedMinutes;
  if (extraMinutes > 0) return { reason: 'takesLonger', alternative, extraMinutes };

  const preferredIndex = selection.counts.findIndex(
    (count, index) => count !== alternative.counts[index],
  );
  return { reason: 'lostTie', alternative, preferredIndex };
}
