import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { Button } from '../../components/kit/Button';
import { FactList } from '../../components/kit/FactList';
import { Text } from '../../components/kit/Text';
import { BudgetBar } from '../../components/results/BudgetBar';
import { Sheet } from '../../components/shell/Sheet';
import { useShowToast } from '../../hooks/ui/useToast';
import { useActions } from '../../hooks/useApp';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useTask } from '../../hooks/useTask';
import { describeExplanation } from '../../services/model/describeExplanation';
import { formatDelta } from '../../services/model/display';
import { getResultStatus } from '../../services/model/plan';
import type { Plan, PlanResult } from '../../services/model/records';
import { buildDeltaRows } from '../../services/model/resultRows';
import { explainCandidate } from '../../services/solver/explainCandidate';
import type { Selection } from '../../services/solver/types';
import type { ScreenProps } from '../navigation/routes';
import { PlanBoundary, RecordBoundary } from '../shared/RecordBoundary';

/** The best batch with one more copy, and what enters and leaves to make it. */
function Alternative({
  result,
  selection,
}: {
  result: PlanResult;
  selection: Selection;
}): ReactElement {
  const changes = buildDeltaRows(result.candidates, result, selection)
    .filter(({ countDelta }) => countDelta !== 0)
    .sort((first, second) => second.countDelta - first.countDelta)
    .map(({ name, countDelta }) => ({ label: name, value: formatDelta(countDelta) }));
  return (
    <>
      <BudgetBar
        candidates={result.candidates}
        batch={{ ...selection, budgetMinutes: result.budgetMinutes }}
        size="large"
      />
      <FactList facts={changes} isEmphasized />
    </>
  );
}

interface Props {
  plan: Plan;
  result: PlanResult;
  candidateIndex: number;
}

function Explanation({ plan, result, candidateIndex }: Props): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const runTask = useTask();

  const explanation = useMemo(
    () => explainCandidate(result.candidates, result.budgetMinutes, result, candidateIndex),
    [result, candidateIndex],
  );
  const { title, before, emphasis, after } = describeExplanation(
    explanation,
    result,
    candidateIndex,
  );
  const isLimitedByMax = explanation.reason === 'atMax' || explanation.reason === 'maxIsZero';
  const minCount = result.counts[candidateIndex] + 1;

  // The result is fresh, so its snapshot and the plan list the same candidates in the same order.
  function getCandidateId(): string {
    return plan.candidates[candidateIndex].id;
  }

  async function requireExtraCopy(): Promise<void> {
    await actions.updateCandidate(plan.id, getCandidateId(), { minCount });
    showToast({ message: `“${result.candidates[candidateIndex].name}” is now a must-do` });
  }

  function editCandidate(): void {
    const params = { planId: plan.id, candidateId: getCandidateId() };
    navigation.navigate(
      'Tabs',
      { screen: 'Plans', params: { screen: 'EditCandidate', params } },
      { pop: true },
    );
  }

  return (
    <Sheet
      title={title}
      onDismiss={closeScreen}
      footer={
        <>
          {isLimitedByMax ? (
            <Button label="Edit candidate" variant="secondary" onPress={editCandidate} />
          ) : (
            <Button
              label={minCount === 1 ? 'Make it a must-do' : `Make ${minCount} of it a must-do`}
              onPress={() => runTask(requireExtraCopy)}
            />
          )}
          <Button label="Close" variant="plain" onPress={closeScreen} />
        </>
      }
    >
      <Text>
        {before}
        <Text variant="bodyStrong">{emphasis}</Text>
        {after}
      </Text>
      {'alternative' in explanation && (
        <Alternative result={result} selection={explanation.alternative} />
      )}
    </Sheet>
  );
}

/** Explains a fresh result only, and closes when an edit makes the result stale. */
export function ExplanationSheet({ route }: ScreenProps<'Explanation'>): ReactElement {
  const { planId, candidateIndex } = route.params;
  return (
    <PlanBoundary planId={planId}>
      {(plan) => (
        <RecordBoundary record={getResultStatus(plan) === 'fresh' ? plan.result : null}>
          {(result) => <Explanation plan={plan} result={result} candidateIndex={candidateIndex} />}
        </RecordBoundary>
      )}
    </PlanBoundary>
  );
}
