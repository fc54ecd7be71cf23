import { memoize } from 'es-toolkit/function';
import { DateTime, FixedOffsetZone } from 'luxon';
import { MAX_YEAR } from '@/domain/core/fields';
import { splitDate, type DateParts } from './dateParts';
import { resolveMonthNames } from './monthNames';
import { RowError } from './rowProblem';
import type { Cell } from './rows';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1971;

export interface DateReader {
  /** A date that could be read two ways, when no other date in the file settles the order. */
  ambiguousDate: string | null;
  readDate(cell: Cell): DateTime<true>;
}

/** Returns the first two numbers of a date whose form does not say which is the month. */
function getUnorderedPair({ numbers, hasPeriods }: DateParts): [number, number] | null {
  const [first = '', second] = numbers;
  const isUnordered = numbers.length === 3 && first.length <= 2 && !hasPeriods;
  return isUnordered ? [Number(first), Number(second)] : null;
}

function inferDateOrder(dates: DateParts[]): DateOrder | undefined {
  for (const date of dates) {
    const [first, second] = getUnorderedPair(date) ?? [0, 0];
    if (first > 12 && first <= 31 && second <= 12) return 'dayFirst';
    if (second > 12 && second <= 31 && first <= 12) return 'monthFirst';
  }
  return undefined;
}

/** Returns year, month and day, or an empty list if the parts are not a date. */
function orderCalendarParts(
  parts: DateParts,
  namedMonth: number | undefined,
  order: DateOrder
): number[] {
  const [first = 0, second = 0, third = 0] = parts.numbers.map(Number);
  const startsWithYear = parts.numbers[0]?.length === 4;
  if (parts.numbers.length === 2 && namedMonth) {
    return startsWithYear ? [first, namedMonth, second] : [second, namedMonth, first];
  }
  if (parts.numbers.length !== 3 || namedMonth) return [];
  if (startsWithYear) return [first, second, third];
  return order === 'dayFirst' || parts.hasPeriods ? [third, second, first] : [third, first, second];
}

/** Reads the dates of one file. A date without a UTC offset is a wall-clock time in `timeZone`. */
export function createDateReader(
  dateTexts: string[],
  timeZone: string,
  answeredOrder?: DateOrder
): DateReader {
  const getParts = memoize(splitDate);
  const allParts = dateTexts.map((text) => getParts(text));
  const monthsByWord = resolveMonthNames([...new Set(allParts.flatMap(({ words }) => words))]);
  const inferredOrder = inferDateOrder(allParts);
  const order = inferredOrder ?? answeredOrder ?? 'dayFirst';

  const parseDate = memoize((text: string): DateTime<true> | null => {
    const parts = getParts(text);
    // The last match wins, since a leading weekday such as "mar." can resemble a month.
    const namedMonth = parts.words.map((word) => monthsByWord.get(word)).findLast(Boolean);
    const [writtenYear, month, day] = orderCalendarParts(parts, namedMonth, order);
    if (writtenYear === undefined) return null;

    const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
    if (year < MIN_YEAR || year > MAX_YEAR) return null;
    const zone =
      parts.utcOffsetMinutes === null ? timeZone : FixedOffsetZone.instance(parts.utcOffsetMinutes);
    const dateTime = DateTime.fromObject({ year, month, day, ...parts.time }, { zone });
    return dateTime.isValid ? dateTime : null;
  });

  function isAmbiguous(text: string): boolean {
    const [first, second] = getUnorderedPair(getParts(text)) ?? [0, 0];
    return first !== second && parseDate(text) !== null;
  }

  return {
    ambiguousDate: inferredOrder ? null : (dateTexts.find(isAmbiguous) ?? null),
    readDate(cell) {
      const dateTime = parseDate(cell.text);
      if (!dateTime) throw new RowError(cell.text === '' ? 'missing_value' : 'invalid_date', cell);
      return dateTime;
    },
  };
}
