import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import type { CatalogJob } from '../../services/model/records';
import { CardSegment, type SegmentPosition } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Touchable } from '../kit/Touchable';
import { getJobLabel, JobSummary } from './JobSummary';

interface Props extends SegmentPosition {
  job: CatalogJob;
  onPress: (jobId: string) => void;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
}

export const CatalogJobRow = memo(function CatalogJobRow({
  job,
  onPress,
  isSelected,
  ...position
}: Props): ReactElement {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  return (
    <CardSegment {...position}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={getJobLabel(job)}
        onPress={() => onPress(job.id)}
        style={layout.row}
      >
        {isCheckbox && (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" color="onAccent" size={16} />}
          </View>
        )}
        <JobSummary job={job} />
        {!isCheckbox && <Icon name="forward" color="textSecondary" size={18} />}
      </Touchable>
    </CardSegment>
  );
});

const useStyles = createStylesHook((colors) => ({
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: RADII.pill,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
