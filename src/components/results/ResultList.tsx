import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import type { SnapshotCandidate } from '../../services/model/records';
import { buildResultRows, type Batch } from '../../services/model/resultRows';
import { getSegmentPosition } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { SCREEN_LIST_PROPS } from '../shell/ScrollContent';
import { ResultRowView } from './ResultRowView';

interface Props {
  candidates: SnapshotCandidate[];
  batch: Batch;
  header: ReactElement;
  footer?: ReactElement;
  onExplain?: (candidateIndex: number) => void;
}

/** Every candidate of one batch. The Result screen and a batch report share it. */
export function ResultList({ candidates, batch, header, footer, onExplain }: Props): ReactElement {
  return (
    <FlatList
      {...SCREEN_LIST_PROPS}
      tabIndex={0}
      data={buildResultRows(candidates, batch)}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item, index }) => (
        <ResultRowView
          {...item}
          {...getSegmentPosition(index, candidates.length)}
          onExplain={onExplain}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState title="No candidates" message="The plan had no jobs to choose from." />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, marginBottom: SPACING.md } });
