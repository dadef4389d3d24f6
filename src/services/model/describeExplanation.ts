import type { Explanation } from '../solver/explainCandidate';
import { formatCount, formatMinutes, formatNumber } from './display';
import type { PlanResult } from './records';

/** The body of the explanation is `before`, `emphasis` and `after`, in that order. */
export interface ExplanationText {
  title: string;
  before: string;
  emphasis: string;
  after: string;
}

export function describeExplanation(
  explanation: Explanation,
  result: PlanResult,
  candidateIndex: number,
): ExplanationText {
  const { name, minutes, maxCount } = result.candidates[candidateIndex];
  const chosenCount = result.counts[candidateIndex];
  const title = chosenCount === 0 ? `Why no ${name}?` : `Why no more ${name}?`;
  const extraCopy = chosenCount === 0 ? 'one' : 'one more';

  switch (explanation.reason) {
    case 'maxIsZero':
      return {
        title,
        before: 'Its ',
        emphasis: 'max count is 0',
        after: ', so it is never picked. Raise the max to give it a chance.',
      };
    case 'atMax':
      return {
        title,
        before: 'It is already at its ',
        emphasis: `max of ${maxCount}`,
        after: '. Raise the max if you could do more.',
      };
    case 'exceedsBudget': {
      const { requiredMinutes } = explanation;
      const hasOtherMustDos = requiredMinutes > (chosenCount + 1) * minutes;
      const subject = chosenCount === 0 ? 'One' : `Doing it ${chosenCount + 1} times`;
      return {
        title,
        before: `${subject}${hasOtherMustDos ? ', with your other must-dos,' : ''} takes ${formatMinutes(requiredMinutes)}. That is `,
        emphasis: `${formatCount(requiredMinutes - result.budgetMinutes, 'minute')} over`,
        after: ' your budget.',
      };
    }
    case 'costsPoints':
      return {
        title,
        before: `Fitting ${extraCopy} in would cost you `,
        emphasis: formatCount(explanation.lostPoints, 'point'),
        after: `. The best mix with it is worth ${formatNumber(explanation.alternative.totalPoints)}.`,
      };
    case 'takesLonger':
      return {
        title,
        before: `The best mix with ${extraCopy} gives the same points, but takes `,
        emphasis: formatCount(explanation.extraMinutes, 'more minute'),
        after: '.',
      };
    case 'lostTie':
      return {
        title,
        before: `A mix with ${extraCopy} gives the same points in the same time. It `,
        emphasis: 'lost the tie',
        after: ` because ${result.candidates[explanation.preferredIndex].name} is higher in your list.`,
      };
  }
}
