import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { pressStyles } from './Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface DeleteButtonProps {
  label: string;
  /** From 0 when the card is closed to 1 when it is open. */
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Fades in with the swipe, so that it does not show through a pressed card. */
function DeleteButton({ label, progress, onPress }: DeleteButtonProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[styles.action, fadeStyle]}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        style={({ pressed }) => [styles.deleteButton, pressed && pressStyles.pressed]}
        onPress={onPress}
      >
        <Icon name="delete" color="onDanger" />
        <Text variant="tag" color="onDanger">
          Delete
        </Text>
      </Pressable>
    </Animated.View>
  );
}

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
      renderRightActions={(progress, _translation, swipeable) => (
        <DeleteButton
          label={deleteLabel}
          progress={progress}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        />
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
  action: { flexDirection: 'row', paddingLeft: SPACING.sm },
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.danger,
  },
}));
