import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useShowDialog } from './useDialog';

/** Asks before the user leaves by button, swipe, tab press or Android back. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    const leaveScreen = (): void => navigation.dispatch(action);
    // Only the app dispatches RESET: after a save, or after the screen's record was deleted.
    if (action.type === 'RESET') return leaveScreen();
    showDialog({
      title: 'Discard your changes?',
      message: 'What you typed here hasn’t been saved.',
      confirm: { label: 'Discard changes', isDestructive: true, onPress: leaveScreen },
      dismissLabel: 'Keep editing',
    });
  });
}
