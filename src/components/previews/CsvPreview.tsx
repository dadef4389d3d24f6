import type { ReactElement } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Text } from '../kit/Text';

const CHARACTER_WIDTH = 9;
/** Longer cells, which only names are, wrap. */
const MAX_COLUMN_CHARACTERS = 22;

/** `rows[0]` is the header row. */
export function CsvPreview({ rows }: { rows: string[][] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columnWidths = rows[0].map((_label, columnIndex) => {
    const characterCount = Math.max(...rows.map((cells) => cells[columnIndex].length));
    return (
      Math.min(characterCount, MAX_COLUMN_CHARACTERS) * CHARACTER_WIDTH * fontScale + SPACING.xl
    );
  });

  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
      <FlatList
        tabIndex={0}
        data={rows}
        stickyHeaderIndices={[0]}
        initialNumToRender={16}
        windowSize={5}
        style={styles.table}
        renderItem={({ item: cells, index: rowIndex }) => (
          <View style={rowIndex === 0 && styles.headerRow}>
            <View style={styles.row}>
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  variant={rowIndex === 0 ? 'detailStrong' : 'detail'}
                  isTabular
                  style={[styles.cell, { width: columnWidths[columnIndex] }]}
                >
                  {cell}
                </Text>
              ))}
            </View>
          </View>
        )}
      />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg },
  table: { borderRadius: RADII.field, backgroundColor: colors.surface },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  headerRow: { backgroundColor: colors.surfaceMuted },
  cell: { paddingLeft: SPACING.md, paddingVertical: 10 },
}));
