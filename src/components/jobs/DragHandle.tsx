import { useRef, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { SIZES, SPACING } from '../../config/theme';
import { Icon } from '../kit/Icon';
import { Touchable } from '../kit/Touchable';

/** A press that ends within this distance is a tap, not a drag. */
const MAX_TAP_DISTANCE = 8;

/** Drags its row. A tap is the alternative for users who cannot drag. */
export function DragHandle({ label, onTap }: { label: string; onTap: () => void }): ReactElement {
  const startDrag = useReorderableDrag();
  const pressRef = useRef<{ startY: number; frameId: number } | null>(null);

  // A drag that starts after its touch has ended never finishes. Waiting a frame lets a release
  // that is already queued cancel it.
  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressRef.current = {
      startY: nativeEvent.pageY,
      frameId: requestAnimationFrame(() => startDrag()),
    };
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const press = pressRef.current;
    pressRef.current = null;
    if (press) cancelAnimationFrame(press.frameId);
    // A screen reader's press has no coordinates, so this comparison is false for it.
    const wasDragged =
      press !== null && Math.abs(nativeEvent.pageY - press.startY) > MAX_TAP_DISTANCE;
    if (!wasDragged) onTap();
  }

  return (
    <Touchable label={label} onPressIn={handlePressIn} onPress={handlePress} style={styles.handle}>
      <Icon name="drag" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZES.touchTarget,
    marginRight: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
