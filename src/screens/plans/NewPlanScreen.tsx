import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { DurationField } from '../../components/fields/DurationField';
import { getFieldProps, getNextKeyProps } from '../../components/fields/getFieldProps';
import { TextField } from '../../components/fields/TextField';
import { Button } from '../../components/kit/Button';
import { Screen } from '../../components/shell/Screen';
import { FormContent } from '../../components/shell/ScrollContent';
import { BUDGET_PRESETS, DEFAULT_BUDGET_MINUTES } from '../../config/defaults';
import { useActions } from '../../hooks/useApp';
import { useOpenNewPlan } from '../../hooks/useOpenNewPlan';
import { useTask } from '../../hooks/useTask';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { planFormSchema } from '../../services/model/forms';
import type { ScreenProps } from '../navigation/routes';

export function NewPlanScreen({ navigation }: ScreenProps<'NewPlan'>): ReactElement {
  const actions = useActions();
  const openNewPlan = useOpenNewPlan();
  const runTask = useTask();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: { name: '', budgetMinutes: String(DEFAULT_BUDGET_MINUTES) },
    mode: 'onChange',
  });
  const { isDirty, isValid } = useFormState({ control });
  const name = useController({ control, name: 'name' });
  const budget = useController({ control, name: 'budgetMinutes', rules: { deps: ['name'] } });
  useUnsavedChangesGuard(isDirty);

  function createPlan(): void {
    runTask(
      handleSubmit((fields) => actions.createPlan({ ...fields, candidates: [] }).then(openNewPlan)),
    );
  }

  return (
    <Screen
      title="New plan"
      onBack={navigation.goBack}
      footer={<Button label="Create plan" isDisabled={!isValid} onPress={createPlan} />}
    >
      <FormContent>
        <TextField
          label="Name"
          placeholder="What are you planning?"
          autoFocus
          {...getFieldProps(name)}
          {...getNextKeyProps(() => setFocus('budgetMinutes'))}
        />
        <DurationField
          label="Budget"
          hint="The time you have"
          presets={BUDGET_PRESETS}
          hasPresetUnits
          onSubmitEditing={createPlan}
          {...getFieldProps(budget)}
        />
      </FormContent>
    </Screen>
  );
}
