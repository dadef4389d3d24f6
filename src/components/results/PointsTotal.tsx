import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '../../config/theme';
import { formatCount, formatNumber, inflectNoun } from '../../services/model/display';
import { Text } from '../kit/Text';

interface Props {
  points: number;
  size: 'large' | 'medium';
  isOnSummary: boolean;
}

/** Long totals step down in size, because a number is never truncated. */
function chooseVariant(characterCount: number, size: Props['size']): TextVariant {
  if (size === 'medium') return characterCount <= 6 ? 'title' : 'heading';
  if (characterCount <= 7) return 'display';
  return characterCount <= 10 ? 'title' : 'heading';
}

export function PointsTotal({ points, size, isOnSummary }: Props): ReactElement {
  const text = formatNumber(points);
  return (
    <View accessible role="group" aria-label={formatCount(points, 'point')} style={styles.total}>
      <Text variant={chooseVariant(text.length, size)} color={isOnSummary ? 'onSummary' : 'text'}>
        {text}
      </Text>
      <Text
        variant={size === 'large' ? 'body' : 'detail'}
        color={isOnSummary ? 'onSummarySecondary' : 'textSecondary'}
      >
        {inflectNoun(points, 'point')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
