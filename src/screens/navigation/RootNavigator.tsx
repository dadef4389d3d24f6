import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';

import { useTheme } from '../../hooks/ui/useTheme';
import { ExplanationSheet } from '../plans/ExplanationSheet';
import { RenamePlanSheet } from '../plans/RenamePlanSheet';
import { SaveReportSheet } from '../reports/SaveReportSheet';
import { DialogSheet } from '../shared/DialogSheet';
import { FilePreviewScreen } from '../shared/FilePreviewScreen';
import type { RootStackParams, TabParams } from './routes';
import { TabBar } from './TabBar';
import { CatalogStack, PlansStack, ReportsStack, SettingsStack } from './TabStacks';
import { useStackOptions } from './useStackOptions';

const Root = createStackNavigator<RootStackParams>();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Plans" component={PlansStack} />
      <Tab.Screen name="Catalog" component={CatalogStack} />
      <Tab.Screen name="Reports" component={ReportsStack} />
      <Tab.Screen name="Settings" component={SettingsStack} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const { screenOptions, sheetOptions } = useStackOptions();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Root.Navigator>
        <Root.Group screenOptions={screenOptions}>
          <Root.Screen name="Tabs" component={Tabs} />
          <Root.Screen name="FilePreview" component={FilePreviewScreen} />
        </Root.Group>
        <Root.Group screenOptions={sheetOptions}>
          <Root.Screen name="Dialog" component={DialogSheet} />
          <Root.Screen name="Explanation" component={ExplanationSheet} />
          <Root.Screen name="RenamePlan" component={RenamePlanSheet} />
          <Root.Screen name="SaveReport" component={SaveReportSheet} />
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
