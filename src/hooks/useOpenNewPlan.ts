import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function, for screens of the Plans tab, that shows a plan directly above the list. */
export function useOpenNewPlan(): (planId: string) => void {
  const navigation = useNavigation();
  return (planId) =>
    navigation.dispatch(({ routes: [listRoute] }) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { key: listRoute.key, name: listRoute.name },
          { name: 'PlanDetail', params: { planId } },
        ],
      }),
    );
}
