import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { TextField } from '../../components/fields/TextField';
import { JobListEntryRow } from '../../components/jobs/JobListEntryRow';
import { JobListHelp } from '../../components/jobs/JobListHelp';
import { Banner } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { getSegmentPosition } from '../../components/kit/Card';
import { SectionHeader } from '../../components/kit/SectionHeader';
import { FooterNote } from '../../components/shell/FooterNote';
import { Screen } from '../../components/shell/Screen';
import { renderKeyboardScrollView, SCREEN_LIST_PROPS } from '../../components/shell/ScrollContent';
import { CAPS } from '../../config/limits';
import { useShowToast } from '../../hooks/ui/useToast';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useTask } from '../../hooks/useTask';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { collectJobList, parseJobListEntries } from '../../services/formats/jobList/parseJobList';
import { formatCount } from '../../services/model/display';
import type { Job } from '../../services/model/records';
import { findCapError } from '../../services/store/limits';

interface Props {
  capKind: 'candidates' | 'catalogJobs';
  currentCount: number;
  onAdd: (jobs: Job[]) => Promise<unknown>;
}

/** The screen that adds a pasted list to a plan or to the Catalog. */
export function PasteList({ capKind, currentCount, onAdd }: Props): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const runTask = useTask();
  const [text, setText] = useState('');
  // Once added, the jobs are part of `currentCount` and must not count against the cap again.
  const [isAdded, setIsAdded] = useState(false);
  useUnsavedChangesGuard(text.trim() !== '');

  const previewedText = useDeferredValue(text);
  const entries = useMemo(
    () => parseJobListEntries(previewedText, CAPS[capKind] + 1),
    [previewedText, capKind],
  );
  const { jobs, errors } = collectJobList(entries);
  const capError = isAdded
    ? null
    : findCapError(capKind, currentCount, jobs.length + errors.length);
  const hasDefaults = entries.some(
    (entry) => entry.type === 'job' && entry.defaultedColumns.some((column) => column !== 'note'),
  );
  const canAdd = previewedText === text && jobs.length > 0 && errors.length === 0 && !capError;

  async function addJobs(): Promise<void> {
    await onAdd(jobs);
    setIsAdded(true);
    showToast({ message: `Added ${formatCount(jobs.length, 'job')}` });
    closeScreen();
  }

  return (
    <Screen
      title="Paste a list"
      onBack={navigation.goBack}
      footer={
        <>
          {errors.length > 0 && (
            <FooterNote
              text={`${formatCount(errors.length, 'line')} to fix, starting with line ${errors[0].lineNumber}.`}
            />
          )}
          <Button
            label={
              jobs.length > 0 && !capError ? `Add ${formatCount(jobs.length, 'job')}` : 'Add jobs'
            }
            isDisabled={!canAdd}
            onPress={() => runTask(addJobs)}
          />
        </>
      }
    >
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={entries}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        renderItem={({ item, index }) => (
          <JobListEntryRow entry={item} {...getSegmentPosition(index, entries.length)} />
        )}
        // Clipping the header on Android would take the focus from its field.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            <TextField
              label="One job a line"
              hint={`Room for ${CAPS[capKind] - currentCount}`}
              placeholder="Paste or type here"
              multiline
              autoFocus
              autoCorrect={false}
              value={text}
              onChangeText={setText}
              style={styles.input}
            />
            {capError && <Banner title={capError.message} message={capError.detail} />}
            {entries.length > 0 && (
              <SectionHeader title="Preview" hint={hasDefaults ? '* Default value' : undefined} />
            )}
          </>
        }
        ListEmptyComponent={JobListHelp}
        renderScrollComponent={renderKeyboardScrollView}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 156 } });
