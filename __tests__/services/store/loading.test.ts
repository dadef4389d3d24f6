import { toStorageEntries } from '../../../dev/seed/recordFactory';
import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPlan, buildList } from '../../support/builders';
import { loadStore } from '../../support/openStore';

const plan = buildPlan();
const CORRUPT_ENTRY = { key: 'plan:corrupt', value: '{"id":' };

function createServices(plans, ...extraEntries) {
  return createFakeServices([...toStorageEntries({ plans }), ...extraEntries]);
}

test.each([
  ['broken JSON', CORRUPT_ENTRY],
  ['a field out of range', toStorageEntries({ plans: [buildPlan({ budgetMinutes: -1 })] })[0]],
  ['an id that is not its key', { key: 'plan:other', value: JSON.stringify(plan) }],
  ['an unknown key', { key: 'note:1', value: '{}' }],
])('a record with %s is unreadable and the others open', async (_description, entry) => {
  const { getState } = await loadStore(createServices([plan], entry));

  expect(getState()).toMatchObject({ status: 'ready', plans: [plan], unreadableKeys: [entry.key] });
});

test('an unreadable record stays untouched in storage', async () => {
  const { actions, storage } = await loadStore(createServices([plan], CORRUPT_ENTRY));

  await actions.deletePlan(plan.id);

  expect([...storage.values]).toEqual([[CORRUPT_ENTRY.key, CORRUPT_ENTRY.value]]);
});

test('an unreadable record counts towards no cap', async () => {
  const { actions, getState } = await loadStore(
    createServices(buildList(99, buildPlan), CORRUPT_ENTRY),
  );

  await actions.createPlan(SAMPLE_PLAN);

  expect(getState().plans).toHaveLength(100);
});

describe('with a newer format version', () => {
  async function loadNewerStore() {
    const services = createServices([plan]);
    services.storage.formatVersion = 2;
    return loadStore(services);
  }

  test('no record is opened', async () => {
    expect((await loadNewerStore()).getState()).toMatchObject({ status: 'unsupported', plans: [] });
  });

  test('no action can write', async () => {
    const { actions, storage } = await loadNewerStore();

    await expect(actions.deleteAllData()).rejects.toThrow('requires status "ready"');
    expect(storage.values.size).toBe(1);
  });
});
