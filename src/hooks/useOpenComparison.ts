import { useNavigation } from '@react-navigation/native';

import { useActions } from './useApp';

/** Returns a function that takes a new snapshot of the plan and shows the Compare screen. */
export function useOpenComparison(planId: string): (budgetB?: number) => Promise<void> {
  const navigation = useNavigation();
  const actions = useActions();
  return async (budgetB) => {
    await actions.startComparison(planId, budgetB);
    navigation.navigate('Compare', { planId });
  };
}
