import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';

interface CardProps extends ViewProps {
  tone?: 'surface' | 'summary';
}

export function Card({ tone = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...viewProps} />;
}

export interface SegmentPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

export function getSegmentPosition(index: number, itemCount: number): Required<SegmentPosition> {
  return { isFirst: index === 0, isLast: index === itemCount - 1 };
}

/** One row of a card. Rows are separate views, so that a list can virtualize and reorder them. */
export function CardSegment({
  isFirst = false,
  isLast = false,
  isLifted = false,
  children,
}: SegmentPosition & { isLifted?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        styles.surface,
        isFirst && styles.first,
        isLast && styles.last,
        isLifted && [styles.first, styles.last, styles.lifted],
      ]}
    >
      {children}
      {!isLast && !isLifted && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  surface: { backgroundColor: colors.surface },
  summary: { backgroundColor: colors.summarySurface },
  segment: { paddingHorizontal: SPACING.lg },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  lifted: {
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  divider: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
