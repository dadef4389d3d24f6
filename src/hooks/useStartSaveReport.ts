import { useNavigation } from '@react-navigation/native';

import type { Plan } from '../services/model/records';
import { getDefaultReportTitle } from '../services/model/report';
import { useCapCheck } from './useCapCheck';

/** Returns a function that asks for a report's title. With `budgetB`, the report is a comparison. */
export function useStartSaveReport(plan: Plan): (budgetA: number, budgetB?: number) => void {
  const navigation = useNavigation();
  const { checkRecordCap } = useCapCheck();
  return (budgetA, budgetB) => {
    if (!checkRecordCap('reports')) return;
    navigation.navigate('SaveReport', {
      planId: plan.id,
      kind: budgetB === undefined ? 'batch' : 'comparison',
      defaultTitle: getDefaultReportTitle(plan.name, budgetA, budgetB),
    });
  };
}
