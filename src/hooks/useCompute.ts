import { useNavigation } from '@react-navigation/native';

import { formatMinutes } from '../services/model/display';
import { useActions, useServices } from './useApp';
import { useShowDialog } from './useDialog';
import { useErrorReporter } from './useErrorReporter';

/** Returns a function that computes the plan and shows the result, or explains the refusal. */
export function useCompute(planId: string): () => Promise<void> {
  const navigation = useNavigation();
  const actions = useActions();
  const { haptics } = useServices();
  const showDialog = useShowDialog();
  const reportError = useErrorReporter();

  async function computePlan(): Promise<void> {
    const shortfall = await actions.computePlan(planId);
    haptics.play(shortfall ? 'refusal' : 'success');
    if (!shortfall) return navigation.navigate('Result', { planId }, { pop: true });

    const { message, detail, suggestedBudget } = shortfall;
    showDialog({
      title: message,
      message: detail,
      confirm:
        suggestedBudget === null
          ? undefined
          : {
              label: `Use ${formatMinutes(suggestedBudget)} and compute`,
              onPress: () =>
                actions.setBudget(planId, suggestedBudget).then(computePlan).catch(reportError),
            },
    });
  }
  return computePlan;
}
