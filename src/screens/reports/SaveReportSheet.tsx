import type { ReactElement } from 'react';

import { useShowToast } from '../../hooks/ui/useToast';
import { useActions } from '../../hooks/useApp';
import { reportTitleFieldSchema } from '../../services/model/forms';
import type { ScreenProps } from '../navigation/routes';
import { TextPromptSheet } from '../shared/TextPromptSheet';

export function SaveReportSheet({ navigation, route }: ScreenProps<'SaveReport'>): ReactElement {
  const { planId, kind, defaultTitle } = route.params;
  const actions = useActions();
  const showToast = useShowToast();

  function openReport(reportId: string): void {
    // `initial: false` keeps the list below the report, also on the tab's first visit.
    const params = { screen: 'ReportDetail', params: { reportId }, initial: false } as const;
    navigation.navigate('Tabs', { screen: 'Reports', params }, { pop: true });
  }

  async function saveReport(title: string): Promise<void> {
    const reportId = await actions.saveReport(planId, kind, title);
    showToast({
      message: 'Report saved',
      action: { label: 'Open', onPress: () => openReport(reportId) },
    });
  }

  return (
    <TextPromptSheet
      title={kind === 'batch' ? 'Save report' : 'Save comparison report'}
      message="A report keeps these numbers as they are now, whatever happens to the plan."
      fieldLabel="Title"
      initialText={defaultTitle}
      schema={reportTitleFieldSchema}
      onSave={saveReport}
    />
  );
}
