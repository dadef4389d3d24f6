import type { ReactElement } from 'react';

import { CAPS } from '../../config/limits';
import { useActions, useRecord } from '../../hooks/useApp';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import type { ScreenProps } from '../navigation/routes';
import { JobEditor } from '../shared/JobEditor';
import { PlanBoundary, RecordBoundary } from '../shared/RecordBoundary';

export function NewCandidateScreen({ route }: ScreenProps<'NewCandidate'>): ReactElement {
  const actions = useActions();
  return (
    <PlanBoundary planId={route.params.planId}>
      {(plan) => (
        <JobEditor
          kind="candidate"
          canAddAnother={plan.candidates.length + 1 < CAPS.candidates}
          onSave={(fields) => actions.addCandidates(plan.id, [fields])}
        />
      )}
    </PlanBoundary>
  );
}

export function EditCandidateScreen({ route }: ScreenProps<'EditCandidate'>): ReactElement {
  const { planId, candidateId } = route.params;
  const actions = useActions();
  const { deleteCandidate } = useUndoableDelete();
  const plan = useRecord('plans', planId);
  return (
    <RecordBoundary record={plan?.candidates.find(({ id }) => id === candidateId)}>
      {(candidate) => (
        <JobEditor
          key={candidate.id}
          kind="candidate"
          job={candidate}
          onSave={(fields) => actions.updateCandidate(planId, candidate.id, fields)}
          onDelete={() => deleteCandidate(planId, candidate.id)}
        />
      )}
    </RecordBoundary>
  );
}
