import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/ui/useTheme';
import { layout } from './layout';

/** `isCentered` fills the parent, for content that is still loading. */
export function Spinner({
  label,
  isCentered = false,
}: {
  label: string;
  isCentered?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={label} color={colors.accent} style={isCentered && layout.fill} />
  );
}
