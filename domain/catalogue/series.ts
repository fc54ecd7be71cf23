import type { OpeningCalendar } from '@/domain/business/openingHours';
import { addToDate, countDays, MINUTE_MS, toTimestamp } from '@/domain/core/time';
import type { TimeSpan } from '@/domain/core/timeSpan';
import { MAX_ADVANCE_DAYS } from './limits';
import type { Activity, Series, Session } from './schemas';

/** How far ahead the sessions of a series exist. */
export const SERIES_HORIZON_WEEKS = 12;

type ClassTemplate = Pick<
  Series,
  'facilityId' | 'instructorId' | 'instructorName' | 'startTime' | 'durationMin' | 'capacity'
>;

interface Occurrence extends TimeSpan {
  index: number;
  date: string;
}

export function getHorizonDate(localDate: string): string {
  return addToDate(localDate, { weeks: SERIES_HORIZON_WEEKS });
}

/** The latest date on which a session can exist: the horizon of a series that starts latest. */
export function getLastReservableDate(today: string): string {
  return getHorizonDate(addToDate(today, { days: MAX_ADVANCE_DAYS }));
}

/** The start is wall-clock time in `timeZone`; the duration is elapsed time. */
export function getClassSpan(
  { startTime, durationMin }: Pick<ClassTemplate, 'startTime' | 'durationMin'>,
  localDate: string,
  timeZone: string
): TimeSpan {
  const startsAt = toTimestamp(localDate, startTime, timeZone);
  return { startsAt, endsAt: startsAt + durationMin * MINUTE_MS };
}

export function countWeeklyDates(firstDate: string, lastDate: string): number {
  return Math.max(0, Math.ceil(countDays({ from: firstDate, to: lastDate }) / 7));
}

/** Lists the occurrences through `lastDate` whose sessions have not been created yet. */
export function listPendingOccurrences(
  series: Series,
  lastDate: string,
  timeZone: string
): Occurrence[] {
  const { nextDate, nextIndex, lastIndex } = series;
  if (nextDate === null) return [];
  const remainingCount = lastIndex === null ? Infinity : lastIndex - nextIndex + 1;
  const length = Math.min(remainingCount, countWeeklyDates(nextDate, lastDate));
  return Array.from({ length }, (_, weeks) => {
    const date = addToDate(nextDate, { weeks });
    return { index: nextIndex + weeks, date, ...getClassSpan(series, date, timeZone) };
  });
}

export function buildClassSession(
  id: string,
  activity: Activity,
  template: ClassTemplate,
  span: TimeSpan
): Session {
  return {
    id,
    businessId: activity.businessId,
    activityId: activity.id,
    facilityId: template.facilityId,
    seriesId: null,
    seriesIndex: null,
    instructorId: template.instructorId,
    instructorName: template.instructorName,
    name: activity.name,
    sport: activity.sport,
    priceCents: activity.priceCents,
    startsAt: span.startsAt,
    endsAt: span.endsAt,
    capacity: template.capacity,
    bookedCount: 0,
    waitlistCount: 0,
    status: 'scheduled',
  };
}

function advanceSeries(series: Series, lastCreated: Occurrence | undefined): Series {
  if (!lastCreated) return series;
  const isComplete = lastCreated.index === series.lastIndex;
  return {
    ...series,
    nextIndex: lastCreated.index + 1,
    nextDate: isComplete ? null : addToDate(lastCreated.date, { weeks: 1 }),
  };
}

/** Builds the pending sessions through `lastDate`, except on closed dates, and the advanced series. */
export function expandSeries(
  series: Series,
  activity: Activity,
  calendar: OpeningCalendar,
  lastDate: string
): { series: Series; sessions: Session[] } {
  const occurrences = listPendingOccurrences(series, lastDate, calendar.timeZone);
  const sessions = occurrences
    .filter(({ date }) => !calendar.closedDates.includes(date))
    .map((occurrence) => ({
      ...buildClassSession(`${series.id}_${occurrence.index}`, activity, series, occurrence),
      seriesId: series.id,
      seriesIndex: occurrence.index,
    }));
  return { series: advanceSeries(series, occurrences.at(-1)), sessions };
}
