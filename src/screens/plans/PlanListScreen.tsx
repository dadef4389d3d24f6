import { useCallback, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PlanCard } from '../../components/cards/PlanCard';
import { RecordCardSeparator } from '../../components/cards/RecordCard';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { IconButton } from '../../components/kit/IconButton';
import { Spinner } from '../../components/kit/Spinner';
import { SampleIllustration } from '../../components/plans/SampleIllustration';
import { Screen } from '../../components/shell/Screen';
import { CARD_LIST_PROPS, ScrollContent } from '../../components/shell/ScrollContent';
import { SAMPLE_PLAN } from '../../config/samplePlan';
import { useActions, useAppState, useRecord } from '../../hooks/useApp';
import { useCapCheck } from '../../hooks/useCapCheck';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useShowDialog } from '../../hooks/useDialog';
import { useImportPlan } from '../../hooks/useImportPlan';
import { useOpenNewPlan } from '../../hooks/useOpenNewPlan';
import { useTask } from '../../hooks/useTask';
import type { Plan } from '../../services/model/records';
import type { ScreenProps } from '../navigation/routes';
import { UnreadableRecordsBanner } from '../shared/UnreadableRecordsBanner';

interface ItemProps {
  planId: string;
  onOpen: (plan: Plan) => void;
  onDelete: (plan: Plan) => void;
}

/** Each card subscribes to its own plan, so that an edit to one plan does not render the list. */
function PlanListItem({ planId, ...handlers }: ItemProps): ReactElement | null {
  const plan = useRecord('plans', planId);
  return plan ? <PlanCard plan={plan} {...handlers} /> : null;
}

export function PlanListScreen({ navigation }: ScreenProps<'PlanList'>): ReactElement {
  const planIds = useAppState(useShallow(({ plans }) => plans.map(({ id }) => id)));
  const actions = useActions();
  const showDialog = useShowDialog();
  const importPlan = useImportPlan();
  const openNewPlan = useOpenNewPlan();
  const { checkRecordCap } = useCapCheck();
  const { confirmDeletePlan } = useConfirmedDelete();
  const [isPending, setIsPending] = useState(false);
  const runTask = useTask(setIsPending);

  const openPlan = useCallback(
    ({ id }: Plan) => navigation.navigate('PlanDetail', { planId: id }),
    [navigation],
  );

  function startNewPlan(): void {
    if (checkRecordCap('plans')) navigation.navigate('NewPlan');
  }

  function startImport(): void {
    if (checkRecordCap('plans')) runTask(importPlan);
  }

  function loadSample(): void {
    runTask(() => actions.createPlan(SAMPLE_PLAN).then(openNewPlan));
  }

  function openMenu(): void {
    showDialog({
      title: 'Add a plan',
      items: [
        { label: 'Import plan JSON', icon: 'import', onPress: startImport },
        { label: 'Load sample', icon: 'sample', onPress: loadSample },
      ],
    });
  }

  const isEmpty = planIds.length === 0;
  const menuButton = !isEmpty && (
    <IconButton icon="menu" label="More ways to add a plan" onPress={openMenu} />
  );
  return (
    <Screen
      title="Plans"
      headerAction={isPending ? <Spinner label="Adding the plan" /> : menuButton}
      floatingButton={
        !isEmpty && <Button label="New plan" icon="add" shape="floating" onPress={startNewPlan} />
      }
    >
      {isEmpty ? (
        <ScrollContent>
          <UnreadableRecordsBanner />
          <EmptyState
            illustration={<SampleIllustration />}
            title="No plans yet"
            message="List your jobs and the time you have. Hourful picks the mix worth the most."
          >
            <Button label="New plan" icon="add" onPress={startNewPlan} />
            <Button label="Load sample" variant="secondary" onPress={loadSample} />
            <Button label="Import plan JSON" variant="plain" onPress={startImport} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlatList
          {...CARD_LIST_PROPS}
          data={planIds}
          keyExtractor={(planId) => planId}
          renderItem={({ item }) => (
            <PlanListItem planId={item} onOpen={openPlan} onDelete={confirmDeletePlan} />
          )}
          ItemSeparatorComponent={RecordCardSeparator}
        />
      )}
    </Screen>
  );
}
