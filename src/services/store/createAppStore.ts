import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { STORAGE_ALLOWANCE_BYTES } from '../../config/limits';
import { UserError } from '../model/UserError';
import type { ActionContext, StoreServices } from './actionContext';
import * as candidateActions from './actions/candidateActions';
import * as catalogActions from './actions/catalogActions';
import * as comparisonActions from './actions/comparisonActions';
import * as dataActions from './actions/dataActions';
import * as planActions from './actions/planActions';
import * as reportActions from './actions/reportActions';
import { loadState } from './loadState';
import { prepareWrite } from './prepareWrite';
import { createEmptyState, type AppState } from './state';

const ACTIONS = {
  ...planActions,
  ...candidateActions,
  ...catalogActions,
  ...comparisonActions,
  ...reportActions,
  ...dataActions,
};

type QueuedAction<Action> = Action extends (
  context: ActionContext,
  ...args: infer Args
) => infer Value
  ? (...args: Args) => Promise<Awaited<Value>>
  : never;

/** The functions of `actions/`, without their `context` parameter and run in the serial queue. */
export type Actions = { [Name in keyof typeof ACTIONS]: QueuedAction<(typeof ACTIONS)[Name]> };

export interface AppStore {
  state: StoreApi<AppState>;
  actions: Actions;
  /** Never rejects: the outcome is in `status`. */
  load(): Promise<void>;
}

function createActionContext(
  services: StoreServices,
  state: StoreApi<AppState>,
  allowanceBytes: number,
): ActionContext {
  return {
    services,
    getState: state.getState,
    setState: state.setState,
    getTimestamp: () => services.getCurrentTime().toISOString(),
    async commit(changes, comparisons = state.getState().comparisons) {
      const { storageChanges, nextState } = prepareWrite(state.getState(), changes, allowanceBytes);
      if (storageChanges.length === 0) return;
      try {
        await services.storage.write(storageChanges);
      } catch (cause) {
        const detail = 'Nothing was changed. Check that your phone has free space, then try again.';
        throw new UserError('Couldn’t save', detail, { cause });
      }
      state.setState({ ...nextState, comparisons });
    },
  };
}

export function createAppStore(
  services: StoreServices,
  allowanceBytes: number = STORAGE_ALLOWANCE_BYTES,
): AppStore {
  const state = createStore<AppState>(() => createEmptyState('loading'));
  const context = createActionContext(services, state, allowanceBytes);
  const enqueue = pLimit(1);

  function bindAction(name: string, action: (context: ActionContext, ...args: never[]) => unknown) {
    return (...args: never[]): Promise<unknown> =>
      enqueue(() => {
        const { status } = state.getState();
        if (status !== 'ready')
          throw new Error(`${name} requires status "ready", received "${status}"`);
        return action(context, ...args);
      });
  }

  function load(): Promise<void> {
    return enqueue(async () => {
      state.setState({ status: 'loading' });
      state.setState(await loadState(services.storage).catch(() => createEmptyState('failed')));
    });
  }

  const actions = Object.fromEntries(
    Object.entries(ACTIONS).map(([name, action]) => [name, bindAction(name, action)]),
  ) as Actions;
  return { state, actions, load };
}
