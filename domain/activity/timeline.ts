import { groupBy, orderBy, uniq } from 'es-toolkit/array';
import type { Sport } from '@/domain/core/sports';
import { DAY_MS } from '@/domain/core/time';
import type { WorkoutLog } from '@/domain/train/schemas';
import { memoizeOnLogs } from './memoizeOnLogs';

const REFERENCE_MONDAY = Date.parse('1970-01-05');

/** Logs by the local date on which they happened. No lookup scans the whole history. */
export interface Timeline {
  /** Newest first. */
  logs: WorkoutLog[];
  /** Most recently practised first. */
  sports: Sport[];
  listDayLogs(date: string): WorkoutLog[];
  /** Returns the logs of the Monday-to-Sunday week that contains `date`. */
  listWeekLogs(date: string): WorkoutLog[];
  /** Counts consecutive weeks with a log. The week of `today` can extend a streak, but not end it. */
  countStreakWeeks(today: string): number;
}

function getWeekIndex(date: string): number {
  return Math.floor((Date.parse(date) - REFERENCE_MONDAY) / (7 * DAY_MS));
}

function buildTimeline(unorderedLogs: WorkoutLog[]): Timeline {
  const logs = orderBy(unorderedLogs, ['date', 'startedAt', 'id'], ['desc', 'desc', 'desc']);
  const logsByDate = groupBy(logs, (log) => log.date);
  const logsByWeekIndex = groupBy(logs, (log) => getWeekIndex(log.date));

  function countStreakWeeks(today: string): number {
    const currentWeekIndex = getWeekIndex(today);
    let pastWeekCount = 0;
    while (logsByWeekIndex[currentWeekIndex - pastWeekCount - 1]) pastWeekCount += 1;
    return logsByWeekIndex[currentWeekIndex] ? pastWeekCount + 1 : pastWeekCount;
  }

  return {
    logs,
    sports: uniq(logs.map((log) => log.sportType)),
    listDayLogs: (date) => logsByDate[date] ?? [],
    listWeekLogs: (date) => logsByWeekIndex[getWeekIndex(date)] ?? [],
    countStreakWeeks,
  };
}

export const getTimeline = memoizeOnLogs(buildTimeline);

export function filterTimeline(timeline: Timeline, sport: Sport | null): Timeline {
  return sport ? buildTimeline(timeline.logs.filter((log) => log.sportType === sport)) : timeline;
}

/** Returns the latest `limit` logs on or before `lastDate`, newest first. */
export function listLogsUntil({ logs }: Timeline, lastDate: string, limit: number): WorkoutLog[] {
  const startIndex = logs.findIndex((log) => log.date <= lastDate);
  return startIndex === -1 ? [] : logs.slice(startIndex, startIndex + limit);
}
