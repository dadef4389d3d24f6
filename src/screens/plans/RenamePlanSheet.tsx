import type { ReactElement } from 'react';

import { useActions } from '../../hooks/useApp';
import { nameFieldSchema } from '../../services/model/forms';
import type { ScreenProps } from '../navigation/routes';
import { PlanBoundary } from '../shared/RecordBoundary';
import { TextPromptSheet } from '../shared/TextPromptSheet';

export function RenamePlanSheet({ route }: ScreenProps<'RenamePlan'>): ReactElement {
  const actions = useActions();
  return (
    <PlanBoundary planId={route.params.planId}>
      {(plan) => (
        <TextPromptSheet
          title="Rename plan"
          fieldLabel="Name"
          initialText={plan.name}
          schema={nameFieldSchema}
          isFieldFocused
          onSave={(name) => actions.renamePlan(plan.id, name)}
        />
      )}
    </PlanBoundary>
  );
}
