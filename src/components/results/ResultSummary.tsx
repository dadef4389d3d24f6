import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatMinutes } from '../../services/model/display';
import type { ResultStatus } from '../../services/model/plan';
import type { Result, SnapshotCandidate } from '../../services/model/records';
import { getUnusedMinutes } from '../../services/model/resultRows';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { BudgetBar } from './BudgetBar';
import { PointsTotal } from './PointsTotal';
import { StatusBadge } from './StatusBadge';

interface Props {
  candidates: SnapshotCandidate[];
  result: Result;
  /** Absent in a report, which is neither fresh nor stale. */
  status?: ResultStatus;
}

export function ResultSummary({ candidates, result, status }: Props): ReactElement {
  const figures = [
    { label: 'Budget', minutes: result.budgetMinutes },
    { label: 'Used', minutes: result.usedMinutes },
    { label: 'Unused', minutes: getUnusedMinutes(result) },
  ];
  return (
    <Card tone="summary">
      <View style={[layout.splitRow, styles.wrappingRow]}>
        <PointsTotal points={result.totalPoints} size="large" isOnSummary />
        {status && <StatusBadge status={status} />}
      </View>
      <BudgetBar
        candidates={candidates}
        batch={result}
        size="large"
        isOnSummary

        animationKey={status === 'fresh' ? result.computedAt : undefined}
      />
      <View style={[layout.splitRow, styles.wrappingRow]}>
        {figures.map(({ label, minutes }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${formatMinutes(minutes)}`}
          >
            <Text variant="caption" color="onSummarySecondary">
              {label}
            </Text>
            <Text variant="bodyStrong" color="onSummary">
              {formatMinutes(minutes)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ wrappingRow: { rowGap: SPACING.sm } });
