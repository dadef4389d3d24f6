import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconButton } from '../../components/kit/IconButton';
import { SectionHeader } from '../../components/kit/SectionHeader';
import { BudgetCard } from '../../components/plans/BudgetCard';
import { ResultPanel, StatusLink } from '../../components/plans/ResultPanel';
import { Screen } from '../../components/shell/Screen';
import { CAPS } from '../../config/limits';
import { SPACING } from '../../config/theme';
import { useAppState } from '../../hooks/useApp';
import { useBudgetDraft } from '../../hooks/useBudgetDraft';
import { useCapCheck } from '../../hooks/useCapCheck';
import { useCompute } from '../../hooks/useCompute';
import { useOpenComparison } from '../../hooks/useOpenComparison';
import { usePlanMenu } from '../../hooks/usePlanMenu';
import { useTask } from '../../hooks/useTask';
import { isComparisonStale } from '../../services/model/comparison';
import type { Plan } from '../../services/model/records';
import { formatBudgets } from '../../services/model/report';
import type { ScreenProps } from '../navigation/routes';
import { PlanBoundary } from '../shared/RecordBoundary';
import { CandidateList } from './CandidateList';

/** A longer list has its add buttons above it, so that adding needs no scrolling. */
const MAX_SHORT_LIST_LENGTH = 5;

function ComparisonLink({ plan }: { plan: Plan }): ReactElement | null {
  const navigation = useNavigation();
  const comparison = useAppState(({ comparisons }) => comparisons[plan.id]);
  if (!comparison) return null;
  return (
    <Card style={styles.linkCard}>
      <StatusLink
        title="Comparison"
        detail={formatBudgets(comparison.budgetA, comparison.budgetB)}
        status={isComparisonStale(comparison, plan) ? 'stale' : 'fresh'}
        onPress={() => navigation.navigate('Compare', { planId: plan.id })}
      />
    </Card>
  );
}

const ADD_BUTTONS = [
  { screenName: 'NewCandidate', icon: 'add', label: 'New candidate', shortLabel: 'New' },
  {
    screenName: 'CatalogPicker',
    icon: 'catalog',
    label: 'Add from Catalog',
    shortLabel: 'Catalog',
  },
  { screenName: 'PasteCandidates', icon: 'paste', label: 'Paste a list', shortLabel: 'Paste' },
] as const;

function AddCandidateButtons({
  plan,
  isAbbreviated = false,
}: {
  plan: Plan;
  isAbbreviated?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { checkCandidateCap } = useCapCheck();

  function openScreen(name: (typeof ADD_BUTTONS)[number]['screenName']): void {
    if (checkCandidateCap(plan.candidates.length)) navigation.navigate(name, { planId: plan.id });
  }

  return (
    <ButtonRow>
      {ADD_BUTTONS.map(({ screenName, shortLabel, ...buttonProps }) => (
        <Button
          key={screenName}
          {...buttonProps}
          shortLabel={isAbbreviated ? shortLabel : undefined}
          variant={screenName === 'PasteCandidates' && !isAbbreviated ? 'plain' : 'secondary'}
          shape="small"
          onPress={() => openScreen(screenName)}
        />
      ))}
    </ButtonRow>
  );
}

function PlanDetail({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const runTask = useTask();
  const budget = useBudgetDraft(plan);
  const computePlan = useCompute(plan.id);
  const openComparison = useOpenComparison(plan.id);
  const openPlanMenu = usePlanMenu(runTask);
  const candidateCount = plan.candidates.length;
  const isLongList = candidateCount > MAX_SHORT_LIST_LENGTH;

  /** Stores a budget that is still being typed, so that `task` sees it. */
  function runAfterCommit(task: (savedPlan: Plan) => unknown): void {
    runTask(async () => {
      const savedPlan = await budget.commit();
      Keyboard.dismiss();
      await task(savedPlan);
    });
  }

  return (
    <Screen
      title={plan.name}
      onBack={navigation.goBack}
      headerAction={
        <IconButton icon="menu" label="Plan actions" onPress={() => runAfterCommit(openPlanMenu)} />
      }
      isFooterRaised
      footer={
        <ResultPanel
          plan={plan}
          isDisabled={budget.isInvalid}
          onOpenResult={() =>
            runAfterCommit(() => navigation.navigate('Result', { planId: plan.id }))
          }
          onCompare={() => runAfterCommit(() => openComparison())}
          onCompute={() => runAfterCommit(computePlan)}
        />
      }
    >
      <CandidateList
        plan={plan}
        header={
          <>
            <BudgetCard
              text={budget.text}
              onChangeText={budget.changeText}
              onFinishEditing={budget.finishEditing}
              onSelect={budget.selectBudget}
              onStep={budget.stepBudget}
            />
            <ComparisonLink plan={plan} />
            {isLongList && <AddCandidateButtons plan={plan} isAbbreviated />}
            <SectionHeader
              title={`Candidates · ${candidateCount} of ${CAPS.candidates}`}
              hint={candidateCount > 1 ? 'Order only breaks ties' : undefined}
            />
          </>
        }
        footer={isLongList ? undefined : <AddCandidateButtons plan={plan} />}
      />
    </Screen>
  );
}

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  return (
    <PlanBoundary planId={route.params.planId}>
      {(plan) => <PlanDetail key={plan.id} plan={plan} />}
    </PlanBoundary>
  );
}

const styles = StyleSheet.create({ linkCard: { paddingVertical: SPACING.xs } });
