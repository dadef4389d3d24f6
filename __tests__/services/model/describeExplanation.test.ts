import { describeExplanation } from '../../../src/services/model/describeExplanation';
import { explainCandidate } from '../../../src/services/solver/explainCandidate';
import { buildComputedPlan, createJob } from '../../support/builders';

test.each([
  [{ maxCount: 0 }, 10, 'Its max count is 0'],
  [{}, 20, 'already at its max of 1'],
  [{ minutes: 25 }, 10, 'One takes 25 min. That is 15 minutes over your budget.'],
  [
    { minutes: 30, points: 50, maxCount: 2 },
    45,
    'Doing it 2 times takes 60 min. That is 15 minutes over',
  ],
  [{ points: 4 }, 10, 'would cost you 1 point. The best mix with it is worth 4.'],
  [{ minutes: 12 }, 12, 'the same points, but takes 2 more minutes'],
  [{}, 10, 'lost the tie because First is higher in your list'],
])('a second job with %j at %i minutes reads %j', (fields, budgetMinutes, expectedText) => {
  const { result } = buildComputedPlan({
    budgetMinutes,
    candidates: [createJob({ name: 'First' }), createJob(fields)],
  });

  const { before, emphasis, after } = describeExplanation(
    explainCandidate(result.candidates, budgetMinutes, result, 1),
    result,
    1,
  );

  expect(before + emphasis + after).toContain(expectedText);
});
