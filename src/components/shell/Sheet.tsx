import { useCardAnimation } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Reanimated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { ToastOutlet } from './ToastOutlet';

const ENTRY_DISTANCE = 160;
const DISMISS_DISTANCE = 64;

interface Props {
  title: string;
  onDismiss: () => void;
  /** The buttons, which stay visible while the content scrolls. */
  footer: ReactNode;
  children?: ReactNode;
}

/** The content of a `transparentModal` route. */
export function Sheet({ title, onDismiss, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { current } = useCardAnimation();
  const entryOffset = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRY_DISTANCE, 0],
    extrapolate: 'clamp',
  });

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      // It returns in either case, because a form with unsaved text can refuse to close.
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.backdrop}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[
          styles.frame,
          { marginTop: insets.top + SPACING.xl, transform: [{ translateY: entryOffset }] },
        ]}
      >
        <View style={layout.column}>
          <ToastOutlet />
        </View>
        <Reanimated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.grabberArea}>
              <View style={styles.grabber} />
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.column, layout.stack]}
          >
            <Text headingLevel={1} variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={[layout.column, styles.footer]}>{footer}</View>
        </Reanimated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  frame: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  grabberArea: { alignItems: 'center', height: SPACING.xxl, paddingTop: SPACING.sm },
  grabber: { width: 36, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
  footer: { gap: SPACING.xs, paddingTop: SPACING.lg },
}));
