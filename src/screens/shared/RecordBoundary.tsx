import { useEffect, useState, type ReactNode } from 'react';

import { useRecord } from '../../hooks/useApp';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { Plan } from '../../services/model/records';

interface Props<T> {
  record: T | null | undefined;
  children: (record: T) => ReactNode;
}

/**
 * Closes the screen when its record is deleted. During the closing transition it keeps showing
 * the record as it last was.
 */
export function RecordBoundary<T>({ record, children }: Props<T>): ReactNode {
  const closeScreen = useCloseScreen();
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  const isMissing = !record;
  useEffect(() => {
    if (isMissing) closeScreen();
  }, [isMissing, closeScreen]);

  const shownRecord = record ?? lastRecord;
  return shownRecord ? children(shownRecord) : null;
}

export function PlanBoundary({
  planId,
  children,
}: { planId: string } & Pick<Props<Plan>, 'children'>): ReactNode {
  return <RecordBoundary record={useRecord('plans', planId)}>{children}</RecordBoundary>;
}
