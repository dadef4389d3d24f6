import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { layout } from './layout';
import { Text } from './Text';

/** The line above a list, such as its count against its cap. */
export function SectionHeader({ title, hint }: { title: string; hint?: string }): ReactElement {
  return (
    <View style={[layout.splitRow, styles.header]}>
      <Text variant="detailStrong" color="textSecondary" style={layout.shrink}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="detail" color="textSecondary" style={layout.shrink}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.xs } });
