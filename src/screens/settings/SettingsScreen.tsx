import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../components/kit/ActionRow';
import { Card, CardSegment } from '../../components/kit/Card';
import { FactList } from '../../components/kit/FactList';
import { layout } from '../../components/kit/layout';
import { ProgressBar } from '../../components/kit/ProgressBar';
import { Spinner } from '../../components/kit/Spinner';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/shell/Screen';
import { ScrollContent } from '../../components/shell/ScrollContent';
import { APP_VERSION, SCOPE_STATEMENT, SELECTION_RULE } from '../../config/about';
import { CAPS, STORAGE_ALLOWANCE_BYTES } from '../../config/limits';
import { SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useAppState } from '../../hooks/useApp';
import { useBackup, type Progress } from '../../hooks/useBackup';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { formatBytes } from '../../services/model/display';
import { RECORD_KINDS, RECORD_LIST_LABELS } from '../../services/model/records';
import { UnreadableRecordsBanner } from '../shared/UnreadableRecordsBanner';

function StorageCard(): ReactElement {
  const state = useAppState((currentState) => currentState);
  const counts = RECORD_KINDS.map((kind) => ({
    label: RECORD_LIST_LABELS[kind],
    value: `${state[kind].length} of ${CAPS[kind]}`,
  }));
  return (
    <Card style={styles.storageCard}>
      <View style={layout.splitRow}>
        <Text variant="bodyStrong">Storage</Text>
        <Text variant="detail" color="textSecondary">
          {formatBytes(state.usedBytes)} of {formatBytes(STORAGE_ALLOWANCE_BYTES)}
        </Text>
      </View>
      <ProgressBar label="Storage used" fraction={state.usedBytes / STORAGE_ALLOWANCE_BYTES} />
      <FactList facts={counts} />
    </Card>
  );
}

function ProgressPanel({ label, fraction }: Progress): ReactElement {
  useAnnouncement(label);
  return (
    <View style={[layout.tightStack, styles.progressPanel]}>
      <View style={layout.row}>
        <Spinner label={label} />
        <Text variant="bodyStrong" style={layout.fill}>
          {label}…
        </Text>
      </View>
      {fraction !== undefined && <ProgressBar label={label} fraction={fraction} />}
    </View>
  );
}

function InfoCard({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Card style={layout.attachedStack}>
      <Text headingLevel={2} variant="bodyStrong">
        {title}
      </Text>
      <Text variant="detail" color="textSecondary">
        {text}
      </Text>
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { progress, isPending, startBackup, startRestore } = useBackup();
  const { confirmDeleteAllData } = useConfirmedDelete();
  return (
    <Screen title="Settings" isFooterRaised footer={progress && <ProgressPanel {...progress} />}>
      <ScrollContent>
        <UnreadableRecordsBanner />
        <StorageCard />
        <View>
          <CardSegment isFirst>
            <ActionRow
              icon="backUp"
              label="Back up everything"
              isDisabled={isPending}
              onPress={startBackup}
            />
          </CardSegment>
          <CardSegment>
            <ActionRow
              icon="import"
              label="Restore from a backup"
              isDisabled={isPending}
              onPress={startRestore}
            />
          </CardSegment>
          <CardSegment isLast>
            <ActionRow
              icon="delete"
              label="Delete all data"
              isDestructive
              isDisabled={isPending}
              onPress={confirmDeleteAllData}
            />
          </CardSegment>
        </View>
        <InfoCard title="What Hourful does" text={SCOPE_STATEMENT} />
        <InfoCard title="How it chooses" text={SELECTION_RULE} />
        <Text variant="caption" color="textSecondary" align="center">
          Hourful {APP_VERSION}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  storageCard: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  progressPanel: { paddingVertical: SPACING.sm },
});
