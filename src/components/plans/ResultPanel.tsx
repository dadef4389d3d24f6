import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../config/theme';
import { formatCount, formatMinutes } from '../../services/model/display';
import { getResultStatus, type ResultStatus } from '../../services/model/plan';
import type { Plan } from '../../services/model/records';
import { Button, ButtonRow } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { STATUS_BADGES, StatusBadge } from '../results/StatusBadge';

interface StatusLinkProps {
  title: string;
  detail: string;
  status: ResultStatus;
  onPress: () => void;
}

/** A row that leads to a result or a comparison, with its status. */
export function StatusLink({ title, detail, status, onPress }: StatusLinkProps): ReactElement {
  return (
    <Touchable
      label={`${title} ${detail}, ${STATUS_BADGES[status].label}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[layout.fill, layout.splitRow]}>
        <Text variant="bodyStrong" style={layout.shrink}>
          {title}{' '}
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        </Text>
        <View>
          <StatusBadge status={status} />
        </View>
      </View>
      <Icon name="forward" color="textSecondary" />
    </Touchable>
  );
}

interface Props {
  plan: Plan;
  isDisabled: boolean;
  onOpenResult: () => void;
  onCompare: () => void;
  onCompute: () => void;
}

/** The footer of Plan detail. */
export function ResultPanel({
  plan,
  isDisabled,
  onOpenResult,
  onCompare,
  onCompute,
}: Props): ReactElement {
  const { result } = plan;
  return (
    <View>
      {result ? (
        <StatusLink
          title={formatCount(result.totalPoints, 'point')}
          detail={`at ${formatMinutes(result.budgetMinutes)}`}
          status={getResultStatus(plan)}
          onPress={onOpenResult}
        />
      ) : (
        <View style={[styles.row, layout.splitRow]}>
          <Text variant="bodyStrong">Best batch</Text>
          <View>
            <StatusBadge status="none" />
          </View>
        </View>
      )}
      <ButtonRow>
        <Button label="Compare" variant="secondary" isDisabled={isDisabled} onPress={onCompare} />
        <Button
          label={result ? 'Recompute' : 'Compute'}
          isDisabled={isDisabled}
          onPress={onCompute}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
