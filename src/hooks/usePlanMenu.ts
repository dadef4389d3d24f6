import { useNavigation } from '@react-navigation/native';

import { hasRemainder } from '../services/model/plan';
import type { Plan } from '../services/model/records';
import { exportPlan } from '../services/store/exportFile';
import { useShowToast } from './ui/useToast';
import { useActions, useServices } from './useApp';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useShowDialog, type MenuItem } from './useDialog';
import { useOpenNewPlan } from './useOpenNewPlan';
import { usePlanRemainder } from './usePlanRemainder';
import type { RunTask } from './useTask';

/** Returns a function that shows the commands for a plan. */
export function usePlanMenu(runTask: RunTask): (plan: Plan) => void {
  const navigation = useNavigation();
  const services = useServices();
  const actions = useActions();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const openNewPlan = useOpenNewPlan();
  const planRemainder = usePlanRemainder();
  const { confirmDeletePlan } = useConfirmedDelete();

  async function duplicatePlan(planId: string): Promise<void> {
    openNewPlan(await actions.duplicatePlan(planId));
    showToast({ message: 'Plan duplicated' });
  }

  async function previewPlanFile(plan: Plan): Promise<void> {
    navigation.navigate('FilePreview', { file: await exportPlan(services, plan) });
  }

  return (plan) => {
    const planId = plan.id;
    const remainderItem: MenuItem = {
      label: 'Plan what’s left',
      icon: 'remainder',
      onPress: () => runTask(() => planRemainder(planId)),
    };
    showDialog({
      title: plan.name,
      items: [
        {
          label: 'Rename',
          icon: 'edit',
          onPress: () => navigation.navigate('RenamePlan', { planId }),
        },
        { label: 'Duplicate', icon: 'copy', onPress: () => runTask(() => duplicatePlan(planId)) },
        ...(hasRemainder(plan) ? [remainderItem] : []),
        {
          label: 'Export plan JSON',
          icon: 'share',
          onPress: () => runTask(() => previewPlanFile(plan)),
        },
        {
          label: 'Delete plan',
          icon: 'delete',
          isDestructive: true,
          onPress: () => confirmDeletePlan(plan),
        },
      ],
    });
  };
}
