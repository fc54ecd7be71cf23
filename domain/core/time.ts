import { DateTime, Info, type DurationLike } from 'luxon';
import type { TimeSpan } from './timeSpan';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Luxon's name for the time zone of the device. */
export const DEVICE_TIME_ZONE = 'default';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export type CalendarUnit = 'day' | 'week' | 'month';

/** A range of local dates that includes both ends. */
export interface DateRange {
  from: string;
  to: string;
}

function formatIsoDate(dateTime: DateTime): string {
  const isoDate = dateTime.toISODate();
  if (isoDate === null) throw new RangeError(`Invalid date: ${dateTime.invalidExplanation}`);
  return isoDate;
}

function parseLocalDate(localDate: string): DateTime {
  return DateTime.fromISO(localDate, { zone: 'utc' });
}

export function getDeviceTimeZone(): string {
  return DateTime.local().zoneName;
}

/** An older phone may lack a club's zone. It then uses its own, which is the same near the club. */
function resolveTimeZone(timeZone: string): string {
  return Info.normalizeZone(timeZone).isValid ? timeZone : DEVICE_TIME_ZONE;
}

export function toDateTime(timestamp: number, timeZone: string, locale = 'en-US'): DateTime {
  return DateTime.fromMillis(timestamp, { zone: resolveTimeZone(timeZone), locale });
}

export function toLocalDate(timestamp: number, timeZone: string): string {
  return formatIsoDate(toDateTime(timestamp, timeZone));
}

/** Converts an exclusive end to the last date that it includes. */
export function toLastDate(endTimestamp: number, timeZone: string): string {
  return toLocalDate(endTimestamp - 1, timeZone);
}

export function toLocalTime(timestamp: number, timeZone: string): string {
  return toDateTime(timestamp, timeZone).toFormat('HH:mm');
}

export function toTimestamp(localDate: string, localTime: string, timeZone: string): number {
  return DateTime.fromISO(`${localDate}T${localTime}`, {
    zone: resolveTimeZone(timeZone),
  }).toMillis();
}

export function getDayStart(localDate: string, timeZone: string): number {
  return toTimestamp(localDate, '00:00', timeZone);
}

export function addToDate(localDate: string, duration: DurationLike): string {
  return formatIsoDate(parseLocalDate(localDate).plus(duration));
}

export function getWeekday(localDate: string): number {
  return parseLocalDate(localDate).weekday;
}

export function getDayOfMonth(localDate: string): number {
  return Number(localDate.slice(-2));
}

/** Returns the day, Monday-to-Sunday week or month that contains `localDate`. */
export function getCalendarRange(localDate: string, unit: CalendarUnit): DateRange {
  const date = parseLocalDate(localDate);
  return { from: formatIsoDate(date.startOf(unit)), to: formatIsoDate(date.endOf(unit)) };
}

export function countDays({ from, to }: DateRange): number {
  return parseLocalDate(to).diff(parseLocalDate(from), 'days').days + 1;
}

/** Counts the days from `startDate` up to, but not including, `endDate`. */
export function countDaysUntil(startDate: string, endDate: string): number {
  return countDays({ from: startDate, to: endDate }) - 1;
}

export function isValidRange(range: DateRange, maxDayCount: number): boolean {
  return range.from <= range.to && countDays(range) <= maxDayCount;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, days) => addToDate(range.from, { days }));
}

export function toTimeSpan(range: DateRange, timeZone: string): TimeSpan {
  return {
    startsAt: getDayStart(range.from, timeZone),
    endsAt: getDayStart(addToDate(range.to, { days: 1 }), timeZone),
  };
}
