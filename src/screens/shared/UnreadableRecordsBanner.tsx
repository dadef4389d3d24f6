import type { ReactElement } from 'react';

import { Banner } from '../../components/kit/Banner';
import { useAppState } from '../../hooks/useApp';
import { formatCount } from '../../services/model/display';

export function UnreadableRecordsBanner(): ReactElement | null {
  const unreadableCount = useAppState(({ unreadableKeys }) => unreadableKeys.length);
  if (unreadableCount === 0) return null;
  return (
    <Banner
      title={`${formatCount(unreadableCount, 'record')} can’t be read`}
      message="Hourful leaves unreadable records untouched. Restoring a backup can replace them."
    />
  );
}
