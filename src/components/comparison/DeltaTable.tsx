import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName, type TextVariant } from '../../config/theme';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import {
  formatCount,
  formatDelta,
  formatMustDo,
  formatNumber,
  getJobColor,
  joinLabelParts,
} from '../../services/model/display';
import type { Batch, DeltaRow } from '../../services/model/resultRows';
import { MustDoMark } from '../jobs/MustDoMark';
import { CardSegment, type SegmentPosition } from '../kit/Card';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

/** A longer total does not fit its column. The cards above show it, so the row keeps the change. */
const MAX_CELL_LENGTH = 5;

/** In a narrower window the values go below the name. */
const MIN_TABLE_WIDTH = 350;

interface TableRowProps extends SegmentPosition {
  label: string;
  cells: [valueA: string, valueB: string, change: string];
  cellVariant?: TextVariant;
  cellColor?: ColorName;
  children: ReactNode;
}

function TableRow({
  label,
  cells,
  cellVariant,
  cellColor,
  children,
  ...position
}: TableRowProps): ReactElement {
  const isCompact = useIsCompact(MIN_TABLE_WIDTH);
  const [valueA, valueB, change] = cells;
  const isChanged = change !== '0';
  const hasRoomForValues = Math.max(valueA.length, valueB.length) <= MAX_CELL_LENGTH;
  const cellProps = {
    align: 'right',
    isTabular: true,
    style: isCompact ? styles.compactCell : styles.cell,
  } as const;
  return (
    <CardSegment {...position}>
      <View
        accessible
        role="group"
        aria-label={label}
        style={[styles.row, !isCompact && styles.columns]}
      >
        <View style={!isCompact && layout.fill}>{children}</View>
        <View style={styles.cells}>
          {hasRoomForValues &&
            [valueA, valueB].map((value, index) => (
              <Text key={index} {...cellProps} variant={cellVariant ?? 'detail'} color={cellColor}>
                {value}
              </Text>
            ))}
          <Text
            {...cellProps}
            style={[cellProps.style, !isCompact && styles.changeCell]}
            variant={cellVariant ?? (isChanged ? 'detailStrong' : 'detail')}
            color={isChanged ? cellColor : 'textSecondary'}
          >
            {change}
          </Text>
        </View>
      </View>
    </CardSegment>
  );
}

function describeBudgetChange(deltaMinutes: number): string {
  if (deltaMinutes === 0) return 'Same budget';
  return `${formatCount(Math.abs(deltaMinutes), 'minute')} ${deltaMinutes > 0 ? 'more' : 'less'}`;
}

interface TotalsProps {
  batchA: Batch;
  batchB: Batch;
  isLast: boolean;
}

/** The column titles, then the changes in points and minutes. Every change is B − A. */
export function DeltaTotals({ batchA, batchB, isLast }: TotalsProps): ReactElement {
  const budgetChange = describeBudgetChange(batchB.budgetMinutes - batchA.budgetMinutes);

  function renderTotalRow(
    title: string,
    field: 'totalPoints' | 'usedMinutes',
    position?: SegmentPosition,
  ): ReactElement {
    const valueA = formatNumber(batchA[field]);
    const valueB = formatNumber(batchB[field]);
    const change = formatDelta(batchB[field] - batchA[field]);
    return (
      <TableRow
        {...position}
        label={`${title}, A ${valueA}, B ${valueB}, change ${change}`}
        cells={[valueA, valueB, change]}
      >
        <Text variant="bodyStrong">{title}</Text>
      </TableRow>
    );
  }

  return (
    <View>
      <TableRow
        isFirst
        label={budgetChange}
        cells={['A', 'B', 'Change']}
        cellVariant="captionStrong"
        cellColor="textSecondary"
      >
        <Text variant="captionStrong" color="textSecondary">
          {budgetChange}
        </Text>
      </TableRow>
      {renderTotalRow('Points', 'totalPoints')}
      {renderTotalRow('Minutes used', 'usedMinutes', { isLast })}
    </View>
  );
}

export const DeltaRowView = memo(function DeltaRowView({
  isLast,
  ...row
}: DeltaRow & { isLast: boolean }): ReactElement {
  const { index, name, minCount, maxCount, countA, countB } = row;
  const color = countA + countB === 0 ? 'textSecondary' : 'text';
  const change = formatDelta(row.countDelta);
  const label = joinLabelParts(
    `${name}, A ${countA} of ${maxCount}, B ${countB} of ${maxCount}, change ${change}`,
    minCount > 0 && formatMustDo(minCount),
  );
  return (
    <TableRow
      isLast={isLast}
      label={label}
      cells={[`${countA}/${maxCount}`, `${countB}/${maxCount}`, change]}
      cellColor={color}
    >
      <View style={styles.name}>
        <View style={[styles.swatch, { backgroundColor: getJobColor(index) }]} />
        <View style={layout.fill}>
          <Text color={color}>{name}</Text>
          <MustDoMark minCount={minCount} />
        </View>
      </View>
    </TableRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  cells: { flexDirection: 'row' },
  cell: { minWidth: 50, paddingLeft: SPACING.xs },
  changeCell: { minWidth: 60 },
  compactCell: { flexGrow: 1, minWidth: '33%' },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
