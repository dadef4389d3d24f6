import { pickPlanFile } from '../services/store/pickFile';
import { useActions, useServices } from './useApp';
import { useShowDialog } from './useDialog';
import { useOpenNewPlan } from './useOpenNewPlan';

/** Returns a function that imports a picked plan file and opens the new plan. */
export function useImportPlan(): () => Promise<void> {
  const services = useServices();
  const actions = useActions();
  const showDialog = useShowDialog();
  const openNewPlan = useOpenNewPlan();

  return async () => {
    const planFile = await pickPlanFile(services);
    if (planFile === null) return;
    if (planFile.ok) return openNewPlan(await actions.createPlan(planFile.value));
    services.haptics.play('refusal');
    showDialog({ title: 'Couldn’t import this file', message: planFile.message });
  };
}
