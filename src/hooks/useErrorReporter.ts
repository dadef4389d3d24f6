import { useCallback } from 'react';

import { UserError } from '../services/model/UserError';
import { useShowToast } from './ui/useToast';
import { useServices } from './useApp';

/** Returns the one function that turns a failure into a toast. */
export function useErrorReporter(): (error: unknown) => void {
  const { haptics } = useServices();
  const showToast = useShowToast();
  return useCallback(
    (error) => {
      haptics.play('refusal');
      if (error instanceof UserError) {
        showToast({ message: error.message, detail: error.detail, isError: true });
        return;
      }
      console.error(error);
      showToast({ message: 'Something went wrong', detail: 'Please try again.', isError: true });
    },
    [haptics, showToast],
  );
}
