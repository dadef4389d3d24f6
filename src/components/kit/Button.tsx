import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '../../config/icons';
import { RADII, SIZES, SPACING, type ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accent' },
  plain: { foreground: 'accent' },
  destructive: { background: 'danger', foreground: 'onDanger' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return {
    background: variant === 'plain' ? undefined : 'surfaceMuted',
    foreground: 'textSecondary',
  };
}

interface Props {
  label: string;
  /** Shown in place of `label`, which a screen reader still hears. */
  shortLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `floating` is the rounded button over a list. */
  shape?: 'regular' | 'small' | 'floating';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  shortLabel,
  onPress,
  variant = 'primary',
  shape = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[shape],
        variant === 'primary' && styles.primary,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={foreground} size={18} />}
        <Text
          variant={shape === 'small' ? 'smallButton' : 'button'}
          color={foreground}
          align="center"
          style={layout.shrink}
        >
          {shortLabel ?? label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

/** Buttons side by side, with the primary one widest. They stack where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  // The label keeps its space under the spinner, so that the button keeps its size.
  hidden: { opacity: 0 },
  primary: { flexGrow: 6 },
  regular: { minHeight: SIZES.button, paddingHorizontal: SPACING.lg },
  small: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  floating: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
