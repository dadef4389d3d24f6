import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { RecordCardSeparator } from '../../components/cards/RecordCard';
import { ReportCard } from '../../components/cards/ReportCard';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { SectionHeader } from '../../components/kit/SectionHeader';
import { Screen } from '../../components/shell/Screen';
import { CARD_LIST_PROPS, ScrollContent } from '../../components/shell/ScrollContent';
import { CAPS } from '../../config/limits';
import { useAppState } from '../../hooks/useApp';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import type { Report } from '../../services/model/records';
import type { ScreenProps } from '../navigation/routes';

export function ReportListScreen({ navigation }: ScreenProps<'ReportList'>): ReactElement {
  const reports = useAppState((state) => state.reports);
  const { confirmDeleteReport } = useConfirmedDelete();
  const openReport = useCallback(
    ({ id }: Report) => navigation.navigate('ReportDetail', { reportId: id }),
    [navigation],
  );

  return (
    <Screen title="Reports">
      {reports.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="reports"
            title="No reports yet"
            message="Compute a plan and press “Save report”. It stays here as it was, ready to share as a PDF, CSV or JSON."
          >
            <Button
              label="Go to Plans"
              variant="secondary"
              onPress={() => navigation.navigate('Plans')}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <FlatList
          {...CARD_LIST_PROPS}
          data={reports}
          renderItem={({ item }) => (
            <ReportCard report={item} onOpen={openReport} onDelete={confirmDeleteReport} />
          )}
          ItemSeparatorComponent={RecordCardSeparator}
          ListHeaderComponent={
            <SectionHeader title={`Saved reports · ${reports.length} of ${CAPS.reports}`} />
          }
        />
      )}
    </Screen>
  );
}
