import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import type { SnapshotCandidate } from '../../services/model/records';
import {
  buildDeltaRows,
  buildResultRows,
  type Batch,
  type DeltaRow,
  type ResultRow,
} from '../../services/model/resultRows';
import { getSegmentPosition } from '../kit/Card';
import { ChoiceRow } from '../kit/ChoiceRow';
import { layout } from '../kit/layout';
import { SectionHeader } from '../kit/SectionHeader';
import { ResultRowView } from '../results/ResultRowView';
import { renderKeyboardScrollView, SCREEN_LIST_PROPS } from '../shell/ScrollContent';
import { DeltaRowView, DeltaTotals } from './DeltaTable';

const TABLE_NAMES = ['Changes', 'Batch A', 'Batch B'] as const;
type TableName = (typeof TABLE_NAMES)[number];

interface Props {
  candidates: SnapshotCandidate[];
  /** `null` if the must-dos exceed that budget. */
  batchA: Batch | null;
  batchB: Batch | null;
  header: ReactNode;
}

/** The changes between two batches, or either batch in full. Compare and its report share it. */
export function ComparisonList({ candidates, batchA, batchB, header }: Props): ReactElement {
  const [selectedName, setSelectedName] = useState<TableName>('Changes');

  const rowsByName: Record<TableName, (DeltaRow | ResultRow)[] | null> = {
    Changes: batchA && batchB && buildDeltaRows(candidates, batchA, batchB),
    'Batch A': batchA && buildResultRows(candidates, batchA),
    'Batch B': batchB && buildResultRows(candidates, batchB),
  };
  const availableNames = TABLE_NAMES.filter((name) => rowsByName[name] !== null);
  const shownName = availableNames.includes(selectedName) ? selectedName : availableNames.at(0);

  return (
    <FlatList
      {...SCREEN_LIST_PROPS}
      data={(shownName && rowsByName[shownName]) ?? []}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item, index }) => {
        const position = getSegmentPosition(index, candidates.length);
        return 'countDelta' in item ? (
          <DeltaRowView {...item} isLast={position.isLast} />
        ) : (
          <ResultRowView {...item} {...position} />
        );
      }}
      ListHeaderComponentStyle={null}
      ListHeaderComponent={
        <>
          <View style={[layout.attachedStack, styles.header]}>
            <View style={layout.tightStack}>{header}</View>
            {availableNames.length === 1 && <SectionHeader title={availableNames[0]} />}
            {availableNames.length > 1 && (
              <ChoiceRow
                label="Table"
                values={availableNames}
                selectedValue={shownName}
                getText={String}
                onSelect={setSelectedName}
              />
            )}
          </View>
          {shownName === 'Changes' && batchA && batchB && (
            <DeltaTotals batchA={batchA} batchB={batchB} isLast={candidates.length === 0} />
          )}
        </>
      }
      renderScrollComponent={renderKeyboardScrollView}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.xs } });
