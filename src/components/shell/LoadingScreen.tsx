import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { Spinner } from '../kit/Spinner';
import { Text } from '../kit/Text';

/** Shown during a retry. At start-up the splash screen covers it. */
export function LoadingScreen(): ReactElement {
  return (
    <View role="main" style={styles.screen}>
      <Spinner label="Loading" />
      <Text headingLevel={1} color="textSecondary" align="center">
        Opening your plans…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: SPACING.md },
});
