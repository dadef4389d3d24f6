import type { ReactElement } from 'react';

import { CAPS } from '../../config/limits';
import { useActions, useAppState, useRecord } from '../../hooks/useApp';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { ScreenProps } from '../navigation/routes';
import { JobEditor } from '../shared/JobEditor';
import { RecordBoundary } from '../shared/RecordBoundary';

export function NewCatalogJobScreen(): ReactElement {
  const actions = useActions();
  const canAddAnother = useAppState(({ catalogJobs }) => catalogJobs.length + 1 < CAPS.catalogJobs);
  return (
    <JobEditor
      kind="job"
      canAddAnother={canAddAnother}
      onSave={(job) => actions.addCatalogJobs([job])}
    />
  );
}

export function EditCatalogJobScreen({ route }: ScreenProps<'EditCatalogJob'>): ReactElement {
  const actions = useActions();
  const { deleteCatalogJob } = useUndoableDelete();
  return (
    <RecordBoundary record={useRecord('catalogJobs', route.params.jobId)}>
      {(job) => (
        <JobEditor
          key={job.id}
          kind="job"
          job={job}
          onSave={(fields) => actions.updateCatalogJob(job.id, fields)}
          onDelete={() => deleteCatalogJob(job.id)}
        />
      )}
    </RecordBoundary>
  );
}
