import * as fc from 'fast-check';

import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { findNextImprovement } from '../../../src/services/solver/findNextImprovement';
import {
  buildSelectionTable,
  readBestPoints,
  readSelection,
} from '../../../src/services/solver/selectionTable';
import { mustDoPlans, rankBatches } from '../../support/bruteForce';

function checkAgainstBruteForce(assertPlan) {
  fc.assert(
    fc.property(mustDoPlans, ({ candidates, budgetMinutes }) => {
      assertPlan(
        buildSelectionTable(candidates, 1440),
        rankBatches(candidates, budgetMinutes)[0],
        budgetMinutes,
      );
    }),
    { numRuns: 300 },
  );
}

test('a table for 1,440 minutes gives the best batch of a smaller budget', () => {
  checkAgainstBruteForce((table, bestBatch, budgetMinutes) => {
    expect(readSelection(table, budgetMinutes)).toEqual(bestBatch);
  });
});

test('readBestPoints gives the points of the best batch', () => {
  checkAgainstBruteForce((table, bestBatch, budgetMinutes) => {
    expect(readBestPoints(table, budgetMinutes)).toBe(bestBatch.totalPoints);
  });
});

test('readSelection rejects a budget beyond the table', () => {
  expect(() => readSelection(buildSelectionTable(SAMPLE_PLAN.candidates, 60), 61)).toThrow(
    RangeError,
  );
});

test('the next improvement is the shortest batch with more points', () => {
  checkAgainstBruteForce((table, bestBatch, budgetMinutes) => {
    const [nextBatch] = rankBatches(table.candidates, 1440)
      .filter(({ totalPoints }) => totalPoints > bestBatch.totalPoints)
      .sort((first, second) => first.usedMinutes - second.usedMinutes);

    expect(findNextImprovement(table, budgetMinutes)).toEqual(
      nextBatch
        ? {
            budgetMinutes: nextBatch.usedMinutes,
            extraMinutes: nextBatch.usedMinutes - budgetMinutes,
            extraPoints: nextBatch.totalPoints - bestBatch.totalPoints,
          }
        : null,
    );
  });
});

test('on the sample at 90 minutes, 10 more minutes adds 4 points', () => {
  expect(findNextImprovement(buildSelectionTable(SAMPLE_PLAN.candidates, 1440), 90)).toEqual({
    budgetMinutes: 100,
    extraMinutes: 10,
    extraPoints: 4,
  });
});
