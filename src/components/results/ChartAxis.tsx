import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../services/model/display';
import { Text } from '../kit/Text';
import type { ChartScale } from './buildCurvePaths';

const LABEL_WIDTH = 56;

function formatTick(minutes: number): string {
  if (minutes === 0) return '0';
  return minutes < 60 ? formatDuration(minutes) : `${minutes / 60} h`;
}

export const ChartAxis = memo(function ChartAxis({
  tickMinutes,
  scale,
}: {
  tickMinutes: number[];
  scale: ChartScale;
}): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {tickMinutes.map((minutes) => (
        <Text
          key={minutes}
          variant="tag"
          color="textSecondary"
          align="center"
          style={[styles.label, { left: scale.getX(minutes) - LABEL_WIDTH / 2 }]}
        >
          {formatTick(minutes)}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { height: 18 },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
