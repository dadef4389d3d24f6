/** Runs random sequences of every action, with write failures and restarts between them. */
import * as fc from 'fast-check';

import { buildDemoRecords } from '../../../dev/seed/demoRecords';
import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { UserError } from '../../../src/services/model/UserError';
import {
  buildCatalogJob,
  buildComputedPlan,
  buildReport,
  createJob,
  createJobs,
  buildList,
} from '../../support/builders';
import { loadStore, openStore, selectRecords } from '../../support/openStore';

const BACKUP = buildDemoRecords();
const smallPlan = buildComputedPlan({ candidates: createJobs(1) });

/** Two short of every cap. */
const NEARLY_FULL_RECORDS = {
  plans: [
    buildComputedPlan({ candidates: createJobs(62) }),
    ...buildList(97, () => buildComputedPlan({ candidates: [] })),
  ],
  catalogJobs: createJobs(298).map(buildCatalogJob),
  reports: buildList(148, () => buildReport(smallPlan)),
};

/** The arguments of each action, from the current targets and a random number below 1,441. */
const ARGUMENT_BUILDERS = {
  createPlan: () => [SAMPLE_PLAN],
  duplicatePlan: ({ planId }) => [planId],
  createRemainderPlan: ({ planId }) => [planId],
  deletePlan: ({ planId }) => [planId],
  renamePlan: ({ planId }, number) => [planId, `週 ${number}`],
  setBudget: ({ planId }, number) => [planId, number],
  adjustBudget: ({ planId }, number) => [planId, number - 720],
  computePlan: ({ planId }) => [planId],
  addCandidates: ({ planId }, number) => [planId, createJobs(1 + (number % 3))],
  addCandidatesFromCatalog: ({ planId, jobId }) => [planId, [jobId, jobId]],
  updateCandidate: ({ planId, candidateId }, number) => [
    planId,
    candidateId,
    { minutes: 1 + (number % 200), maxCount: 3, minCount: number % 3 },
  ],
  moveCandidate: ({ planId, candidateId }, number) => [planId, candidateId, number % 70],
  deleteCandidate: ({ planId, candidateId }) => [planId, candidateId],
  restoreCandidate: ({ planId }, number) => [
    planId,
    { candidate: smallPlan.candidates[0], index: number % 70 },
  ],
  addCatalogJobs: (_targets, number) => [createJobs(1 + (number % 3))],
  updateCatalogJob: ({ jobId }, number) => [jobId, createJob({ name: `🎉 ${number}` })],
  deleteCatalogJob: ({ jobId }) => [jobId],
  restoreCatalogJob: () => [BACKUP.catalogJobs[0]],
  startComparison: ({ planId }) => [planId],
  setComparisonBudget: ({ planId }, number) => [planId, number % 2 ? 'budgetA' : 'budgetB', number],
  applyComparisonBudget: ({ planId }) => [planId],
  saveReport: ({ planId }, number) => [planId, number % 2 ? 'batch' : 'comparison', 'Title'],
  deleteReport: ({ reportId }) => [reportId],
  restoreBackup: () => [BACKUP],
  deleteAllData: () => [],
};

function pickTargets({ plans, catalogJobs, reports }, number) {
  const pickId = (list = []) => list[number % list.length]?.id ?? 'missing';
  // The newest and the largest plan take every step, so that steps build on each other.
  const largestPlan = plans.reduce(
    (largest, plan) => (plan.candidates.length > largest.candidates.length ? plan : largest),
    plans[0],
  );
  const plan = number % 5 === 0 ? plans[0] : largestPlan;
  return {
    planId: plan?.id ?? 'missing',
    candidateId: pickId(plan?.candidates),
    jobId: pickId(catalogJobs),
    reportId: pickId(reports),
  };
}

function serializeData(state) {
  return JSON.stringify([selectRecords(state), state.usedBytes, state.unreadableKeys]);
}

/** The model is the set of reports that must exist, as JSON by id. */
function updateModel(expectedReports, name, args, reports) {
  if (name === 'deleteAllData') expectedReports.clear();
  if (name === 'deleteReport') expectedReports.delete(args[0]);
  if (name !== 'saveReport' && name !== 'restoreBackup') return;
  for (const report of reports)
    if (!expectedReports.has(report.id)) expectedReports.set(report.id, JSON.stringify(report));
}

function expectWithinCaps({ plans, catalogJobs, reports }) {
  expect(plans.length).toBeLessThanOrEqual(100);
  expect(catalogJobs.length).toBeLessThanOrEqual(300);
  expect(reports.length).toBeLessThanOrEqual(150);
  expect(Math.max(...plans.map(({ candidates }) => candidates.length))).toBeLessThanOrEqual(64);
}

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ARGUMENT_BUILDERS)),
  number: fc.nat(1440),
  fault: fc.constantFrom('none', 'none', 'none', 'none', 'none', 'writeFailure', 'restart'),
});

async function runSteps(initialRecords, steps, succeededNames) {
  let store = await openStore(initialRecords);
  const expectedReports = new Map(
    initialRecords.reports.map((report) => [report.id, JSON.stringify(report)]),
  );

  for (const { name, number, fault } of steps) {
    const dataBefore = serializeData(store.getState());
    const args = ARGUMENT_BUILDERS[name](pickTargets(store.getState(), number), number);
    store.storage.shouldFailWrites = fault === 'writeFailure';
    const [outcome] = await Promise.allSettled([store.actions[name](...args)]);
    const state = store.getState();

    if (outcome.status === 'rejected') {
      expect(outcome.reason).toBeInstanceOf(UserError);
      expect(serializeData(state)).toBe(dataBefore);
    } else {
      succeededNames.add(name);
      updateModel(expectedReports, name, args, state.reports);
    }

    const restartedStore = await loadStore(store.services);
    expect(serializeData(restartedStore.getState())).toBe(serializeData(state));
    expectWithinCaps(state);
    expect(state.reports.map((report) => JSON.stringify(report))).toEqual(
      state.reports.map(({ id }) => expectedReports.get(id)),
    );
    expect(state.reports).toHaveLength(expectedReports.size);
    if (fault === 'restart') store = restartedStore;
  }
}

/** Resolves to the names of the actions that succeeded at least once. */
async function checkRandomSequences(records, numRuns) {
  const succeededNames = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), (steps) =>
      runSteps(records, steps, succeededNames),
    ),
    { numRuns },
  );
  return succeededNames;
}

test('after every action, memory equals storage, caps hold and no report has changed', async () => {
  const { actions } = await openStore();

  expect(await checkRandomSequences(BACKUP, 60)).toEqual(new Set(Object.keys(actions)));
});

test('the same holds on a store that is two short of every cap', async () => {
  expect(await checkRandomSequences(NEARLY_FULL_RECORDS, 8)).toContain('createPlan');
});
