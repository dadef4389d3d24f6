import {
  adjustBudget,
  buildDuplicateDraft,
  buildRemainderDraft,
  createCandidate,
  getResultStatus,
  insertCandidates,
  moveCandidate,
  removeCandidate,
  renamePlan,
  setBudget,
  updateCandidate,
} from '../../../src/services/model/plan';
import {
  buildComputedPlan,
  buildPlan,
  createJob,
  createSampleWithMustDo,
} from '../../support/builders';

const plan = buildComputedPlan();
const [clip, caption] = plan.candidates;

test.each([
  ['a budget change', () => setBudget(plan, 90)],
  ['an added candidate', () => insertCandidates(plan, [createCandidate(createJob(), 'new')])],
  ['an edited candidate', () => updateCandidate(plan, clip.id, { points: 9 })],
  ['an edited note', () => updateCandidate(plan, clip.id, { note: 'Soon' })],
  ['a must-do', () => updateCandidate(plan, clip.id, { minCount: 1 })],
  ['a deleted candidate', () => removeCandidate(plan, clip.id)],
  ['a reorder', () => moveCandidate(plan, caption.id, 0)],
])('%s makes the result stale', (_description, edit) => {
  expect(getResultStatus(edit())).toBe('stale');
});

test.each([
  ['the same budget', () => setBudget(plan, 120)],
  ['identical values', () => updateCandidate(plan, clip.id, { points: 8 })],
  ['a drop at the same index', () => moveCandidate(plan, caption.id, 1)],
  ['a rename', () => renamePlan(plan, 'Other')],
])('%s keeps the result fresh', (_description, edit) => {
  expect(getResultStatus(edit())).toBe('fresh');
});

test.each([
  [2, -5, 0],
  [1438, 5, 1440],
])('a step from %i by %i stops at %i', (budgetMinutes, delta, expected) => {
  expect(adjustBudget(buildPlan({ budgetMinutes }), delta).budgetMinutes).toBe(expected);
});

test('a duplicate of an 80-character name is cut by code points', () => {
  expect(buildDuplicateDraft(buildPlan({ name: '🎉'.repeat(80) })).name).toBe(
    `${'🎉'.repeat(74)}… copy`,
  );
});

test('the remainder has the unselected counts and no finished jobs', () => {
  expect(buildRemainderDraft(plan).candidates).toMatchObject([
    { name: 'Caption', maxCount: 2 },
    { name: 'Thumbnail', maxCount: 1 },
  ]);
});

test('the remainder has no must-dos', () => {
  const mustDoPlan = buildComputedPlan({ candidates: createSampleWithMustDo('Caption', 1) });

  expect(buildRemainderDraft(mustDoPlan).candidates.map(({ minCount }) => minCount)).toEqual([
    0, 0,
  ]);
});

test('a stale result has no remainder', () => {
  expect(() => buildRemainderDraft(setBudget(plan, 90))).toThrow('The plan has changed');
});
