import { memoize } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { splitDate } from './dateParts';

const LANGUAGES = 'en es pt de fr it nl ca sv da nb pl cs sk hr ro hu tr fi el ru uk id'.split(' ');

/** Abbreviations in use that are not a prefix of the month's name. */
const IRREGULAR_ABBREVIATIONS: Record<string, number> = { mrz: 3, mrt: 3 };

/** Many languages inflect the month when it follows a day. */
const MONTH_FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'long' },
  { month: 'short' },
  { month: 'long', day: 'numeric' },
  { month: 'short', day: 'numeric' },
];

/** Luxon's `Info.months` relies on `formatToParts`, which mislabels months in Hermes on iOS. */
function listMonthNames(language: string, options: Intl.DateTimeFormatOptions): string[] {
  const dateFormat = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  return range(12).map((monthIndex) => {
    const { words } = splitDate(dateFormat.format(Date.UTC(2000, monthIndex)));
    return words.at(-1) ?? '';
  });
}

const listMonthSpellings = memoize((language: string): string[][] =>
  MONTH_FORMATS.map((options) => listMonthNames(language, options))
);

function findMonth(word: string, language: string): number | undefined {
  const months = new Set<number>();
  for (const names of listMonthSpellings(language)) {
    names.forEach((name, index) => name.startsWith(word) && months.add(index + 1));
  }
  return months.size === 1 ? [...months][0] : IRREGULAR_ABBREVIATIONS[word];
}

/**
 * Maps the normalized words of one file's dates to month numbers. It uses the language that knows
 * the most of them, since "lis" is November in Polish and October in Croatian.
 */
export function resolveMonthNames(words: string[]): Map<string, number> {
  let bestMonths = new Map<string, number>();
  for (const language of LANGUAGES) {
    if (bestMonths.size === words.length) break;
    const months = new Map<string, number>();
    for (const word of words) {
      const month = findMonth(word, language);
      if (month) months.set(word, month);
    }
    if (months.size > bestMonths.size) bestMonths = months;
  }
  return bestMonths;
}
