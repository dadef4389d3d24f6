import type { StackNavigationOptions } from '@react-navigation/stack';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../config/theme';

const TRANSITION = {
  animation: 'timing',
  config: { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) },
} as const;

const SHARED_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  transitionSpec: { open: TRANSITION, close: TRANSITION },
};

export function useStackOptions(): Record<
  'screenOptions' | 'sheetOptions',
  StackNavigationOptions
> {
  const isMotionReduced = useReducedMotion();
  return {
    screenOptions: { ...SHARED_OPTIONS, animation: isMotionReduced ? 'none' : 'slide_from_right' },
    sheetOptions: {
      ...SHARED_OPTIONS,
      presentation: 'transparentModal',
      animation: isMotionReduced ? 'none' : 'fade',
      gestureEnabled: false,
      cardOverlayEnabled: false,
      cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } }),
    },
  };
}
