import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PRESETS } from '../../config/defaults';
import { SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { formatPointsPerHour } from '../../services/model/display';
import { getPointsPerHour, type JobFormValues } from '../../services/model/forms';
import type { CandidateFields } from '../../services/model/records';
import { CountField } from '../fields/CountField';
import { DurationField } from '../fields/DurationField';
import { FieldError } from '../fields/FieldError';
import { getFieldProps, getNextKeyProps } from '../fields/getFieldProps';
import { PointsField } from '../fields/PointsField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { layout } from '../kit/layout';

export type JobFormApi = UseFormReturn<JobFormValues, unknown, CandidateFields>;

interface Props {
  form: JobFormApi;
  hasMustDo: boolean;
  isNameFocused: boolean;
}

/** Any change also validates these two, so that a disabled Save always has a visible reason. */
const DEPENDENT_FIELDS: (keyof JobFormValues)[] = ['name', 'maxCount'];

function useJobField(
  { control }: JobFormApi,
  name: keyof JobFormValues,
): Omit<TextFieldProps, 'label'> {
  return getFieldProps(useController({ control, name, rules: { deps: DEPENDENT_FIELDS } }));
}

/** The fields of the candidate editor and the Catalog editor. */
export function JobForm({ form, hasMustDo, isNameFocused }: Props): ReactElement {
  const isCompact = useIsCompact();
  const name = useJobField(form, 'name');
  const minutes = useJobField(form, 'minutes');
  const points = useJobField(form, 'points');
  const maxCount = useJobField(form, 'maxCount');
  const minCount = useJobField(form, 'minCount');
  const note = useJobField(form, 'note');
  const pointsPerHour = getPointsPerHour(minutes.value, points.value);

  function getNextProps(nextField: keyof JobFormValues): Partial<TextFieldProps> {
    return getNextKeyProps(() => form.setFocus(nextField));
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="What’s the job?"
        autoFocus={isNameFocused}
        {...name}
        {...getNextProps('minutes')}
      />
      <DurationField
        label="Minutes for one"
        presets={MINUTES_PRESETS}
        {...minutes}
        {...getNextProps('points')}
      />
      <PointsField
        label="Points for one"
        hint={pointsPerHour === null ? undefined : formatPointsPerHour(pointsPerHour)}
        {...points}
        {...getNextProps('maxCount')}
      />
      <View style={[styles.counts, !isCompact && styles.countsRow]}>
        <View style={!isCompact && layout.fill}>
          <CountField
            label="Max count"
            isErrorTextHidden
            {...maxCount}
            {...getNextProps(hasMustDo ? 'minCount' : 'note')}
          />
        </View>
        {hasMustDo && (
          <View style={!isCompact && layout.fill}>
            <CountField label="Must do" isErrorTextHidden {...minCount} {...getNextProps('note')} />
          </View>
        )}
      </View>
      <FieldError message={maxCount.error ?? minCount.error} />
      <TextField label="Note" placeholder="Optional" multiline {...note} />
    </>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.md },
  countsRow: { flexDirection: 'row' },
});
