import type { ReactElement } from 'react';

import { formatMinutes } from '../../services/model/display';
import type { Shortfall } from '../../services/model/shortfall';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';

interface Props {
  shortfall: Shortfall;
  isOnSummary: boolean;
  onUseBudget: (budgetMinutes: number) => void;
}

/** Fills a Compare column whose budget cannot hold the must-dos. */
export function ShortfallNotice({
  shortfall,
  isOnSummary,

  onUseBudget,
}: Props): ReactElement {
  const { message, detail, suggestedBudget } = shortfall;
  return (
    <>
      <Text role="alert" variant="detailStrong" color={isOnSummary ? 'summaryDanger' : 'danger'}>
        {message}
      </Text>
      {suggestedBudget === null ? (
        <Text variant="caption" color={isOnSummary ? 'onSummarySecondary' : 'textSecondary'}>
          {detail}
        </Text>
      ) : (
        <Button
          variant="secondary"
          shape="small"
          label={`Use ${formatMinutes(suggestedBudget)}`}
          onPress={() => onUseBudget(suggestedBudget)}
        />
      )}
    </>
  );
}
