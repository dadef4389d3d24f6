import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../config/theme';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { layOutBudgetBar } from '../../services/model/budgetBar';
import type { Batch } from '../../services/model/resultRows';
import type { SolverCandidate } from '../../services/solver/types';
import { Text } from '../kit/Text';

const BAR_SIZES = {
  small: { height: 14, borderRadius: 7 },
  medium: { height: 18, borderRadius: 7 },
  large: { height: 40, borderRadius: 9 },
} as const;

interface Props {
  candidates: readonly SolverCandidate[];
  batch: Batch;
  /** Only a large bar has labels. */
  size: keyof typeof BAR_SIZES;
  /** The minutes that span the full width. Defaults to the batch's budget. */
  scaleMinutes?: number;
  isOnSummary?: boolean;
  isStale?: boolean;
  /** The bar grows in whenever this changes. */
  animationKey?: string;
}

/** Uncovers its children from the left. Reanimated skips the animation under Reduce Motion. */
function GrowIn({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({ width: width * progress.get() }));
  return <Animated.View style={[styles.clip, animatedStyle]}>{children}</Animated.View>;
}

/** Hidden from screen readers, because the totals and rows around it state the same in words. */
export function BudgetBar({
  candidates,
  batch,
  size,
  scaleMinutes,
  isOnSummary = false,
  isStale = false,
  animationKey,
}: Props): ReactElement {
  const styles = useStyles();
  const [barWidth, handleLayout] = useLayoutSize('width');
  const { height, borderRadius } = BAR_SIZES[size];
  const outlineStyle = [styles.unused, isOnSummary && styles.unusedOnSummary];
  const unusedTextColor = isOnSummary ? 'onSummarySecondary' : 'textSecondary';

  const blocks = barWidth === 0 ? [] : layOutBudgetBar(candidates, batch, barWidth, scaleMinutes);
  const blockViews = blocks.map(({ left, width, color, label }, index) => (
    <View
      key={index}
      style={[
        styles.block,
        { left, width, borderRadius },
        color ? { backgroundColor: color } : outlineStyle,
      ]}
    >
      {size === 'large' && label !== '' && (
        <Text variant="tag" color={color ? 'onJob' : unusedTextColor}>
          {label}
        </Text>
      )}
    </View>
  ));

  return (
    <View aria-hidden onLayout={handleLayout} style={[{ height }, isStale && styles.stale]}>
      {batch.budgetMinutes === 0 && !scaleMinutes && (
        <View style={[styles.clip, outlineStyle, { borderRadius }]} />
      )}
      {animationKey === undefined || blocks.length === 0 ? (
        blockViews
      ) : (
        <GrowIn key={animationKey} width={barWidth}>
          {blockViews}
        </GrowIn>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  clip: { height: '100%', overflow: 'hidden' },
  block: { position: 'absolute', height: '100%', alignItems: 'center', justifyContent: 'center' },
  unused: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  unusedOnSummary: { borderColor: colors.onSummarySecondary },
  stale: { opacity: 0.5 },
}));
