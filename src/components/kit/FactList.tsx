import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  facts: { label: string; value: string }[];
  /** Shows the values as the main content instead of as a detail. */
  isEmphasized?: boolean;
}

/** Read-only rows of a label and a value. */
export function FactList({ facts, isEmphasized = false }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {facts.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[layout.splitRow, styles.row, index > 0 && styles.divided]}
        >
          <Text style={styles.label}>{label}</Text>
          <Text
            variant={isEmphasized ? 'bodyStrong' : 'detail'}
            color={isEmphasized ? 'text' : 'textSecondary'}
            style={layout.shrink}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
