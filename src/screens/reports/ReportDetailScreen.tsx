import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BudgetColumns } from '../../components/comparison/BudgetColumns';
import { ComparisonList } from '../../components/comparison/ComparisonList';
import { Button, ButtonRow } from '../../components/kit/Button';
import { IconButton } from '../../components/kit/IconButton';
import { Text } from '../../components/kit/Text';
import { ResultList } from '../../components/results/ResultList';
import { ResultSummary } from '../../components/results/ResultSummary';
import { Screen } from '../../components/shell/Screen';
import { SPACING } from '../../config/theme';
import { useRecord, useServices } from '../../hooks/useApp';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useTask } from '../../hooks/useTask';
import { formatDateTime } from '../../services/model/display';
import type { Report } from '../../services/model/records';
import { exportReport } from '../../services/store/exportFile';
import type { FileType } from '../../services/types';
import type { ScreenProps } from '../navigation/routes';
import { RecordBoundary } from '../shared/RecordBoundary';

function ExportButtons({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const [isPending, setIsPending] = useState(false);
  const runTask = useTask(setIsPending);
  const [lastType, setLastType] = useState<FileType | null>(null);

  function renderButton(type: FileType, label: string): ReactElement {
    async function exportFile(): Promise<void> {
      setLastType(type);
      navigation.navigate('FilePreview', { file: await exportReport(services, report, type) });
    }
    return (
      <Button
        label={label}
        variant={type === 'pdf' ? 'primary' : 'secondary'}
        isBusy={isPending && type === lastType}
        isDisabled={isPending && type !== lastType}
        onPress={() => runTask(exportFile)}
      />
    );
  }

  return (
    <ButtonRow>
      {renderButton('csv', 'CSV')}
      {renderButton('json', 'JSON')}
      {renderButton('pdf', 'Export PDF')}
    </ButtonRow>
  );
}

function ReportContent({ report }: { report: Report }): ReactElement {
  const { candidates, resultA, resultB } = report;
  const heading = (
    <View style={styles.heading}>
      <Text variant="heading">{report.title}</Text>
      <Text variant="detail" color="textSecondary">
        Saved {formatDateTime(report.createdAt)}
      </Text>
    </View>
  );

  if (!resultB) {
    const summary = <ResultSummary candidates={candidates} result={resultA} />;
    return (
      <ResultList
        candidates={candidates}
        batch={resultA}
        header={
          <>
            {heading}
            {summary}
          </>
        }
      />
    );
  }
  return (
    <ComparisonList
      candidates={candidates}
      batchA={resultA}
      batchB={resultB}
      header={
        <>
          {heading}
          <BudgetColumns
            candidates={candidates}
            maxPoints={Math.max(resultA.totalPoints, resultB.totalPoints)}
            sideA={{ title: 'Budget A', budgetMinutes: resultA.budgetMinutes, batch: resultA }}
            sideB={{ title: 'Budget B', budgetMinutes: resultB.budgetMinutes, batch: resultB }}
          />
        </>
      }
    />
  );
}

export function ReportDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReportDetail'>): ReactElement {
  const { confirmDeleteReport } = useConfirmedDelete();
  return (
    <RecordBoundary record={useRecord('reports', route.params.reportId)}>
      {(report) => (
        <Screen
          title="Report"
          onBack={navigation.goBack}
          headerAction={
            <IconButton
              icon="delete"
              label="Delete report"
              color="danger"
              size={22}
              onPress={() => confirmDeleteReport(report)}
            />
          }
          footer={<ExportButtons report={report} />}
        >
          <ReportContent key={report.id} report={report} />
        </Screen>
      )}
    </RecordBoundary>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
