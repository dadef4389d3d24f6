import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { formatMinutes, formatNumber } from '../../services/model/display';
import type { SnapshotCandidate } from '../../services/model/records';
import { getUnusedMinutes, type Batch } from '../../services/model/resultRows';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { BudgetBar } from '../results/BudgetBar';
import { PointsTotal } from '../results/PointsTotal';

/** From here on a total is too long for half of a small phone. */
const MIN_STACKED_POINTS = 1_000_000;

interface ComparisonSide {
  title: string;
  budgetMinutes: number;
  /** `null` if the must-dos exceed the budget. */
  batch: Batch | null;
  /** Replaces the budget's text. */
  budgetEditor?: ReactNode;
  /** Shown in place of a missing batch. */
  fallback?: ReactNode;
}

interface ColumnProps {
  candidates: SnapshotCandidate[];
  side: ComparisonSide;
  scaleMinutes: number;
  isOnSummary: boolean;
  isStacked: boolean;
}

function BudgetColumn({
  candidates,
  side,
  scaleMinutes,
  isOnSummary,
  isStacked,
}: ColumnProps): ReactElement {
  const { title, budgetMinutes, batch, budgetEditor, fallback } = side;
  const secondaryColor = isOnSummary ? 'onSummarySecondary' : 'textSecondary';
  return (
    <Card
      tone={isOnSummary ? 'summary' : 'surface'}
      style={[styles.column, !isStacked && layout.fill]}
    >
      <Text variant="detailStrong" color={secondaryColor}>
        {title}
      </Text>
      {budgetEditor ?? (
        <View style={styles.budget}>
          <Text variant="bodyStrong" color={isOnSummary ? 'onSummary' : 'text'}>
            {formatMinutes(budgetMinutes)}
          </Text>
        </View>
      )}
      {batch ? (
        <>
          <PointsTotal points={batch.totalPoints} size="medium" isOnSummary={isOnSummary} />
          <BudgetBar
            candidates={candidates}
            batch={batch}
            size="medium"
            scaleMinutes={scaleMinutes}
            isOnSummary={isOnSummary}
          />
          <View style={layout.splitRow}>
            <Text variant="caption" color={secondaryColor}>
              {formatNumber(batch.usedMinutes)} used
            </Text>
            <Text variant="caption" color={secondaryColor}>
              {formatNumber(getUnusedMinutes(batch))} unused
            </Text>
          </View>
        </>
      ) : (
        fallback
      )}
    </Card>
  );
}

interface Props {
  candidates: SnapshotCandidate[];
  sideA: ComparisonSide;
  sideB: ComparisonSide;
  /** The largest total that either column can come to show, so that the layout never jumps. */
  maxPoints: number;
}

/** Budgets A and B, in cards of equal width with bars to one scale. */
export function BudgetColumns({ candidates, sideA, sideB, maxPoints }: Props): ReactElement {
  const isStacked = useIsCompact() || maxPoints >= MIN_STACKED_POINTS;
  const sharedProps = {
    candidates,
    isStacked,
    scaleMinutes: Math.max(sideA.budgetMinutes, sideB.budgetMinutes),
  };
  return (
    <View style={[layout.tightStack, !isStacked && styles.sideBySide]}>
      <BudgetColumn {...sharedProps} side={sideA} isOnSummary={false} />
      <BudgetColumn {...sharedProps} side={sideB} isOnSummary />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  column: { gap: 6, paddingVertical: SPACING.md },
  budget: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
