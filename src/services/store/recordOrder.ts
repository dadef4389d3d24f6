import type { RecordKind, RecordTypes } from '../model/records';

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  return compareCodeUnits(second.createdAt, first.createdAt);
}

const COMPARATORS: {
  [Kind in RecordKind]: (first: RecordTypes[Kind], second: RecordTypes[Kind]) => number;
} = {
  plans: compareNewestFirst,
  catalogJobs: (first, second) => NAME_COLLATOR.compare(first.name, second.name),
  reports: compareNewestFirst,
};

/** Sorts `records` in place. Ids break ties, so that the order is the same after a restart. */
export function sortRecords<Kind extends RecordKind>(
  kind: Kind,
  records: RecordTypes[Kind][],
): RecordTypes[Kind][] {
  const compare = COMPARATORS[kind];
  return records.sort(
    (first, second) => compare(first, second) || compareCodeUnits(first.id, second.id),
  );
}
