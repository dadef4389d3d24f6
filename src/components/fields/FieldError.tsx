import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '../../config/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';

interface Props {
  message: string | undefined;
  color?: ColorName;
}

export function FieldError({ message, color = 'danger' }: Props): ReactElement | null {
  useAnnouncement(message ?? null);
  if (message === undefined) return null;
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert" color={color} size={16} />
      <Text variant="detail" color={color} style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
});
