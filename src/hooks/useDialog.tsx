import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { IconName } from '../config/icons';
import { useRequiredContext } from './ui/useRequiredContext';

export interface DialogAction {
  label: string;
  isDestructive?: boolean;
  /** Runs after the dialog has closed. */
  onPress: () => void;
}

export interface MenuItem extends DialogAction {
  icon: IconName;
}

/** A menu has `items`, a confirmation has `confirm`, and a notice has neither. */
export interface DialogRequest {
  title: string;
  message?: string;
  facts?: { label: string; value: string }[];
  items?: MenuItem[];
  confirm?: DialogAction;
  dismissLabel?: string;
}

// A request holds functions, which navigation parameters must not, so it travels by context.
const RequestContext = createContext<DialogRequest | null>(null);
RequestContext.displayName = 'DialogRequestContext';
const SetRequestContext = createContext<((request: DialogRequest) => void) | null>(null);
SetRequestContext.displayName = 'SetDialogRequestContext';

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  return (
    <SetRequestContext value={setRequest}>
      <RequestContext value={request}>{children}</RequestContext>
    </SetRequestContext>
  );
}

export function useShowDialog(): (request: DialogRequest) => void {
  const navigation = useNavigation();
  const setRequest = useRequiredContext(SetRequestContext);
  return useCallback(
    (request) => {
      Keyboard.dismiss();
      setRequest(request);
      navigation.navigate('Dialog');
    },
    [navigation, setRequest],
  );
}

export function useLatestDialogRequest(): DialogRequest {
  return useRequiredContext(RequestContext);
}
