import { memo, type ReactElement } from 'react';

import {
  formatDateTime,
  formatDelta,
  formatNumber,
  inflectNoun,
} from '../../services/model/display';
import type { Report } from '../../services/model/records';
import { formatBudgets } from '../../services/model/report';
import { BudgetBar } from '../results/BudgetBar';
import { RecordCard } from './RecordCard';

interface Props {
  report: Report;
  onOpen: (report: Report) => void;
  onDelete: (report: Report) => void;
}

export const ReportCard = memo(function ReportCard({
  report,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const { candidates, resultA, resultB } = report;
  const results = resultB ? [resultA, resultB] : [resultA];
  const scaleMinutes = Math.max(...results.map(({ budgetMinutes }) => budgetMinutes));
  const points = resultB ? resultB.totalPoints - resultA.totalPoints : resultA.totalPoints;
  const budgets = formatBudgets(resultA.budgetMinutes, resultB?.budgetMinutes);
  return (
    <RecordCard
      title={report.title}
      subtitle={formatDateTime(report.createdAt)}
      figure={{
        value: resultB ? formatDelta(points) : formatNumber(points),
        unit: inflectNoun(Math.abs(points), 'point'),
      }}
      badge={{ label: `${resultB ? 'Comparison' : 'Batch'} · ${budgets}`, tone: 'neutral' }}
      onPress={() => onOpen(report)}
      onDelete={() => onDelete(report)}
    >
      {results.map((result, index) => (
        <BudgetBar
          key={index}
          candidates={candidates}
          batch={result}
          size="small"
          scaleMinutes={scaleMinutes}
        />
      ))}
    </RecordCard>
  );
});
