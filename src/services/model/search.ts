import type { Job } from './records';

/** Letters whose stroke or ligature is not a combining mark, so normalization leaves them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Latin, Greek and Cyrillic accents, and Arabic vowel marks. */
const ACCENT_MARKS = /[\u0300-\u036f\u064b-\u065f]/g;

function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_MARKS, '')
    .replace(/[ßæœøłđıς’]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/**
 * Indexes `jobs` once and returns a search over them. A job matches if its name or note contains
 * every word of the query, ignoring case and accents.
 */
export function createJobSearch<T extends Job>(jobs: readonly T[]): (query: string) => T[] {
  const searchKeys = jobs.map(({ name, note }) => toSearchKey(`${name} ${note}`));
  return (query) => {
    const words = toSearchKey(query).split(/\s+/);
    return jobs.filter((_job, index) => words.every((word) => searchKeys[index].includes(word)));
  };
}
