import { useCallback, type ReactElement } from 'react';

import { CatalogJobList } from '../../components/jobs/CatalogJobList';
import { CatalogSearchBar } from '../../components/jobs/CatalogSearchBar';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { IconButton } from '../../components/kit/IconButton';
import { Screen } from '../../components/shell/Screen';
import { ScrollContent } from '../../components/shell/ScrollContent';
import { CAPS } from '../../config/limits';
import { useAppState } from '../../hooks/useApp';
import { useCapCheck } from '../../hooks/useCapCheck';
import { useJobSearch } from '../../hooks/useJobSearch';
import type { ScreenProps } from '../navigation/routes';

export function CatalogListScreen({ navigation }: ScreenProps<'CatalogList'>): ReactElement {
  const catalogJobs = useAppState((state) => state.catalogJobs);
  const { query, setQuery, matches } = useJobSearch(catalogJobs);
  const { checkRecordCap } = useCapCheck();
  const editJob = useCallback(
    (jobId: string) => navigation.navigate('EditCatalogJob', { jobId }),
    [navigation],
  );

  function openScreen(name: 'NewCatalogJob' | 'PasteCatalogJobs'): void {
    if (!checkRecordCap('catalogJobs')) return;
    // An old query could hide the jobs that are about to be added.
    setQuery('');
    navigation.navigate(name);
  }

  if (catalogJobs.length === 0) {
    return (
      <Screen title="Catalog">
        <ScrollContent>
          <EmptyState
            icon="catalog"
            title="No saved jobs"
            message="Keep the jobs that you repeat here, and copy them into any plan with a tap."
          >
            <Button label="New job" icon="add" onPress={() => openScreen('NewCatalogJob')} />
            <Button
              label="Paste a list"
              variant="secondary"
              onPress={() => openScreen('PasteCatalogJobs')}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title="Catalog"
      headerAction={
        <IconButton
          icon="paste"
          label="Paste a list"
          size={22}
          onPress={() => openScreen('PasteCatalogJobs')}
        />
      }
      floatingButton={
        <Button
          label="New job"
          icon="add"
          shape="floating"
          onPress={() => openScreen('NewCatalogJob')}
        />
      }
    >
      <CatalogSearchBar
        query={query}
        onChangeQuery={setQuery}
        title={`Saved jobs · ${catalogJobs.length} of ${CAPS.catalogJobs}`}
        hint={matches === catalogJobs ? undefined : `${matches.length} found`}
      />
      <CatalogJobList jobs={matches} onPressJob={editJob} />
    </Screen>
  );
}
