import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { joinLabelParts } from '../../services/model/display';
import { Badge, type BadgeProps } from '../kit/Badge';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';
import { SwipeToDelete } from '../kit/SwipeToDelete';
import { Text } from '../kit/Text';

/** A longer figure goes below the title, so that neither is squeezed. */
const MAX_INLINE_FIGURE_LENGTH = 7;

interface Props {
  title: string;
  subtitle: string;
  figure: { value: string; unit: string } | null;
  badge: BadgeProps;
  onPress: () => void;
  onDelete: () => void;
  /** The budget bars. */
  children: ReactNode;
}

/** A plan or a report in its list. */
export function RecordCard({
  title,
  subtitle,
  figure,
  badge,
  children,
  ...handlers
}: Props): ReactElement {
  const isStacked = useIsCompact() || (figure?.value.length ?? 0) > MAX_INLINE_FIGURE_LENGTH;
  const label = joinLabelParts(
    title,
    subtitle,
    figure && `${figure.value} ${figure.unit}`,
    badge.label,
  );
  return (
    <SwipeToDelete label={label} deleteLabel={`Delete ${title}`} {...handlers}>
      <Card>
        <View style={isStacked ? layout.attachedStack : styles.columns}>
          <View style={!isStacked && layout.fill}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {figure && (
            <View style={isStacked ? styles.inlineFigure : styles.figure}>
              <Text variant="heading">{figure.value}</Text>
              <Text variant="caption" color="textSecondary">
                {figure.unit}
              </Text>
            </View>
          )}
        </View>
        <View style={layout.attachedStack}>{children}</View>
        <Badge {...badge} />
      </Card>
    </SwipeToDelete>
  );
}

export function RecordCardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  figure: { alignItems: 'flex-end', marginTop: -3 },
  inlineFigure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  separator: { height: SPACING.md },
});
