import { sortBy } from 'es-toolkit/array';
import { addToDate, getWeekday, toLocalDate, toTimestamp } from '@/domain/core/time';
import type { Business, OpeningSpan } from './schemas';
import type { TimeSpan } from './timeSpan';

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
