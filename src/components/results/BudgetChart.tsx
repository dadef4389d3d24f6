import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { useTheme } from '../../hooks/ui/useTheme';
import {
  buildBudgetCurve,
  describeBudget,
  getCurveEndMinutes,
  readCurvePoints,
} from '../../services/model/budgetCurve';
import { clampToRange } from '../../services/model/plan';
import type { SelectionTable } from '../../services/solver/selectionTable';
import { buildCurvePaths, createChartScale } from './buildCurvePaths';
import { ChartAxis } from './ChartAxis';

const PLOT_HEIGHTS = { regular: 80, short: 52 };
const PLOT_INSET = 8;
/** Past this length a minute is narrower than a point, so the cursor moves in coarser steps. */
const MAX_FINE_AXIS_MINUTES = 360;

interface Props {
  table: SelectionTable;
  size: keyof typeof PLOT_HEIGHTS;
  /** The plan's budget, marked with a dot. */
  markedBudget: number;
  /** The budget under the cursor. */
  value: number;
  onChange: (budgetMinutes: number) => void;
}

/** Best points against budget. It is a slider: drag it, tap it, or adjust it with a screen reader. */
export function BudgetChart({ table, size, markedBudget, value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const height = PLOT_HEIGHTS[size];
  const [width, handleLayout] = useLayoutSize('width');

  // The axis only ever grows, so that it does not shift under a finger.
  const [endMinutes, setEndMinutes] = useState(() =>
    getCurveEndMinutes(table, Math.max(markedBudget, value)),
  );
  if (value > endMinutes) setEndMinutes(getCurveEndMinutes(table, value));

  const curve = useMemo(() => buildBudgetCurve(table, endMinutes), [table, endMinutes]);
  const scale = useMemo(
    () => createChartScale(curve, width, height, PLOT_INSET),
    [curve, width, height],
  );
  const paths = useMemo(() => buildCurvePaths(curve, scale), [curve, scale]);
  const isFineAxis = endMinutes <= MAX_FINE_AXIS_MINUTES;

  function selectBudget(budgetMinutes: number): void {
    onChange(clampToRange(budgetMinutes, { min: 0, max: endMinutes }));
  }

  function handleTouch({ x }: { x: number }): void {
    const stepMinutes = isFineAxis ? 1 : 5;
    const minutes = ((x - PLOT_INSET) / (width - 2 * PLOT_INSET)) * endMinutes;
    selectBudget(Math.round(minutes / stepMinutes) * stepMinutes);
  }

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    const stepMinutes = isFineAxis ? 5 : 15;
    selectBudget(value + (actionName === 'increment' ? stepMinutes : -stepMinutes));
  }

  const gesture = useCompetingGestures(
    // A vertical drag scrolls the screen instead.
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onActivate: handleTouch,
      onUpdate: handleTouch,
    }),
    useTapGesture({ runOnJS: true, maxDistance: 8, onActivate: handleTouch }),
  );

  function getMarkerCenter(budgetMinutes: number): { cx: number; cy: number } {
    return {
      cx: scale.getX(budgetMinutes),
      cy: scale.getY(readCurvePoints(table, budgetMinutes) ?? 0),
    };
  }
  const cursor = getMarkerCenter(value);
  const baselineY = scale.getY(0);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Best points by budget"
        aria-valuemin={0}
        aria-valuemax={endMinutes}
        aria-valuenow={value}
        aria-valuetext={describeBudget(table, value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        style={styles.chart}
      >
        <Svg aria-hidden width={width} height={height}>
          <Path d={paths.area} fill={colors.accentSurface} />
          <Line
            x1={scale.getX(0)}
            x2={scale.getX(endMinutes)}
            y1={baselineY}
            y2={baselineY}
            stroke={colors.border}
          />
          <Path
            d={paths.line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle
            {...getMarkerCenter(markedBudget)}
            r={6.5}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={3}
          />
          {value !== markedBudget && (
            <>
              <Line
                x1={cursor.cx}
                x2={cursor.cx}
                y1={0}
                y2={baselineY}
                stroke={colors.text}
                strokeDasharray="2 3"
              />
              <Circle
                {...cursor}
                r={5.5}
                fill={colors.surface}
                stroke={colors.text}
                strokeWidth={2.5}
              />
            </>
          )}
        </Svg>
        <ChartAxis tickMinutes={curve.tickMinutes} scale={scale} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ chart: { marginHorizontal: -PLOT_INSET / 2 } });
