import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { JobForm, type JobFormApi } from '../../components/jobs/JobForm';
import { Button, ButtonRow } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { Screen } from '../../components/shell/Screen';
import { FormContent } from '../../components/shell/ScrollContent';
import { announceText } from '../../hooks/ui/useAnnouncement';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useTask } from '../../hooks/useTask';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { jobFormSchema, toJobFormValues } from '../../services/model/forms';
import type { CandidateFields, Job } from '../../services/model/records';
import { truncateText } from '../../services/model/text';
import { SaveToCatalogButton } from './SaveToCatalogButton';

const MAX_NOTICE_NAME_LENGTH = 20;

interface Props {
  kind: 'candidate' | 'job';
  /** Absent for a new job. */
  job?: Job;
  /** Offers "Save and add another". False when this job takes the last free slot. */
  canAddAnother?: boolean;
  onSave: (fields: CandidateFields) => Promise<unknown>;
  onDelete?: () => Promise<unknown>;
}

/** The screen that creates or edits a candidate or a Catalog job. */
export function JobEditor({
  kind,
  job,
  canAddAnother = false,
  onSave,
  onDelete,
}: Props): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  // Not a toast, which would cover the fields above the keyboard.
  const [addedNotice, setAddedNotice] = useState<string>();
  const runTask = useTask();
  const form: JobFormApi = useForm({
    resolver: zodResolver(jobFormSchema),
    defaultValues: toJobFormValues(job),
    mode: 'onChange',
  });
  const { isDirty, isValid } = useFormState({ control: form.control });
  useUnsavedChangesGuard(isDirty);

  function saveJob(onSaved: (fields: CandidateFields) => void): void {
    runTask(
      form.handleSubmit(async (fields) => {
        await onSave(fields);
        onSaved(fields);
      }),
    );
  }

  function startNextJob({ name }: CandidateFields): void {
    const notice = `Added “${truncateText(name, MAX_NOTICE_NAME_LENGTH)}”`;
    setAddedNotice(notice);
    announceText(notice);
    form.setFocus('name');
    form.reset(toJobFormValues(), { keepFieldsRef: true });
  }

  return (
    <Screen
      title={`${job ? 'Edit' : 'New'} ${kind}`}
      onBack={navigation.goBack}
      headerAction={
        onDelete && (
          <IconButton
            icon="delete"
            label={`Delete ${kind}`}
            color="danger"
            size={22}
            onPress={() => runTask(onDelete)}
          />
        )
      }
      footer={
        <ButtonRow>
          {canAddAnother && (
            <Button
              label="Save and add another"
              variant="secondary"
              isDisabled={!isValid}
              onPress={() => saveJob(startNextJob)}
            />
          )}
          <Button label="Save" isDisabled={!isValid} onPress={() => saveJob(closeScreen)} />
        </ButtonRow>
      }
    >
      <FormContent>
        <JobForm
          form={form}
          hasMustDo={kind === 'candidate'}
          isNameFocused={!job}
          nameHint={addedNotice}
        />
        {kind === 'candidate' && <SaveToCatalogButton form={form} />}
      </FormContent>
    </Screen>
  );
}
