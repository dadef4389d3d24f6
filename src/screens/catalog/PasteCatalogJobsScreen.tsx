import type { ReactElement } from 'react';

import { useActions, useAppState } from '../../hooks/useApp';
import { PasteList } from '../shared/PasteList';

export function PasteCatalogJobsScreen(): ReactElement {
  const actions = useActions();
  const jobCount = useAppState(({ catalogJobs }) => catalogJobs.length);
  return <PasteList capKind="catalogJobs" currentCount={jobCount} onAdd={actions.addCatalogJobs} />;
}
