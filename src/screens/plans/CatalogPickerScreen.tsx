import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { CatalogJobList } from '../../components/jobs/CatalogJobList';
import { CatalogSearchBar } from '../../components/jobs/CatalogSearchBar';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { FooterNote } from '../../components/shell/FooterNote';
import { Screen } from '../../components/shell/Screen';
import { ScrollContent } from '../../components/shell/ScrollContent';
import { CAPS } from '../../config/limits';
import { useShowToast } from '../../hooks/ui/useToast';
import { useActions, useAppState } from '../../hooks/useApp';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useJobSearch } from '../../hooks/useJobSearch';
import { useTask } from '../../hooks/useTask';
import { formatCount } from '../../services/model/display';
import type { Plan } from '../../services/model/records';
import { findCapError } from '../../services/store/limits';
import type { ScreenProps } from '../navigation/routes';
import { PlanBoundary } from '../shared/RecordBoundary';

const TITLE = 'Add from Catalog';

function CatalogPicker({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const actions = useActions();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const reportError = useErrorReporter();
  const runTask = useTask();
  const catalogJobs = useAppState((state) => state.catalogJobs);
  const { query, setQuery, matches } = useJobSearch(catalogJobs);

  const [toggledIds, setToggledIds] = useState<string[]>([]);
  // A selected job can be deleted in the Catalog tab while this screen is open.
  const selectedIds = useMemo(
    () => toggledIds.filter((id) => catalogJobs.some((job) => job.id === id)),
    [toggledIds, catalogJobs],
  );
  const freeCount = CAPS.candidates - plan.candidates.length - selectedIds.length;

  function toggleJob(jobId: string): void {
    if (selectedIds.includes(jobId)) return setToggledIds(selectedIds.filter((id) => id !== jobId));
    setToggledIds([...selectedIds, jobId]);
    // A toast, because pinned at a large text size the message would leave no room for the list.
    const capError = findCapError('candidates', plan.candidates.length, selectedIds.length + 1);
    if (capError) reportError(capError);
  }

  async function addJobs(): Promise<void> {
    await actions.addCandidatesFromCatalog(plan.id, selectedIds);
    showToast({ message: `Added ${formatCount(selectedIds.length, 'job')}` });
    setToggledIds([]);
    closeScreen();
  }

  if (catalogJobs.length === 0) {
    return (
      <Screen title={TITLE} onBack={navigation.goBack}>
        <ScrollContent>
          <EmptyState
            icon="catalog"
            title="No saved jobs"
            message="Add the jobs that you repeat in the Catalog tab, or press “Save to Catalog” in any candidate."
          >
            <Button
              label="Go to Catalog"
              variant="secondary"
              onPress={() => navigation.navigate('Catalog')}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          {freeCount < 0 && <FooterNote text={`Deselect ${-freeCount} to continue.`} />}
          <Button
            label={
              selectedIds.length > 0
                ? `Add ${formatCount(selectedIds.length, 'job')}`
                : 'Select jobs to add'
            }
            isDisabled={selectedIds.length === 0 || freeCount < 0}
            onPress={() => runTask(addJobs)}
          />
        </>
      }
    >
      <CatalogSearchBar
        query={query}
        onChangeQuery={setQuery}
        title={`${selectedIds.length} selected`}
        hint={freeCount < 0 ? `${-freeCount} too many` : `Room for ${freeCount} more`}
      />
      <CatalogJobList jobs={matches} selectedIds={selectedIds} onPressJob={toggleJob} />
    </Screen>
  );
}

export function CatalogPickerScreen({ route }: ScreenProps<'CatalogPicker'>): ReactElement {
  return (
    <PlanBoundary planId={route.params.planId}>
      {(plan) => <CatalogPicker plan={plan} />}
    </PlanBoundary>
  );
}
