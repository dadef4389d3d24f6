import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useShowToast } from './ui/useToast';
import { useErrorReporter } from './useErrorReporter';

export type RunTask = (task: () => Promise<unknown>) => void;

/**
 * Returns a function that runs one task at a time and reports its failure. The second tap of a
 * double tap is dropped, whether it arrives while the task runs or after it has navigated away.
 */
export function useTask(onPendingChange?: (isPending: boolean) => void): RunTask {
  const navigation = useNavigation();
  const reportError = useErrorReporter();
  const showToast = useShowToast();
  // Two taps can arrive before the next render, so the lock cannot be state.
  const isPendingRef = useRef(false);

  function setIsPending(isPending: boolean): void {
    isPendingRef.current = isPending;
    onPendingChange?.(isPending);
  }

  return (task) => {
    if (isPendingRef.current || !navigation.isFocused()) return;
    setIsPending(true);
    // The last task's message is out of date now. An offer such as Undo still holds.
    showToast((toast) => (toast?.action ? toast : null));
    void task()
      .catch(reportError)
      .finally(() => setIsPending(false));
  };
}
