import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';

const BAR_HEIGHT = 8;

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.min(100, Math.round(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      {fraction > 0 && <View style={[styles.fill, { width: `${percentage}%` }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
