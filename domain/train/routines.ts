import { omit } from 'es-toolkit/object';
import type { RecordDraft } from '@/domain/sync/schemas';
import { listEntrySets } from './listEntrySets';
import {
  MAX_EXERCISE_SET_COUNT,
  MAX_ROUTINE_NAME_LENGTH,
  type Routine,
  type RoutineExercise,
  type WorkoutLog,
} from './schemas';

export const DEFAULT_REST_SECONDS = 90;

export function truncateRoutineName(name: string): string {
  return name.trim().slice(0, MAX_ROUTINE_NAME_LENGTH).trim();
}

/** Returns what `log` recorded as a plan, without the exercises that have no sets. */
export function createPlanFromLog(
  log: WorkoutLog,
  getRestSeconds: (exerciseId: string) => number
): RoutineExercise[] {
  return log.exercises
    .map((entry, exerciseIndex) => ({
      ...entry,
      restSeconds: getRestSeconds(entry.exerciseId),
      sets: listEntrySets(log, exerciseIndex)
        .slice(0, MAX_EXERCISE_SET_COUNT)
        .map((set) => omit(set, ['exerciseIndex', 'rpe'])),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** Shortens the name where needed, so that `suffix` always fits. */
export function copyRoutine(routine: Routine, id: string, suffix: string): RecordDraft<Routine> {
  const baseName = routine.name.slice(0, MAX_ROUTINE_NAME_LENGTH - suffix.length - 1).trim();
  return { ...routine, id, name: `${baseName} ${suffix}`, weekdays: [] };
}
