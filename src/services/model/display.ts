import { KIB, MIB, type Range } from '../../config/limits';
import { JOB_COLORS } from '../../config/theme';
import { parseDuration } from '../input/parseDuration';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "+4", "−6" or "0". Hermes has no `signDisplay` on iOS. */
export function formatDelta(value: number): string {
  if (value === 0) return '0';
  return (value > 0 ? '+' : '−') + formatNumber(Math.abs(value));
}

/** `noun` must have a regular plural. Hermes has no `Intl.PluralRules`. */
export function inflectNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 point" or "1,200 points". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${inflectNoun(count, noun)}`;
}

/** "90 min". */
export function formatMinutes(minutes: number): string {
  return `${formatNumber(minutes)} min`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatMinutes(minutes);
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** The echo beside a minutes field: "min" after "90", "= 90 min" after "1h30", or nothing. */
export function describeTypedDuration(text: string): string {
  const parsed = parseDuration(text);
  if (!parsed.ok) return '';
  return text === String(parsed.value) ? 'min' : `= ${formatMinutes(parsed.value)}`;
}

export function formatRange({ min, max }: Range): string {
  return `from ${formatNumber(min)} to ${formatNumber(max)}`;
}

export function formatBytes(byteCount: number): string {
  return byteCount < MIB
    ? `${formatNumber(Math.ceil(byteCount / KIB))} KiB`
    : `${formatNumber(byteCount / MIB)} MiB`;
}

/** Uses the phone's locale and time zone. */
export function formatDateTime(isoTime: string): string {
  return DATE_TIME_FORMAT.format(new Date(isoTime));
}

/** "40 min · 8 points · max 2". */
export function formatJobSummary(job: {
  minutes: number;
  points: number;
  maxCount: number;
}): string {
  return `${formatMinutes(job.minutes)} · ${formatCount(job.points, 'point')} · max ${job.maxCount}`;
}

/** "Must do" or "Must do 2". */
export function formatMustDo(minCount: number): string {
  return minCount === 1 ? 'Must do' : `Must do ${minCount}`;
}

/** Joins the parts that are present into one screen reader label. */
export function joinLabelParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function getJobColor(candidateIndex: number): string {
  return JOB_COLORS[candidateIndex % JOB_COLORS.length];
}
