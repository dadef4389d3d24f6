import { CAPS } from '../../src/config/limits';
import type { Job, Records } from '../../src/services/model/records';
import { createRandomInteger } from './random';
import { createRecordFactory } from './recordFactory';

const NAME_LENGTH = 30;
const NOTE_LENGTH = 100;
const LATIN_FILLER = ' review and tidy the weekly notes';

interface Options {
  /** The share of each record cap to fill. Every plan has 64 candidates. */
  fraction?: number;
  /** Pads names and notes to their lengths. */
  filler?: string;
}

/** Every cap full, with 30-character names and 100-character notes. */
export function buildFullRecords({ fraction = 1, filler = LATIN_FILLER }: Options = {}): Records {
  const factory = createRecordFactory('f011');
  const getRandomInteger = createRandomInteger(7);

  const padText = (text: string, length: number): string =>
    Array.from(text + filler.repeat(length))
      .slice(0, length)
      .join('')
      .trim();

  function buildList<T>(count: number, buildItem: (number: number) => T): T[] {
    return Array.from({ length: Math.round(count) }, (_item, index) => buildItem(index + 1));
  }

  const buildJob = (number: number): Job => ({
    name: padText(`Job ${number}`, NAME_LENGTH),
    minutes: getRandomInteger(5, 90),
    points: getRandomInteger(1, 100),
    maxCount: getRandomInteger(1, 5),
    note: padText('Note:', NOTE_LENGTH),
  });

  const plans = buildList(CAPS.plans * fraction, (number) =>
    factory.buildComputedPlan({
      name: padText(`Plan ${number}`, NAME_LENGTH),
      budgetMinutes: 1440,
      candidates: buildList(CAPS.candidates, buildJob),
    }),
  );
  return {
    plans,
    catalogJobs: buildList(CAPS.catalogJobs * fraction, buildJob).map(factory.buildCatalogJob),
    reports: buildList(CAPS.reports * fraction, (number) =>
      factory.buildReport(plans[(number - 1) % plans.length], number % 2 === 1 ? 720 : undefined),
    ),
  };
}
