import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/kit/Icon';
import { layout } from '../../components/kit/layout';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import type { IconName } from '../../config/icons';
import { SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/ui/useTheme';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Plans: 'plans',
  Catalog: 'catalog',
  Reports: 'reports',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';

          function handlePress(): void {
            // The selected tab's stack listens to this event and returns to its first screen.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name);
          }

          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={handlePress}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name as keyof TabParams]} color={color} size={24} />
              <Text variant="tag" color={color}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
}));
