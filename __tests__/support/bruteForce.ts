/** The selection rule by enumeration. It shares no code with the solver. */
import * as fc from 'fast-check';

function listAllCounts(candidates) {
  return candidates.reduce(
    (prefixes, { minCount = 0, maxCount }) =>
      prefixes.flatMap((prefix) =>
        Array.from({ length: maxCount - minCount + 1 }, (_count, offset) => [
          ...prefix,
          minCount + offset,
        ]),
      ),
    [[]],
  );
}

function compareBatches(first, second) {
  const index = first.counts.findIndex((count, countIndex) => count !== second.counts[countIndex]);
  return (
    second.totalPoints - first.totalPoints ||
    first.usedMinutes - second.usedMinutes ||
    second.counts[index] - first.counts[index]
  );
}

/** Returns every batch within `budgetMinutes`, best first. */
export function rankBatches(candidates, budgetMinutes) {
  const sumField = (counts, field) =>
    counts.reduce((sum, count, index) => sum + count * candidates[index][field], 0);
  return listAllCounts(candidates)
    .map((counts) => ({
      counts,
      totalPoints: sumField(counts, 'points'),
      usedMinutes: sumField(counts, 'minutes'),
    }))
    .filter(({ usedMinutes }) => usedMinutes <= budgetMinutes)
    .sort(compareBatches);
}

export function sumRequiredMinutes(candidates) {
  return candidates.reduce((sum, { minutes, minCount = 0 }) => sum + minutes * minCount, 0);
}

/** Few distinct values, so that many batches tie on points and on minutes. */
const tiedCandidate = fc.record({
  minutes: fc.constantFrom(1, 2, 3, 4, 6),
  points: fc.constantFrom(1, 2, 3, 4),
  maxCount: fc.integer({ min: 0, max: 4 }),
});

const mustDoCandidate = fc
  .tuple(tiedCandidate, fc.constantFrom(0, 0, 0, 1, 2))
  .map(([candidate, minCount]) => ({
    ...candidate,
    minCount: Math.min(minCount, candidate.maxCount),
  }));

function createPlanArbitrary(candidateArbitrary) {
  return fc
    .tuple(
      fc.array(candidateArbitrary, { minLength: 1, maxLength: 5 }),
      fc.integer({ min: 0, max: 24 }),
    )
    .map(([candidates, freeMinutes]) => ({
      candidates,
      budgetMinutes: sumRequiredMinutes(candidates) + freeMinutes,
    }));
}

export const tiedPlans = createPlanArbitrary(tiedCandidate);
export const mustDoPlans = createPlanArbitrary(mustDoCandidate);
