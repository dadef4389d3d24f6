import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../config/icons';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  headingLevel?: 1 | 2;
  icon?: IconName;
  illustration?: ReactNode;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** Says why there is nothing to show and what to do next. */
export function EmptyState({
  title,
  message,
  headingLevel = 2,
  icon,
  illustration,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration && <View aria-hidden>{illustration}</View>}
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} color="accent" size={32} />
        </View>
      )}
      <View style={layout.tightStack}>
        <Text headingLevel={headingLevel} variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children && <View style={layout.stack}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  iconTile: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentSurface,
  },
  message: { paddingHorizontal: SPACING.lg },
}));
