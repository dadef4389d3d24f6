import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../config/theme';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

export interface ScreenHeaderProps {
  title: string;
  /** Absent on the first screen of a tab, which has a large title instead. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, onBack, headerAction }: ScreenHeaderProps): ReactElement {
  return (
    <View style={layout.column}>
      <View style={styles.bar}>
        <View style={styles.slot}>
          {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        </View>
        {onBack && (
          <Text
            headingLevel={1}
            variant="barTitle"
            align="center"
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </Text>
        )}
        <View style={styles.slot}>{headerAction}</View>
      </View>
      {!onBack && (
        <Text headingLevel={1} variant="title" style={styles.largeTitle}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icons, not their touch targets, with the content's edges.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
  slot: { width: SIZES.touchTarget, height: SIZES.touchTarget, justifyContent: 'center' },
  largeTitle: { marginBottom: SPACING.sm },
});
