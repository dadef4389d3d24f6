import { useMemo } from 'react';

import type { Plan, Report } from '../services/model/records';
import { useShowToast } from './ui/useToast';
import { useActions } from './useApp';
import { useShowDialog } from './useDialog';
import { useErrorReporter } from './useErrorReporter';

interface ConfirmedDelete {
  confirmDeletePlan: (plan: Plan) => void;
  confirmDeleteReport: (report: Report) => void;
  confirmDeleteAllData: () => void;
}

interface Deletion {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  perform: () => Promise<void>;
}

/** Asks first, because these deletions have no Undo. */
export function useConfirmedDelete(): ConfirmedDelete {
  const actions = useActions();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const reportError = useErrorReporter();

  return useMemo(() => {
    function confirmDeletion({
      title,
      message,
      confirmLabel,
      successMessage,
      perform,
    }: Deletion): void {
      const onPress = (): Promise<void> =>
        perform().then(() => showToast({ message: successMessage }), reportError);
      showDialog({
        title,
        message,
        confirm: { label: confirmLabel, isDestructive: true, onPress },
      });
    }
    return {
      confirmDeletePlan: (plan) =>
        confirmDeletion({
          title: `Delete “${plan.name}”?`,
          message: 'Its candidates and result go with it. Saved reports stay.',
          confirmLabel: 'Delete plan',
          successMessage: 'Plan deleted',
          perform: () => actions.deletePlan(plan.id),
        }),
      confirmDeleteReport: (report) =>
        confirmDeletion({
          title: `Delete “${report.title}”?`,
          message: 'This can’t be undone. Files that you have already shared stay where they are.',
          confirmLabel: 'Delete report',
          successMessage: 'Report deleted',
          perform: () => actions.deleteReport(report.id),
        }),
      confirmDeleteAllData: () =>
        confirmDeletion({
          title: 'Delete all data?',
          message:
            'Every plan, Catalog job and report on this phone will be deleted. This can’t be undone, so back up first if you might want them again.',
          confirmLabel: 'Delete everything',
          successMessage: 'All data deleted',
          perform: actions.deleteAllData,
        }),
    };
  }, [actions, showDialog, showToast, reportError]);
}
