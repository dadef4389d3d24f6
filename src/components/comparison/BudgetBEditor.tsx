import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { describeTypedDuration } from '../../services/model/display';
import { InlineBudgetInput } from '../fields/InlineBudgetInput';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

interface Props {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onFinishEditing: () => void;
}

export function BudgetBEditor({ isInvalid, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <InlineBudgetInput
        {...inputProps}
        label="Budget B"
        variant="bodyStrong"
        color="onSummary"
        suffix={
          <Text variant="detail" color="onSummarySecondary">
            {describeTypedDuration(inputProps.text)}
          </Text>
        }
        idleAccessory={
          <View style={styles.editIcon}>
            <Icon name="edit" color="onSummary" size={16} />
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingLeft: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.summaryField,
  },
  invalid: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.summaryDanger },
  editIcon: { paddingRight: SPACING.md },
}));
