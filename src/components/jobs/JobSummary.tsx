import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatJobSummary, formatMustDo, joinLabelParts } from '../../services/model/display';
import type { JobInput } from '../../services/model/records';
import { Text } from '../kit/Text';
import { MustDoMark } from './MustDoMark';

export function getJobLabel(job: JobInput): string {
  const { name, minCount = 0, note } = job;
  return joinLabelParts(name, formatJobSummary(job), note, minCount > 0 && formatMustDo(minCount));
}

/** The text of a job's row, in a plan or in the Catalog. */
export function JobSummary({ job }: { job: JobInput }): ReactElement {
  return (
    <View style={styles.summary}>
      <Text variant="bodyStrong">{job.name}</Text>
      <Text variant="detail" color="textSecondary">
        {formatJobSummary(job)}
      </Text>
      {job.note !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.note}>
          {job.note}
        </Text>
      )}
      <MustDoMark minCount={job.minCount ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: SPACING.md },
  note: { marginTop: 2 },
});
