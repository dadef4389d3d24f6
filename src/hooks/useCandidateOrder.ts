import { useCallback, useState } from 'react';

import { getCandidateIndex, moveItem } from '../services/model/plan';
import type { Candidate, Plan } from '../services/model/records';
import { announceText } from './ui/useAnnouncement';
import { useActions } from './useApp';
import { useErrorReporter } from './useErrorReporter';

interface CandidateOrder {
  candidates: Candidate[];
  /** For a drop. The row keeps its new index on screen until the write settles. */
  dropCandidate: (fromIndex: number, toIndex: number) => void;
  moveCandidate: (candidateId: string, toIndex: number) => Promise<void>;
}

export function useCandidateOrder(plan: Plan): CandidateOrder {
  const actions = useActions();
  const reportError = useErrorReporter();
  const [pendingOrder, setPendingOrder] = useState<Candidate[] | null>(null);
  const candidates = pendingOrder ?? plan.candidates;
  const planId = plan.id;

  const moveCandidate = useCallback(
    async (candidateId: string, toIndex: number) => {
      try {
        const movedPlan = await actions.moveCandidate(planId, candidateId, toIndex);
        const position = getCandidateIndex(movedPlan, candidateId) + 1;
        announceText(`Moved to position ${position} of ${movedPlan.candidates.length}`);
      } catch (error) {
        reportError(error);
      }
    },
    [actions, planId, reportError],
  );

  function dropCandidate(fromIndex: number, toIndex: number): void {
    const order = moveItem(candidates, fromIndex, toIndex);
    setPendingOrder(order);
    void moveCandidate(candidates[fromIndex].id, toIndex).then(() =>
      setPendingOrder((currentOrder) => (currentOrder === order ? null : currentOrder)),
    );
  }

  return { candidates, dropCandidate, moveCandidate };
}
