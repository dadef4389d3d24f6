import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../config/icons';
import { RADII, SPACING, type ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export type Tone = 'accent' | 'warning' | 'neutral';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  accent: { background: 'accentSurface', foreground: 'accent' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
};

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={foreground} size={13} />}
      <Text variant="captionStrong" color={foreground} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
