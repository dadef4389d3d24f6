import { useMemo } from 'react';

import { useShowToast } from './ui/useToast';
import { useActions } from './useApp';
import { useErrorReporter } from './useErrorReporter';

interface UndoableDelete {
  deleteCandidate: (planId: string, candidateId: string) => Promise<void>;
  deleteCatalogJob: (jobId: string) => Promise<void>;
}

/** Deletes at once and offers Undo in a toast. */
export function useUndoableDelete(): UndoableDelete {
  const actions = useActions();
  const showToast = useShowToast();
  const reportError = useErrorReporter();

  return useMemo(() => {
    function offerUndo(name: string, undo: () => Promise<unknown>): void {
      showToast({
        message: `Deleted “${name}”`,
        action: { label: 'Undo', onPress: () => undo().catch(reportError) },
      });
    }
    return {
      async deleteCandidate(planId, candidateId) {
        const deleted = await actions.deleteCandidate(planId, candidateId);
        offerUndo(deleted.candidate.name, () => actions.restoreCandidate(planId, deleted));
      },
      async deleteCatalogJob(jobId) {
        const job = await actions.deleteCatalogJob(jobId);
        offerUndo(job.name, () => actions.restoreCatalogJob(job));
      },
    };
  }, [actions, showToast, reportError]);
}
