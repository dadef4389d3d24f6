import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../config/icons';
import { SIZES, SPACING, type ColorName } from '../../config/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A command in a menu or a settings card. */
export function ActionRow({
  icon,
  label,
  onPress,
  isDestructive,
  isDisabled = false,
}: Props): ReactElement {
  const stateColor: ColorName | null = isDisabled
    ? 'textSecondary'
    : isDestructive
      ? 'danger'
      : null;
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}
    >
      <Icon name={icon} color={stateColor ?? 'accent'} />
      <Text color={stateColor ?? 'text'} style={layout.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.button, paddingVertical: SPACING.sm } });
