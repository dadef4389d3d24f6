import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import {
  buildBudgetCurve,
  describeNextImprovement,
  getCurveEndMinutes,
} from '../../../src/services/model/budgetCurve';
import { buildSelectionTable } from '../../../src/services/solver/selectionTable';
import { createJob, createSampleWithMustDo } from '../../support/builders';

const sampleTable = buildSelectionTable(SAMPLE_PLAN.candidates, 1440);

test.each([
  [90, 240],
  [300, 330],
  [1430, 1440],
])('the sample’s curve at %i minutes ends at %i', (budgetMinutes, endMinutes) => {
  expect(getCurveEndMinutes(sampleTable, budgetMinutes)).toBe(endMinutes);
});

test('the curve steps where the points rise', () => {
  expect(buildBudgetCurve(sampleTable, 60).steps).toEqual([
    { budgetMinutes: 0, points: 0 },
    { budgetMinutes: 20, points: 4 },
    { budgetMinutes: 40, points: 8 },
    { budgetMinutes: 60, points: 12 },
  ]);
});

test('the curve starts where the must-dos fit', () => {
  const table = buildSelectionTable(createSampleWithMustDo('Caption', 2), 1440);

  expect(buildBudgetCurve(table, 240).steps[0]).toEqual({ budgetMinutes: 80, points: 12 });
});

test('says that everything fits once it does', () => {
  expect(describeNextImprovement(sampleTable, 220).text).toBe('Everything already fits');
});

test('does not claim that everything fits when the rest needs more than a day', () => {
  const table = buildSelectionTable([createJob({ minutes: 1000, maxCount: 2 })], 1440);

  expect(describeNextImprovement(table, 1000).text).toBe('No budget up to 24 hours adds points');
});
