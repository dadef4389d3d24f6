import type { ReactElement } from 'react';

import { ICONS, type IconName } from '../../config/icons';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/ui/useTheme';

interface Props {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
