import { sortBy } from 'es-toolkit/array';
import { Duration } from 'luxon';
import {
  addToDate,
  DAY_MS,
  getWeekday,
  HOUR_MS,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from '@/domain/core/time';
import { hasOverlap, type TimeSpan } from '@/domain/core/timeSpan';
import type { Business, OpeningSpan } from './schemas';

export const DEFAULT_OPENING_TIMES = { opensAt: '08:00', closesAt: '22:00' };

export type OpeningCalendar = Pick<Business, 'timeZone' | 'openingHours' | 'closedDates'>;

export function isOvernight({ opensAt, closesAt }: OpeningSpan): boolean {
  return closesAt <= opensAt;
}

export function listWeekdaySpans(openingHours: OpeningSpan[], weekday: number): OpeningSpan[] {
  return sortBy(
    openingHours.filter((span) => span.weekday === weekday),
    ['opensAt']
  );
}

function toDayOffsetMs(localTime: string): number {
  return Duration.fromISOTime(localTime).toMillis();
}

/** Positions a span on a nominal timeline of 24-hour days, in week number `weekIndex`. */
function toWeekOffsets(span: OpeningSpan, weekIndex: number): TimeSpan {
  const dayStart = (weekIndex * 7 + span.weekday) * DAY_MS;
  return {
    startsAt: dayStart + toDayOffsetMs(span.opensAt),
    endsAt: dayStart + toDayOffsetMs(span.closesAt) + (isOvernight(span) ? DAY_MS : 0),
  };
}

/** Compares with the adjacent weeks too, since Sunday night may run into Monday. */
function hasWeeklyOverlap(first: OpeningSpan, second: OpeningSpan): boolean {
  return [-1, 0, 1].some((weekIndex) =>
    hasOverlap(toWeekOffsets(first, 0), toWeekOffsets(second, weekIndex))
  );
}

export function listOverlappingSpans(spans: OpeningSpan[]): OpeningSpan[] {
  return spans.filter((span, index) =>
    spans.some((other, otherIndex) => otherIndex !== index && hasWeeklyOverlap(span, other))
  );
}

/**
 * Splits a span around a break in its middle, or returns null if it is too short. The break lies
 * before midnight, so that both parts open on the same weekday.
 */
export function splitAtBreak(span: OpeningSpan): OpeningSpan[] | null {
  const startMs = toDayOffsetMs(span.opensAt);
  const endMs = isOvernight(span) ? DAY_MS : toDayOffsetMs(span.closesAt);
  const breakStartMs = Math.floor((startMs + endMs) / 2 / HOUR_MS) * HOUR_MS;
  const breakEndMs = breakStartMs + HOUR_MS;
  if (breakStartMs <= startMs || breakEndMs >= endMs) return null;
  return [
    { ...span, closesAt: toLocalTime(breakStartMs, 'utc') },
    { ...span, opensAt: toLocalTime(breakEndMs, 'utc') },
  ];
}

/** Lists the periods that start on `localDate`. An overnight period belongs to its opening date. */
export function listOpenPeriods(calendar: OpeningCalendar, localDate: string): TimeSpan[] {
  if (calendar.closedDates.includes(localDate)) return [];
  return listWeekdaySpans(calendar.openingHours, getWeekday(localDate)).map((span) => {
    const closingDate = isOvernight(span) ? addToDate(localDate, { days: 1 }) : localDate;
    return {
      startsAt: toTimestamp(localDate, span.opensAt, calendar.timeZone),
      endsAt: toTimestamp(closingDate, span.closesAt, calendar.timeZone),
    };
  });
}

/** Returns the period that contains `timestamp`, or null when the club is closed then. */
export function findOpenPeriod(calendar: OpeningCalendar, timestamp: number): TimeSpan | null {
  const localDate = toLocalDate(timestamp, calendar.timeZone);
  const periods = [addToDate(localDate, { days: -1 }), localDate].flatMap((date) =>
    listOpenPeriods(calendar, date)
  );
  return (
    periods.find(({ startsAt, endsAt }) => startsAt <= timestamp && timestamp < endsAt) ?? null
  );
}

export function isOpenAt(calendar: OpeningCalendar, timestamp: number): boolean {
  return findOpenPeriod(calendar, timestamp) !== null;
}
