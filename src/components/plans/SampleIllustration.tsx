import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAMPLE_PLAN } from '../../config/samplePlan';
import { SPACING } from '../../config/theme';
import { formatDuration } from '../../services/model/display';
import { selectBatch } from '../../services/solver/selectBatch';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { BudgetBar } from '../results/BudgetBar';
import { PointsTotal } from '../results/PointsTotal';

const { candidates, budgetMinutes } = SAMPLE_PLAN;
const SAMPLE_BATCH = { ...selectBatch(candidates, budgetMinutes), budgetMinutes };

/** The sample's result, tilted like a note, for the empty Plans list. */
export function SampleIllustration(): ReactElement {
  return (
    <Card tone="summary" style={styles.card}>
      <View style={layout.splitRow}>
        <PointsTotal points={SAMPLE_BATCH.totalPoints} size="medium" isOnSummary />
        <Text variant="detail" color="onSummarySecondary">
          {formatDuration(budgetMinutes)} budget
        </Text>
      </View>
      <BudgetBar candidates={candidates} batch={SAMPLE_BATCH} size="large" isOnSummary />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 340,
    marginBottom: SPACING.md,
    transform: [{ rotate: '-3deg' }],
  },
});
