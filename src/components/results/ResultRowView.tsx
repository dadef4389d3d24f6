import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { createStylesHook } from '../../hooks/ui/useTheme';
import {
  formatCount,
  formatMinutes,
  formatMustDo,
  getJobColor,
  joinLabelParts,
} from '../../services/model/display';
import type { ResultRow } from '../../services/model/resultRows';
import { CardSegment, type SegmentPosition } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { MustDoMark } from '../jobs/MustDoMark';

/** From here on the points would squeeze the name, so they go below it. */
const MIN_STACKED_POINTS = 100_000;

interface Props extends ResultRow, SegmentPosition {
  /** Makes the row a button. */
  onExplain?: (candidateIndex: number) => void;
}

/** Takes the row's fields as separate props, so that `memo` skips rows whose counts are unchanged. */
export const ResultRowView = memo(function ResultRowView({
  isFirst,
  isLast,
  onExplain,
  ...row
}: Props): ReactElement {
  const styles = useStyles();
  const isStacked = useIsCompact() || row.pointsContribution >= MIN_STACKED_POINTS;
  const isZero = row.chosenCount === 0;
  const textColor = isZero ? 'textSecondary' : 'text';
  const countText = `${row.chosenCount} of ${row.maxCount} · ${row.unselectedCount} unselected`;
  // The label repeats the visible text in order, so that voice control can match it.
  const label = joinLabelParts(
    `${row.chosenCount}× ${row.name}`,
    countText,
    row.minCount > 0 && formatMustDo(row.minCount),
    formatCount(row.pointsContribution, 'pt'),
    formatMinutes(row.minutesContribution),
  );

  const content = (
    <>
      <View style={[styles.countTile, !isZero && { backgroundColor: getJobColor(row.index) }]}>
        <Text variant="barTitle" color={isZero ? 'textSecondary' : 'onJob'}>
          {row.chosenCount}×
        </Text>
      </View>
      <View style={[layout.fill, !isStacked && styles.columns]}>
        <View style={!isStacked && layout.fill}>
          <Text variant="bodyStrong" color={textColor}>
            {row.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {countText}
          </Text>
          <MustDoMark minCount={row.minCount} />
        </View>
        <View style={isStacked ? layout.splitRow : styles.contributions}>
          <Text variant={isStacked ? 'detailStrong' : 'bodyStrong'} color={textColor} isTabular>
            {formatCount(row.pointsContribution, 'pt')}
          </Text>
          <Text variant="detail" color="textSecondary" isTabular>
            {formatMinutes(row.minutesContribution)}
          </Text>
        </View>
      </View>
    </>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {onExplain ? (
        <Touchable
          label={label}
          accessibilityHint="Explains this count"
          onPress={() => onExplain(row.index)}
          style={styles.row}
        >
          {content}
          <View style={styles.chevron}>
            <Icon name="forward" color="textSecondary" size={16} />
          </View>
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
    </CardSegment>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  countTile: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 12,
    backgroundColor: colors.surfaceMuted,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  contributions: { alignItems: 'flex-end' },
  chevron: { marginHorizontal: -6 },
}));
