import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns a function that removes the calling screen from its stack, also when it is not on top.
 * It dispatches RESET, which `useUnsavedChangesGuard` lets through.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const state = navigation.getState();
    const routes = state?.routes.filter((route) => route.key !== key);
    if (!state || !routes || routes.length === state.routes.length) return;
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }, [navigation, key]);
}
