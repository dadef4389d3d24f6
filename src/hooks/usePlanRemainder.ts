import { useShowToast } from './ui/useToast';
import { useActions } from './useApp';
import { useOpenNewPlan } from './useOpenNewPlan';

/** Returns a function that makes a plan from the unselected copies and opens it. */
export function usePlanRemainder(): (planId: string) => Promise<void> {
  const actions = useActions();
  const openNewPlan = useOpenNewPlan();
  const showToast = useShowToast();
  return async (planId) => {
    openNewPlan(await actions.createRemainderPlan(planId));
    showToast({ message: 'Made a new plan from what’s left' });
  };
}
