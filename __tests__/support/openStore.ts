import { toStorageEntries } from '../../dev/seed/recordFactory';
import { createAppStore } from '../../src/services/store/createAppStore';
import { createFakeServices } from '../fakes/fakeServices';

/** Loads a new store from `services`, as a start of the app does. */
export async function loadStore(services, allowanceBytes) {
  const store = createAppStore(services, allowanceBytes);
  await store.load();
  return {
    actions: store.actions,
    load: store.load,
    getState: store.state.getState,
    services,
    storage: services.storage,
  };
}

export function openStore(records = {}, allowanceBytes) {
  return loadStore(createFakeServices(toStorageEntries(records)), allowanceBytes);
}

export function selectRecords({ plans, catalogJobs, reports }) {
  return { plans, catalogJobs, reports };
}
