import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { layOutBudgetBar } from '../../../src/services/model/budgetBar';
import { selectBatch } from '../../../src/services/solver/selectBatch';
import { createJob } from '../../support/builders';

function layOutBestBatch(candidates, budgetMinutes, scaleMinutes) {
  return layOutBudgetBar(
    candidates,
    { ...selectBatch(candidates, budgetMinutes), budgetMinutes },
    300,
    scaleMinutes,
  );
}

test('draws one block per copy, then the unused time', () => {
  expect(layOutBestBatch(SAMPLE_PLAN.candidates, 90)).toMatchObject([
    { minutes: 40 },
    { minutes: 40 },
    { minutes: 10, color: null },
  ]);
});

test('merges copies that would be thinner than 6 points', () => {
  expect(layOutBestBatch([createJob({ minutes: 1, maxCount: 99 })], 99)).toMatchObject([
    { minutes: 99, width: 300 },
  ]);
});

test('shortens or drops a label that does not fit', () => {
  const candidates = [85, 10, 5].map((minutes) => createJob({ minutes }));

  expect(layOutBestBatch(candidates, 100).map(({ label }) => label)).toEqual(['85 min', '10', '']);
});

test('gives a job the same width in two budgets drawn to one scale', () => {
  const [blockAt90] = layOutBestBatch(SAMPLE_PLAN.candidates, 90, 120);
  const [blockAt120] = layOutBestBatch(SAMPLE_PLAN.candidates, 120, 120);

  expect(blockAt90.width).toBe(blockAt120.width);
});
