import { minBy, sortBy } from 'es-toolkit/array';
import { memoizeOnLogs } from '@/domain/activity/memoizeOnLogs';
import { normalizeText } from '@/domain/core/text';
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

/** Sorts routines through the week, followed by those without weekdays, and then by name. */
export function sortRoutines(routines: Routine[]): Routine[] {
  return sortBy(routines, [
    ({ weekdays }) => Math.min(...weekdays),
    ({ name }) => normalizeText(name),
    'id',
  ]);
}

export function isRoutineDue({ routine, lastLog }: RoutineOverview, today: string): boolean {
  return routine.weekdays.includes(getWeekday(today)) && lastLog?.date !== today;
}

export function getDailyPlan(overviews: RoutineOverview[], today: string): DailyPlan {
  const dueOverview = overviews.find((overview) => isRoutineDue(overview, today));
  if (dueOverview) return { status: 'scheduled', routine: dueOverview.routine };

  for (const { routine, lastLog } of overviews) {
    if (lastLog?.date === today) return { status: 'completed', routine, log: lastLog };
  }

  const nextOccurrence = minBy(
    overviews.flatMap(({ routine }) => routine.weekdays.map((weekday) => ({ routine, weekday }))),
    ({ weekday }) => (weekday - getWeekday(today) + 7) % 7
  );
  if (nextOccurrence) return { status: 'restDay', ...nextOccurrence };

  // Without any weekdays, routines rotate: the one performed longest ago is next.
  const oldestOverview = minBy(overviews, ({ lastLog }) => lastLog?.startedAt ?? 0);
  return oldestOverview
    ? { status: 'suggested', routine: oldestOverview.routine }
    : { status: 'noRoutines' };
}
