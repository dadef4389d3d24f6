import { memo, type ReactElement } from 'react';

import {
  formatCount,
  formatMinutes,
  formatNumber,
  inflectNoun,
} from '../../services/model/display';
import { getResultStatus } from '../../services/model/plan';
import type { Plan } from '../../services/model/records';
import type { Batch } from '../../services/model/resultRows';
import { BudgetBar } from '../results/BudgetBar';
import { STATUS_BADGES } from '../results/StatusBadge';
import { RecordCard } from './RecordCard';

const EMPTY_BATCH: Batch = { budgetMinutes: 0, counts: [], totalPoints: 0, usedMinutes: 0 };

interface Props {
  plan: Plan;
  onOpen: (plan: Plan) => void;
  onDelete: (plan: Plan) => void;
}

export const PlanCard = memo(function PlanCard({ plan, onOpen, onDelete }: Props): ReactElement {
  const { result } = plan;
  const status = getResultStatus(plan);
  return (
    <RecordCard
      title={plan.name}
      subtitle={`${formatMinutes(plan.budgetMinutes)} · ${formatCount(plan.candidates.length, 'candidate')}`}
      figure={
        result && {
          value: formatNumber(result.totalPoints),
          unit: inflectNoun(result.totalPoints, 'point'),
        }
      }
      badge={STATUS_BADGES[status]}
      onPress={() => onOpen(plan)}
      onDelete={() => onDelete(plan)}
    >
      <BudgetBar
        candidates={result?.candidates ?? []}
        batch={result ?? EMPTY_BATCH}
        size="small"
        isStale={status === 'stale'}
      />
    </RecordCard>
  );
});
