import type { ReactElement } from 'react';

import { formatMinutes } from '../../services/model/display';
import type { Shortfall } from '../../services/model/shortfall';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';

interface Props {
  shortfall: Shortfall;
  isOnSummary: boolean;
  /** The words before the suggested budget on the button. */
  actionPrefix: string;
  /** Absent where the budget cannot be changed. */
  onUseBudget?: (budgetMinutes: number) => void;
}

/** Fills a Compare column whose budget cannot hold the must-dos. */
export function ShortfallNotice({
  shortfall,
  isOnSummary,
  actionPrefix,
  onUseBudget,
}: Props): ReactElement {
  const { message, detail, suggestedBudget } = shortfall;
  return (
    <>
      <Text role="alert" variant="detailStrong" color={isOnSummary ? 'summaryDanger' : 'danger'}>
        {message}
      </Text>
      {suggestedBudget === null || !onUseBudget ? (
        <Text variant="caption" color={isOnSummary ? 'onSummarySecondary' : 'textSecondary'}>
          {detail}
        </Text>
      ) : (
        <Button
          variant="secondary"
          shape="small"
          label={`${actionPrefix} ${formatMinutes(suggestedBudget)}`}
          onPress={() => onUseBudget(suggestedBudget)}
        />
      )}
    </>
  );
}
