import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatMustDo } from '../../services/model/display';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

export function MustDoMark({ minCount }: { minCount: number }): ReactElement | null {
  if (minCount === 0) return null;
  return (
    <View style={styles.mark}>
      <Icon name="mustDo" color="accent" size={13} />
      <Text variant="captionStrong" color="accent" style={layout.shrink}>
        {formatMustDo(minCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
});
