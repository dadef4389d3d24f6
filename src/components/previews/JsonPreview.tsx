import type { ReactElement } from 'react';
import { FlatList, Platform, View } from 'react-native';

import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

export function JsonPreview({ lines }: { lines: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.fill, layout.column]}>
      <FlatList
        tabIndex={0}
        data={lines}
        initialNumToRender={40}
        maxToRenderPerBatch={40}
        windowSize={5}
        style={styles.page}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Text variant="caption" style={styles.line}>
            {item}
          </Text>
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { borderRadius: RADII.field, backgroundColor: colors.surface },
  content: { padding: SPACING.lg },
  line: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
