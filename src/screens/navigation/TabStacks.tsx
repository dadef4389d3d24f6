import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { EditCatalogJobScreen, NewCatalogJobScreen } from '../catalog/CatalogJobScreens';
import { CatalogListScreen } from '../catalog/CatalogListScreen';
import { PasteCatalogJobsScreen } from '../catalog/PasteCatalogJobsScreen';
import { EditCandidateScreen, NewCandidateScreen } from '../plans/CandidateScreens';
import { CatalogPickerScreen } from '../plans/CatalogPickerScreen';
import { CompareScreen } from '../plans/CompareScreen';
import { NewPlanScreen } from '../plans/NewPlanScreen';
import { PasteCandidatesScreen } from '../plans/PasteCandidatesScreen';
import { PlanDetailScreen } from '../plans/PlanDetailScreen';
import { PlanListScreen } from '../plans/PlanListScreen';
import { ResultScreen } from '../plans/ResultScreen';
import { ReportDetailScreen } from '../reports/ReportDetailScreen';
import { ReportListScreen } from '../reports/ReportListScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type {
  CatalogStackParams,
  PlansStackParams,
  ReportsStackParams,
  SettingsStackParams,
} from './routes';
import { useStackOptions } from './useStackOptions';

const Plans = createStackNavigator<PlansStackParams>();
const Catalog = createStackNavigator<CatalogStackParams>();
const Reports = createStackNavigator<ReportsStackParams>();
const Settings = createStackNavigator<SettingsStackParams>();

export function PlansStack(): ReactElement {
  return (
    <Plans.Navigator screenOptions={useStackOptions().screenOptions}>
      <Plans.Screen name="PlanList" component={PlanListScreen} />
      <Plans.Screen name="NewPlan" component={NewPlanScreen} />
      <Plans.Screen name="PlanDetail" component={PlanDetailScreen} />
      <Plans.Screen name="NewCandidate" component={NewCandidateScreen} />
      <Plans.Screen name="EditCandidate" component={EditCandidateScreen} />
      <Plans.Screen name="CatalogPicker" component={CatalogPickerScreen} />
      <Plans.Screen name="PasteCandidates" component={PasteCandidatesScreen} />
      <Plans.Screen name="Result" component={ResultScreen} />
      <Plans.Screen name="Compare" component={CompareScreen} />
    </Plans.Navigator>
  );
}

export function CatalogStack(): ReactElement {
  return (
    <Catalog.Navigator screenOptions={useStackOptions().screenOptions}>
      <Catalog.Screen name="CatalogList" component={CatalogListScreen} />
      <Catalog.Screen name="NewCatalogJob" component={NewCatalogJobScreen} />
      <Catalog.Screen name="EditCatalogJob" component={EditCatalogJobScreen} />
      <Catalog.Screen name="PasteCatalogJobs" component={PasteCatalogJobsScreen} />
    </Catalog.Navigator>
  );
}

export function ReportsStack(): ReactElement {
  return (
    <Reports.Navigator screenOptions={useStackOptions().screenOptions}>
      <Reports.Screen name="ReportList" component={ReportListScreen} />
      <Reports.Screen name="ReportDetail" component={ReportDetailScreen} />
    </Reports.Navigator>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <Settings.Navigator screenOptions={useStackOptions().screenOptions}>
      <Settings.Screen name="SettingsHome" component={SettingsScreen} />
    </Settings.Navigator>
  );
}
