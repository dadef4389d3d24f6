import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../config/theme';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { createStylesHook } from '../../hooks/ui/useTheme';
import { useCurrentToast, useShowToast } from '../../hooks/ui/useToast';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

/** Every screen has an outlet above its buttons, and the focused one shows the toast. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  if (!toast || !isFocused) return null;

  const { message, detail, isError, action } = toast;
  return (
    <View role="alert" style={styles.toast}>
      {!isCompact && (
        <Icon
          name={isError ? 'alert' : 'check'}
          color={isError ? 'summaryDanger' : 'toastAccent'}
        />
      )}
      <View style={[layout.fill, styles.text]}>
        <Text variant="detailStrong" color="onSummary" numberOfLines={isError ? undefined : 2}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color="onSummary">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        >
          <Text variant="detailStrong" color="toastAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        color="onSummarySecondary"
        size={18}
        onPress={() => showToast(null)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.toastSurface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  text: { paddingLeft: SPACING.sm, paddingVertical: SPACING.md },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
  },
}));
