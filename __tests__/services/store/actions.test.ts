import {
  buildComputedPlan,
  buildPlan,
  buildReport,
  createSampleWithMustDo,
} from '../../support/builders';
import { openStore } from '../../support/openStore';

const plan = buildComputedPlan();

test('memory changes only after the write commits', async () => {
  const { actions, storage, getState } = await openStore({ plans: [plan] });
  const resumeWrites = storage.pauseWrites();

  const action = actions.setBudget(plan.id, 90);
  await new Promise((resolve) => setTimeout(resolve));
  const budgetDuringWrite = getState().plans[0].budgetMinutes;
  resumeWrites();
  await action;

  expect([budgetDuringWrite, getState().plans[0].budgetMinutes]).toEqual([120, 90]);
});

test('concurrent steps all apply', async () => {
  const { actions, getState } = await openStore({ plans: [plan] });

  await Promise.all([5, 5, 5].map((delta) => actions.adjustBudget(plan.id, delta)));

  expect(getState().plans[0].budgetMinutes).toBe(135);
});

test('an edit that changes nothing writes nothing', async () => {
  const { actions, storage } = await openStore({ plans: [plan] });

  await actions.setBudget(plan.id, 120);

  expect(storage.writtenKeys).toEqual([]);
});

test('an edit queued behind a deletion does not bring the plan back', async () => {
  const { actions, storage } = await openStore({ plans: [plan] });

  await Promise.allSettled([actions.deletePlan(plan.id), actions.setBudget(plan.id, 5)]);

  expect(storage.values.size).toBe(0);
});

test('a record that could not be read back is never written', async () => {
  const { actions, storage } = await openStore({ plans: [plan] });

  await expect(
    actions.updateCandidate(plan.id, plan.candidates[0].id, { minCount: 3 }),
  ).rejects.toThrow('max count');
  expect(storage.writtenKeys).toEqual([]);
});

test('a refused compute keeps the earlier result', async () => {
  const mustDoPlan = buildComputedPlan({ candidates: createSampleWithMustDo('Caption', 3) });
  const { actions, getState } = await openStore({ plans: [mustDoPlan] });
  await actions.setBudget(mustDoPlan.id, 100);

  await actions.computePlan(mustDoPlan.id);

  expect(getState().plans[0].result).toEqual(mustDoPlan.result);
});

test('a stale result cannot be saved as a report', async () => {
  const { actions } = await openStore({ plans: [plan] });
  await actions.setBudget(plan.id, 90);

  await expect(actions.saveReport(plan.id, 'batch', 'Title')).rejects.toThrow(
    'The plan has changed',
  );
});

test.each([
  [
    'edited',
    (actions) =>
      actions.updateCandidate(plan.id, plan.candidates[0].id, { name: 'Other', points: 1 }),
  ],
  ['deleted', (actions) => actions.deletePlan(plan.id)],
])('a report is unchanged after its plan is %s', async (_description, change) => {
  const { actions, storage, getState } = await openStore({ plans: [plan] });
  await actions.saveReport(plan.id, 'batch', 'Title');
  const savedReports = storage.readRecords('report:');

  await change(actions);

  expect([getState().reports, storage.readRecords('report:')]).toEqual([
    savedReports,
    savedReports,
  ]);
});

test.each([
  [120, 150],
  [1410, 1440],
  [1411, 1381],
])('a comparison at %i minutes starts B at %i', async (budgetMinutes, budgetB) => {
  const comparedPlan = buildPlan({ budgetMinutes });
  const { actions, getState } = await openStore({ plans: [comparedPlan] });

  await actions.startComparison(comparedPlan.id);

  expect(getState().comparisons[comparedPlan.id].budgetB).toBe(budgetB);
});

test('deleting a plan drops its comparison', async () => {
  const { actions, getState } = await openStore({ plans: [plan] });
  await actions.startComparison(plan.id);

  await actions.deletePlan(plan.id);

  expect(getState().comparisons).toEqual({});
});

test('deleting all data also empties the file cache', async () => {
  const { actions, services } = await openStore({ plans: [plan], reports: [buildReport(plan)] });
  await services.files.writeText('cache/exports/plan.json', '{}');

  await actions.deleteAllData();

  expect([services.storage.values.size, services.files.contents.size]).toEqual([0, 0]);
});
