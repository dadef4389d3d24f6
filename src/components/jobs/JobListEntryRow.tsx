import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import type { Column } from '../../services/formats/jobList/header';
import type { ParsedJob } from '../../services/formats/jobList/parseJobLine';
import type { JobListEntry } from '../../services/formats/jobList/parseJobList';
import { formatCount, formatMinutes } from '../../services/model/display';
import { CardSegment, type SegmentPosition } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

function describeValues({ job, defaultedColumns }: ParsedJob): string {
  const values: [Column, string][] = [
    ['minutes', formatMinutes(job.minutes)],
    ['points', formatCount(job.points, 'point')],
    ['maxCount', `max ${job.maxCount}`],
  ];
  return values
    .map(([column, text]) => (defaultedColumns.includes(column) ? `${text}*` : text))
    .join(' · ');
}

function getEntryText(entry: JobListEntry): { title: string; detail: string } {
  switch (entry.type) {
    case 'job':
      return { title: entry.job.name, detail: describeValues(entry) };
    case 'error':
      return { title: `Line ${entry.lineNumber}`, detail: entry.message };
    case 'title':
      return { title: entry.text, detail: 'A title, so it won’t be added' };
  }
}

const ENTRY_MARKS = {
  job: { name: 'check', color: 'accent' },
  error: { name: 'alert', color: 'danger' },
  title: { name: 'info', color: 'textSecondary' },
} as const;

/** One line of a pasted list, as it was understood. An asterisk marks a default value. */
export function JobListEntryRow({
  entry,
  ...position
}: SegmentPosition & { entry: JobListEntry }): ReactElement {
  const { title, detail } = getEntryText(entry);
  const mark = ENTRY_MARKS[entry.type];
  return (
    <CardSegment {...position}>
      <View accessible style={[layout.row, styles.row]}>
        <Icon {...mark} size={18} />
        <View style={layout.fill}>
          <Text
            variant="bodyStrong"
            color={entry.type === 'job' ? 'text' : mark.color}
            numberOfLines={4}
          >
            {title}
          </Text>
          <Text variant="detail" color={entry.type === 'error' ? 'text' : 'textSecondary'}>
            {detail}
          </Text>
          {entry.type === 'job' && entry.job.note !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {entry.job.note}
            </Text>
          )}
        </View>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
