import type { ReactElement } from 'react';

import { useActions } from '../../hooks/useApp';
import type { ScreenProps } from '../navigation/routes';
import { PasteList } from '../shared/PasteList';
import { PlanBoundary } from '../shared/RecordBoundary';

export function PasteCandidatesScreen({ route }: ScreenProps<'PasteCandidates'>): ReactElement {
  const actions = useActions();
  return (
    <PlanBoundary planId={route.params.planId}>
      {(plan) => (
        <PasteList
          capKind="candidates"
          currentCount={plan.candidates.length}
          onAdd={(jobs) => actions.addCandidates(plan.id, jobs)}
        />
      )}
    </PlanBoundary>
  );
}
