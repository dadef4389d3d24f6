import type { ReactElement } from 'react';

import type { IconName } from '../../config/icons';
import { RADII, SIZES, type ColorName } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 24,
  isFilled = false,
  isDisabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.4 },
}));
