import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { pressStyles } from './Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface Props {
  label: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/**
 * A pressable card that reveals Delete on a swipe. It uses gesture handler's `Pressable`, because
 * React Native's would also fire at the end of the swipe.
 */
export function SwipeToDelete({
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={deleteLabel}
          style={({ pressed }) => [styles.deleteButton, pressed && pressStyles.pressed]}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        >
          <Icon name="delete" color="onDanger" />
          <Text variant="tag" color="onDanger">
            Delete
          </Text>
        </Pressable>
      )}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        style={({ pressed }) => pressed && pressStyles.pressed}
        onPress={() => onPress()}
      >
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { borderRadius: RADII.card },
  deleteButton: {
    width: 88,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
