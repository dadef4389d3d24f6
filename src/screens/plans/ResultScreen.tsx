import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Banner } from '../../components/kit/Banner';
import { Button, ButtonRow } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { ResultList } from '../../components/results/ResultList';
import { ResultSummary } from '../../components/results/ResultSummary';
import { WhatIfCard } from '../../components/results/WhatIfCard';
import { Screen } from '../../components/shell/Screen';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useCompute } from '../../hooks/useCompute';
import { useOpenComparison } from '../../hooks/useOpenComparison';
import { usePlanRemainder } from '../../hooks/usePlanRemainder';
import { useSharing } from '../../hooks/useSharing';
import { useStartSaveReport } from '../../hooks/useStartSaveReport';
import { useTask } from '../../hooks/useTask';
import { buildResultText } from '../../services/formats/resultText';
import { getResultStatus, hasRemainder } from '../../services/model/plan';
import type { Plan, PlanResult } from '../../services/model/records';
import { describeTotals } from '../../services/model/resultRows';
import type { ScreenProps } from '../navigation/routes';
import { PlanBoundary, RecordBoundary } from '../shared/RecordBoundary';

function Result({ plan, result }: { plan: Plan; result: PlanResult }): ReactElement {
  const planId = plan.id;
  const navigation = useNavigation();
  const computePlan = useCompute(planId);
  const openComparison = useOpenComparison(planId);
  const planRemainder = usePlanRemainder();
  const startSaveReport = useStartSaveReport(plan);
  const { shareText } = useSharing();
  const runTask = useTask();
  const status = getResultStatus(plan);
  const isFresh = status === 'fresh';
  useAnnouncement(isFresh ? `Best batch: ${describeTotals(result)}` : null);

  const explainCandidate = useCallback(
    (candidateIndex: number) => navigation.navigate('Explanation', { planId, candidateIndex }),
    [navigation, planId],
  );

  function compareBudgets(budgetB?: number): void {
    runTask(() => openComparison(budgetB));
  }

  function shareResult(): void {
    runTask(() => shareText(buildResultText(plan.name, result)));
  }

  const saveButton = (
    <Button
      label="Save report"
      variant={isFresh ? 'primary' : 'secondary'}
      isDisabled={!isFresh}
      onPress={() => startSaveReport(result.budgetMinutes)}
    />
  );

  return (
    <Screen
      title="Result"
      onBack={navigation.goBack}
      headerAction={
        isFresh && <IconButton icon="share" label="Share as text" size={22} onPress={shareResult} />
      }
      footer={
        <ButtonRow>
          {isFresh && <Button label="Compare" variant="secondary" onPress={compareBudgets} />}
          {saveButton}
          {!isFresh && <Button label="Recompute" onPress={() => runTask(computePlan)} />}
        </ButtonRow>
      }
    >
      <ResultList
        candidates={result.candidates}
        batch={result}
        onExplain={isFresh ? explainCandidate : undefined}
        header={
          <>
            {!isFresh && (
              <Banner
                icon="stale"
                title="The plan has changed since this result"
                message="Recompute to save a report, see why, or try other budgets."
              />
            )}
            <ResultSummary candidates={result.candidates} result={result} status={status} />
          </>
        }
        footer={
          <>
            {isFresh && result.candidates.length > 0 && (
              <WhatIfCard result={result} onCompare={compareBudgets} />
            )}
            {hasRemainder(plan) && (
              <Button
                label="Plan what’s left"
                icon="remainder"
                variant="plain"
                onPress={() => runTask(() => planRemainder(planId))}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  return (
    <PlanBoundary planId={route.params.planId}>
      {(plan) => (
        <RecordBoundary record={plan.result}>
          {(result) => <Result plan={plan} result={result} />}
        </RecordBoundary>
      )}
    </PlanBoundary>
  );
}
