import type { ReactElement } from 'react';

import type { ResultStatus } from '../../services/model/plan';
import { Badge, type BadgeProps } from '../kit/Badge';

export const STATUS_BADGES: Record<ResultStatus, BadgeProps> = {
  none: { label: 'Not computed', tone: 'neutral' },
  fresh: { label: 'Fresh', tone: 'accent', icon: 'check' },
  stale: { label: 'Stale', tone: 'warning', icon: 'stale' },
};

export function StatusBadge({ status }: { status: ResultStatus }): ReactElement {
  return <Badge {...STATUS_BADGES[status]} />;
}
