import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Report } from '../../services/model/records';
import type { ExportedFile } from '../../services/types';

type PlanParams = { planId: string };

export type PlansStackParams = {
  PlanList: undefined;
  NewPlan: undefined;
  PlanDetail: PlanParams;
  NewCandidate: PlanParams;
  EditCandidate: PlanParams & { candidateId: string };
  CatalogPicker: PlanParams;
  PasteCandidates: PlanParams;
  Result: PlanParams;
  Compare: PlanParams;
};

export type CatalogStackParams = {
  CatalogList: undefined;
  NewCatalogJob: undefined;
  EditCatalogJob: { jobId: string };
  PasteCatalogJobs: undefined;
};

export type ReportsStackParams = {
  ReportList: undefined;
  ReportDetail: { reportId: string };
};

export type SettingsStackParams = { SettingsHome: undefined };

export type TabParams = {
  Plans: NavigatorScreenParams<PlansStackParams> | undefined;
  Catalog: NavigatorScreenParams<CatalogStackParams> | undefined;
  Reports: NavigatorScreenParams<ReportsStackParams> | undefined;
  Settings: undefined;
};

/** The tabs, and the routes that cover them. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  FilePreview: { file: ExportedFile };
  Dialog: undefined;
  Explanation: PlanParams & { candidateIndex: number };
  RenamePlan: PlanParams;
  SaveReport: PlanParams & { kind: Report['kind']; defaultTitle: string };
};

/** Route names are unique. A screen reaches those of its own stack and of the navigators above. */
type AllParams = RootStackParams &
  TabParams &
  PlansStackParams &
  CatalogStackParams &
  ReportsStackParams &
  SettingsStackParams;

export type ScreenProps<Name extends keyof AllParams> = StackScreenProps<AllParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types `useNavigation` from this interface.
    interface RootParamList extends AllParams {}
  }
}
