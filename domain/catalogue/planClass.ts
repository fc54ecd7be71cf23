import { range } from 'es-toolkit/math';
import type { OpeningCalendar } from '@/domain/business/openingHours';
import { addToDate, getWeekday, toDateTime, toLocalDate, toLocalTime } from '@/domain/core/time';
import type { NewClass } from './contracts';
import type { Activity, Series, Session } from './schemas';
import {
  buildClassSession,
  countWeeklyDates,
  expandSeries,
  getClassSpan,
  getHorizonDate,
} from './series';

export interface ClassPlan {
  sessions: Session[];
  /** One series for each weekday. */
  allSeries: Series[];
}

/** `id` is the ID of a single session, or the prefix of the IDs of its series. */
type ClassRequest = NewClass & Pick<Session, 'id' | 'instructorName'>;

/** Lists the first date of each of `weekdays`, on or after `startDate`. */
function listFirstDates(startDate: string, weekdays: number[]): string[] {
  return range(7)
    .map((days) => addToDate(startDate, { days }))
    .filter((date) => weekdays.includes(getWeekday(date)));
}

/** Builds the documents that publishing a class creates. */
export function planClass(
  { id, date, recurrence, ...template }: ClassRequest,
  activity: Activity,
  calendar: OpeningCalendar,
  now: number
): ClassPlan {
  const span = getClassSpan(template, date, calendar.timeZone);
  if (!recurrence) {
    return { sessions: [buildClassSession(id, activity, template, span)], allSeries: [] };
  }

  const { weekdays, lastDate } = recurrence;
  // A weekly class whose time has already passed today starts with its next occurrence.
  const startDate = span.startsAt > now ? date : addToDate(date, { days: 1 });
  const expansions = listFirstDates(startDate, weekdays)
    .filter((firstDate) => lastDate === null || firstDate <= lastDate)
    .map((firstDate) => ({
      ...template,
      id: `${id}-${getWeekday(firstDate)}`,
      businessId: activity.businessId,
      nextDate: firstDate,
      nextIndex: 0,
      lastIndex: lastDate === null ? null : countWeeklyDates(firstDate, lastDate) - 1,
    }))
    .map((series) => expandSeries(series, activity, calendar, getHorizonDate(date)));
  return {
    sessions: expansions.flatMap(({ sessions }) => sessions),
    allSeries: expansions.map(({ series }) => series),
  };
}

/** Proposes a single session at the next full hour, on `preferredDate` unless that is earlier. */
export function suggestNewClass(
  activity: Activity,
  preferredDate: string | undefined,
  timeZone: string,
  now: number
): NewClass {
  const nextHour = toDateTime(now, timeZone).startOf('hour').plus({ hours: 1 });
  const earliestDate = toLocalDate(nextHour.toMillis(), timeZone);
  return {
    activityId: activity.id,
    date: preferredDate && preferredDate > earliestDate ? preferredDate : earliestDate,
    startTime: toLocalTime(nextHour.toMillis(), timeZone),
    durationMin: activity.durationMin,
    capacity: activity.capacity,
    instructorId: null,
    facilityId: null,
    recurrence: null,
  };
}
