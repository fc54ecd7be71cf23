import { minBy } from 'es-toolkit/array';
import { memoizeOnLogs } from '@/domain/activity/memoizeOnLogs';
import { getWeekday } from '@/domain/core/time';
import type { Routine, WorkoutLog } from './schemas';

export interface RoutineOverview {
  /** The ID of the routine. */
  id: string;
  routine: Routine;
  lastLog: WorkoutLog | null;
}

export type DailyPlan =
  | { status: 'noRoutines' }
  | { status: 'scheduled' | 'suggested'; routine: Routine }
  | { status: 'completed'; routine: Routine; log: WorkoutLog }
  | { status: 'restDay'; routine: Routine; weekday: number };

export const getLastLogsByRoutineId = memoizeOnLogs((logs) => {
  const lastLogs = new Map<string | null, WorkoutLog>();
  for (const log of logs) {
    const lastLog = lastLogs.get(log.routineId);
    if (!lastLog || log.startedAt > lastLog.startedAt) lastLogs.set(log.routineId, log);
  }
  return lastLogs;
});

function findScheduledPlan(overviews: RoutineOverview[], today: string): DailyPlan | null {
  const scheduled = overviews.filter(({ routine }) => routine.weekdays.includes(getWeekday(today)));
  const overview = scheduled.find(({ lastLog }) => lastLog?.date !== today) ?? scheduled[0];
  if (!overview) return null;
  const { routine, lastLog } = overview;
  return lastLog?.date === today
    ? { status: 'completed', routine, log: lastLog }
    : { status: 'scheduled', routine };
}

function findRestDayPlan(overviews: RoutineOverview[], today: string): DailyPlan | null {
  const nextOccurrence = minBy(
    overviews.flatMap(({ routine }) => routine.weekdays.map((weekday) => ({ routine, weekday }))),
    ({ weekday }) => (weekday - getWeekday(today) + 7) % 7
  );
  return nextOccurrence ? { status: 'restDay', ...nextOccurrence } : null;
}

/** Without any weekdays, routines rotate: the one performed longest ago is next. */
function findRotationPlan(overviews: RoutineOverview[], today: string): DailyPlan | null {
  for (const { routine, lastLog } of overviews) {
    if (lastLog?.date === today) return { status: 'completed', routine, log: lastLog };
  }
  const overview = minBy(overviews, ({ lastLog }) => lastLog?.startedAt ?? 0);
  return overview ? { status: 'suggested', routine: overview.routine } : null;
}

export function getDailyPlan(overviews: RoutineOverview[], today: string): DailyPlan {
  return (
    findScheduledPlan(overviews, today) ??
    findRestDayPlan(overviews, today) ??
    findRotationPlan(overviews, today) ?? { status: 'noRoutines' }
  );
}
