import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import {
  buildCatalogJob,
  buildComputedPlan,
  buildPlan,
  buildReport,
  createJob,
  createJobs,
  LIMIT_MESSAGE,
  buildList,
} from '../../support/builders';
import { openStore } from '../../support/openStore';

const plan = buildComputedPlan({ candidates: createJobs(62) });

test.each([
  {
    kind: 'plans',
    cap: 100,
    records: { plans: buildList(98, buildPlan) },
    create: (actions) => actions.createPlan(SAMPLE_PLAN),
    countStored: (storage) => storage.readRecords('plan:').length,
  },
  {
    kind: 'candidates',
    cap: 64,
    records: { plans: [plan] },
    create: (actions) => actions.addCandidates(plan.id, [createJob()]),
    countStored: (storage) => storage.readRecords('plan:')[0].candidates.length,
  },
  {
    kind: 'Catalog jobs',
    cap: 300,
    records: { catalogJobs: createJobs(298).map(buildCatalogJob) },
    create: (actions) => actions.addCatalogJobs([createJob()]),
    countStored: (storage) => storage.readRecords('job:').length,
  },
  {
    kind: 'reports',
    cap: 150,
    records: { plans: [plan], reports: buildList(148, () => buildReport(plan)) },
    create: (actions) => actions.saveReport(plan.id, 'batch', 'Title'),
    countStored: (storage) => storage.readRecords('report:').length,
  },
])('concurrent creates stop at $cap $kind', async ({ cap, records, create, countStored }) => {
  const { actions, storage } = await openStore(records);

  const outcomes = await Promise.allSettled(buildList(4, () => create(actions)));

  expect(outcomes.map(({ reason }) => reason?.message)).toEqual([
    undefined,
    undefined,
    LIMIT_MESSAGE,
    LIMIT_MESSAGE,
  ]);
  expect(countStored(storage)).toBe(cap);
});

test('a list that would pass the cap adds nothing', async () => {
  const { actions, storage } = await openStore({ plans: [plan] });

  await expect(actions.addCandidates(plan.id, createJobs(3))).rejects.toMatchObject({
    detail: expect.stringContaining('room for 2 more'),
  });
  expect(storage.writtenKeys).toEqual([]);
});

test('Undo is refused when the freed slot has been taken', async () => {
  const fullPlan = buildPlan({ candidates: createJobs(64) });
  const { actions } = await openStore({ plans: [fullPlan] });
  const deleted = await actions.deleteCandidate(fullPlan.id, fullPlan.candidates[0].id);
  await actions.addCandidates(fullPlan.id, [createJob()]);

  await expect(actions.restoreCandidate(fullPlan.id, deleted)).rejects.toThrow(LIMIT_MESSAGE);
});

describe('the storage allowance', () => {
  const planBytes = Buffer.byteLength(JSON.stringify(plan));

  test('refuses before writing', async () => {
    const { actions, storage } = await openStore({ plans: [plan] }, planBytes + 10);

    await expect(actions.addCatalogJobs([createJob()])).rejects.toThrow('Storage allowance full');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('counts UTF-8 bytes', async () => {
    const { actions } = await openStore({ plans: [plan] }, planBytes + 10);

    await expect(actions.renamePlan(plan.id, '週'.repeat(plan.name.length))).rejects.toThrow(
      'Storage allowance full',
    );
  });

  test('lets a store that is over it shrink', async () => {
    const { actions, getState } = await openStore({ plans: [plan] }, 10);

    await actions.deleteCandidate(plan.id, plan.candidates[0].id);

    expect(getState().usedBytes).toBeLessThan(planBytes);
  });
});
