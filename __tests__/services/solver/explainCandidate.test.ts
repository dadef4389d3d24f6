import * as fc from 'fast-check';

import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { explainCandidate } from '../../../src/services/solver/explainCandidate';
import { selectBatch } from '../../../src/services/solver/selectBatch';
import { mustDoPlans, rankBatches } from '../../support/bruteForce';

function explainByBruteForce(candidates, budgetMinutes, index) {
  const batches = rankBatches(candidates, budgetMinutes);
  const [best] = batches;
  const alternative = batches.find(({ counts }) => counts[index] > best.counts[index]);
  if (candidates[index].maxCount === 0) return { reason: 'maxIsZero' };
  if (candidates[index].maxCount === best.counts[index]) return { reason: 'atMax' };
  if (!alternative) {
    const longerBatches = rankBatches(candidates, Infinity).filter(
      ({ counts }) => counts[index] > best.counts[index],
    );
    return {
      reason: 'exceedsBudget',
      requiredMinutes: Math.min(...longerBatches.map(({ usedMinutes }) => usedMinutes)),
    };
  }
  if (alternative.totalPoints < best.totalPoints) {
    return {
      reason: 'costsPoints',
      alternative,
      lostPoints: best.totalPoints - alternative.totalPoints,
    };
  }
  if (alternative.usedMinutes > best.usedMinutes) {
    return {
      reason: 'takesLonger',
      alternative,
      extraMinutes: alternative.usedMinutes - best.usedMinutes,
    };
  }
  return {
    reason: 'lostTie',
    alternative,
    preferredIndex: best.counts.findIndex((count, other) => count > alternative.counts[other]),
  };
}

test('on the sample at 90 minutes, a Caption costs 2 points and replaces a clip', () => {
  const { candidates } = SAMPLE_PLAN;

  expect(explainCandidate(candidates, 90, selectBatch(candidates, 90), 1)).toEqual({
    reason: 'costsPoints',
    lostPoints: 2,
    alternative: { counts: [1, 1, 0], totalPoints: 14, usedMinutes: 80 },
  });
});

test('equals brute force for each of the six reasons', () => {
  const seenReasons = new Set();

  fc.assert(
    fc.property(mustDoPlans, ({ candidates, budgetMinutes }) => {
      const selection = selectBatch(candidates, budgetMinutes);
      for (const index of candidates.keys()) {
        const explanation = explainCandidate(candidates, budgetMinutes, selection, index);
        expect(explanation).toEqual(explainByBruteForce(candidates, budgetMinutes, index));
        seenReasons.add(explanation.reason);
      }
    }),
    { numRuns: 500 },
  );

  expect(seenReasons.size).toBe(6);
});
