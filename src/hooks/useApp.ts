import { createContext } from 'react';
import { useStore } from 'zustand';

import type { RecordKind, RecordTypes } from '../services/model/records';
import { findRecord } from '../services/store/actionContext';
import type { Actions, AppStore } from '../services/store/createAppStore';
import type { AppState } from '../services/store/state';
import type { Services } from '../services/types';
import { useRequiredContext } from './ui/useRequiredContext';

export const AppContext = createContext<{ services: Services; store: AppStore } | null>(null);
AppContext.displayName = 'AppContext';

export function useServices(): Services {
  return useRequiredContext(AppContext).services;
}

export function useActions(): Actions {
  return useRequiredContext(AppContext).store.actions;
}

/** Re-renders when the selected value changes. */
export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useRequiredContext(AppContext).store.state, select);
}

/** Returns a getter for event handlers, which need the latest state but no re-render. */
export function useGetAppState(): () => AppState {
  return useRequiredContext(AppContext).store.state.getState;
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
): RecordTypes[Kind] | undefined {
  return useAppState((state) => findRecord(state, kind, id));
}
