import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { JobFormApi } from '../../components/jobs/JobForm';
import { Button } from '../../components/kit/Button';
import { useShowToast } from '../../hooks/ui/useToast';
import { useActions, useAppState } from '../../hooks/useApp';
import { useTask } from '../../hooks/useTask';
import { jobFormSchema } from '../../services/model/forms';
import { copyJob, isSameJob } from '../../services/model/job';

/** Copies the form's current values to the Catalog, unless an identical job is already there. */
export function SaveToCatalogButton({ form }: { form: JobFormApi }): ReactElement {
  const actions = useActions();
  const showToast = useShowToast();
  const runTask = useTask();
  const parsed = jobFormSchema.safeParse(useWatch({ control: form.control }));
  const job = parsed.success ? copyJob(parsed.data) : null;
  const isInCatalog = useAppState(
    ({ catalogJobs }) =>
      job !== null && catalogJobs.some((catalogJob) => isSameJob(catalogJob, job)),
  );

  async function saveJob(): Promise<void> {
    if (!job) return;
    await actions.addCatalogJobs([job]);
    showToast({ message: 'Saved to Catalog' });
  }

  return (
    <View>
      <Button
        label={isInCatalog ? 'In your Catalog' : 'Save to Catalog'}
        icon={isInCatalog ? 'check' : 'catalog'}
        variant="plain"
        isDisabled={!job || isInCatalog}
        onPress={() => runTask(saveJob)}
      />
    </View>
  );
}
