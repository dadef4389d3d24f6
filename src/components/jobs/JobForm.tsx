import type { ReactElement } from 'react';
import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { MINUTES_PRESETS } from '../../config/defaults';

import { useIsCompact } from '../../hooks/ui/useIsCompact';

import { describePointsPerHour, type JobFormValues } from '../../services/model/forms';
import type { CandidateFields } from '../../services/model/records';
import { CountField } from '../fields/CountField';
import { DurationField } from '../fields/DurationField';
import { FieldError } from '../fields/FieldError';
import { getFieldProps, getNextKeyProps } from '../fields/getFieldProps';
import { PointsField } from '../fields/PointsField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { layout } from '../kit/layout';

export type JobFormApi = UseFormReturn<JobFormValues, unknown, CandidateFields>;

type FieldName = keyof JobFormValues;

interface Props {
  form: JobFormApi;
  hasMustDo: boolean;
  isNameFocused: boolean;
  nameHint?: string;
}

/** Any change also validates these two, so that a disabled Save always has a visible reason. */
const DEPENDENT_FIELDS: FieldName[] = ['name', 'maxCount'];

interface JobFieldProps {
  form: JobFormApi;
  name: FieldName;
  nextName?: FieldName;
  children: (fieldProps: Omit<TextFieldProps, 'label'>) => ReactElement;
}

/** Subscribes to one field, so that a keystroke renders that field and not the form. */
function JobField({ form, name, nextName, children }: JobFieldProps): ReactElement {
  const controller = useController({
    control: form.control,
    name,
    rules: { deps: DEPENDENT_FIELDS },
  });
  return children({
    ...getFieldProps(controller),
    ...(nextName && getNextKeyProps(() => form.setFocus(nextName))),
  });
}

function JobPointsField({ form }: { form: JobFormApi }): ReactElement {
  const minutesText = useWatch({ control: form.control, name: 'minutes' });
  return (
    <JobField form={form} name="points" nextName="maxCount">
      {(field) => (
        <PointsField
          label="Points for one"
          hint={describePointsPerHour(minutesText, field.value)}
          {...field}
        />
      )}
    </JobField>
  );
}

function JobCountFields({ form, hasMustDo }: Pick<Props, 'form' | 'hasMustDo'>): ReactElement {
  const isCompact = useIsCompact();
  const { errors } = useFormState({ control: form.control, name: ['maxCount', 'minCount'] });

  function renderCountField(label: string, name: FieldName, nextName: FieldName): ReactElement {
    return (
      <View style={!isCompact && layout.fill}>
        <JobField form={form} name={name} nextName={nextName}>
          {(field) => <CountField label={label} isErrorTextHidden {...field} />}
        </JobField>
      </View>
    );
  }

  return (
    <View style={layout.tightStack}>
      <View style={isCompact ? layout.stack : layout.row}>
        {renderCountField('Max count', 'maxCount', hasMustDo ? 'minCount' : 'note')}
        {hasMustDo && renderCountField('Must do', 'minCount', 'note')}
      </View>
      <FieldError message={(errors.maxCount ?? errors.minCount)?.message} />
    </View>
  );
}

/** The fields of the candidate editor and the Catalog editor. */
export function JobForm({ form, hasMustDo, isNameFocused, nameHint }: Props): ReactElement {
  return (
    <>
      <JobField form={form} name="name" nextName="minutes">
        {(field) => (
          <TextField
            label="Name"
            hint={nameHint}
            placeholder="What’s the job?"
            autoFocus={isNameFocused}
            {...field}
          />
        )}
      </JobField>
      <JobField form={form} name="minutes" nextName="points">
        {(field) => <DurationField label="Minutes for one" presets={MINUTES_PRESETS} {...field} />}
      </JobField>
      <JobPointsField form={form} />
      <JobCountFields form={form} hasMustDo={hasMustDo} />
      <JobField form={form} name="note">
        {(field) => <TextField label="Note" placeholder="Optional" multiline {...field} />}
      </JobField>
    </>
  );
}
