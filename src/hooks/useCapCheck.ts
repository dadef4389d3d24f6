import type { RecordKind } from '../services/model/records';
import { findCapError, type CapKind } from '../services/store/limits';
import { useGetAppState } from './useApp';
import { useErrorReporter } from './useErrorReporter';

/** Each check returns whether one more item fits, and shows the limit message if it does not. */
interface CapCheck {
  checkRecordCap: (kind: RecordKind) => boolean;
  checkCandidateCap: (candidateCount: number) => boolean;
}

/** Refuses before the user fills in a form. The store checks again at the write. */
export function useCapCheck(): CapCheck {
  const getState = useGetAppState();
  const reportError = useErrorReporter();

  function checkCap(kind: CapKind, currentCount: number): boolean {
    const error = findCapError(kind, currentCount, 1);
    if (error) reportError(error);
    return error === null;
  }

  return {
    checkRecordCap: (kind) => checkCap(kind, getState()[kind].length),
    checkCandidateCap: (candidateCount) => checkCap('candidates', candidateCount),
  };
}
