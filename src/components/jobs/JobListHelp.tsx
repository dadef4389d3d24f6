import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DEFAULT_JOB } from '../../config/defaults';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { formatJobSummary } from '../../services/model/display';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';

export function JobListHelp(): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">Name; minutes; points; max; note</Text>
      <View style={styles.example}>
        <Text variant="detail">
          {'Edit reel; 1h15; 8; 2\nReply to client; 20; 5\nWater plants'}
        </Text>
      </View>
      <Text variant="detail" color="textSecondary">
        Rows from a spreadsheet and bullets from your notes work too. A name alone becomes{' '}
        {formatJobSummary(DEFAULT_JOB)}.
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginTop: SPACING.xs },
  example: { padding: SPACING.md, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
}));
