import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 40;

interface Props<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  getText: (value: Value) => string;
  /** The screen reader's label, where the text alone is ambiguous. */
  getLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row of chips, of which at most one is selected. */
export function ChoiceRow<Value extends string | number>({
  label,
  values,
  selectedValue,
  getText,
  getLabel = getText,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="smallButton" color={isSelected ? 'onAccent' : 'text'} align="center">
                {getText(value)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  // The gaps between chips belong to the touch targets.
  target: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: 3,
    paddingVertical: (SIZES.touchTarget - CHIP_HEIGHT) / 2,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
