import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { TEXT_VARIANTS, type ColorName, type TextVariant } from '../../config/theme';
import { useTheme } from '../../hooks/ui/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Tabular figures, for columns of numbers. */
  isTabular?: boolean;
  headingLevel?: 1 | 2;
}

function getFontStyle(variant: TextVariant): TextStyle {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return { fontFamily, fontSize, lineHeight };
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  isTabular = false,
  headingLevel,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        variantStyles[variant],
        styles[align],
        isTabular && styles.tabular,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    (Object.keys(TEXT_VARIANTS) as TextVariant[]).map((variant) => [
      variant,
      getFontStyle(variant),
    ]),
  ),
);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
