import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../config/icons';
import { RADII, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useTheme } from '../../hooks/ui/useTheme';
import { TONE_COLORS, type Tone } from './Badge';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** A notice that stays for as long as its condition holds. */
export function Banner({ title, message, icon = 'alert', tone = 'warning' }: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(title);
  return (
    <View style={[layout.row, styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={layout.fill}>
        <Text variant="detailStrong" color={foreground}>
          {title}
        </Text>
        <Text variant="detail" color={foreground}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
});
