import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useErrorReporter } from './useErrorReporter';

export interface TaskRunner {
  runTask: (task: () => Promise<unknown>) => void;
  isPending: boolean;
}

/**
 * Runs one task at a time and reports its failure. The second tap of a double tap is dropped,
 * whether it arrives while the task runs or after the task has navigated away.
 */
export function useTask(): TaskRunner {
  const navigation = useNavigation();
  const reportError = useErrorReporter();
  // Two taps can arrive before the next render, so the lock cannot be the state.
  const isLockedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runTask = useCallback(
    (task: () => Promise<unknown>) => {
      if (isLockedRef.current || !navigation.isFocused()) return;
      isLockedRef.current = true;
      setIsPending(true);
      task()
        .catch(reportError)
        .finally(() => {
          isLockedRef.current = false;
          setIsPending(false);
        });
    },
    [navigation, reportError],
  );
  return { runTask, isPending };
}
