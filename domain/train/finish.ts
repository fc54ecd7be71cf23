import { isEqual } from 'es-toolkit/predicate';
import { buildLogTimes, getLogTimeZone } from '@/domain/activity/logTimes';
import { HOUR_SECONDS, MINUTE_SECONDS } from '@/domain/core/duration';
import { HOUR_MS } from '@/domain/core/time';
import type { RecordDraft } from '@/domain/sync/schemas';
import { toRoutineExercise, type DraftExercise } from './draft';
import { toLogContent } from './logDraft';
import type { PlannedSet, Routine, WorkoutLog } from './schemas';
import { resolveSets } from './setDefaults';
import { dissolveSingleSupersets } from './supersets';
import { findResultIssue } from './validation';
import { getElapsedSeconds, getSetProgress, type ActiveWorkout } from './workout';

const MAX_PLAUSIBLE_DURATION_MS = 3 * HOUR_MS;
const MAX_PLAUSIBLE_IDLE_MS = HOUR_MS;

/** Detects a workout that was probably left running after it ended. */
export function isDurationImplausible(workout: ActiveWorkout, now: number): boolean {
  const idleMs = now - (workout.lastSetCompletedAt ?? now);
  return now - workout.startedAt > MAX_PLAUSIBLE_DURATION_MS || idleMs > MAX_PLAUSIBLE_IDLE_MS;
}

/** A workout that is complete and plausible is saved without a question. */
export function needsFinishReview(workout: ActiveWorkout, now: number): boolean {
  const { completedCount, totalCount } = getSetProgress(workout.exercises);
  return completedCount === 0 || completedCount < totalCount || isDurationImplausible(workout, now);
}

/** Returns the time up to the last completed set in whole minutes, or one hour without one. */
export function estimateDurationSeconds(workout: ActiveWorkout): number {
  const { lastSetCompletedAt } = workout;
  if (lastSetCompletedAt === null) return HOUR_SECONDS;
  const minutes = Math.ceil(
    getElapsedSeconds(workout.startedAt, lastSetCompletedAt) / MINUTE_SECONDS
  );
  return Math.max(1, minutes) * MINUTE_SECONDS;
}

/** Completes every pending set whose values, with their defaults, are valid. */
export function completePendingSets(
  exercises: DraftExercise[],
  getPreviousSets: (exerciseId: string) => PlannedSet[]
): DraftExercise[] {
  return exercises.map((exercise) => ({
    ...exercise,
    sets: resolveSets(exercise, getPreviousSets(exercise.exerciseId)).map(({ set, values }) =>
      findResultIssue(values, exercise.fields) ? set : { ...set, ...values, isCompleted: true }
    ),
  }));
}

export function removePendingSets(exercises: DraftExercise[]): DraftExercise[] {
  return dissolveSingleSupersets(
    exercises
      .map((exercise) => ({ ...exercise, sets: exercise.sets.filter((set) => set.isCompleted) }))
      .filter((exercise) => exercise.sets.length > 0)
  );
}

export function createLogFromWorkout(
  workout: ActiveWorkout,
  durationSeconds: number
): RecordDraft<WorkoutLog> {
  return {
    id: workout.id,
    name: workout.name.trim() || null,
    note: workout.note.trim(),
    sportType: 'strength',
    routineId: workout.routineId,
    ...buildLogTimes(workout.startedAt, durationSeconds, getLogTimeZone(workout)),
    ...toLogContent(removePendingSets(workout.exercises)),
    movingSeconds: null,
    distanceKm: null,
    kcal: null,
    routeOutline: null,
    importId: null,
  };
}

/** Returns `routine` as `workout` performed it, or null if they agree. Skipped sets stay planned. */
export function getRoutineUpdate(routine: Routine, workout: ActiveWorkout): Routine | null {
  const exercises = workout.exercises.map((exercise) =>
    toRoutineExercise({
      ...exercise,
      sets: exercise.sets.map((set) => (set.isCompleted ? set : { ...set, ...set.plannedValues })),
    })
  );
  return isEqual(exercises, routine.exercises) ? null : { ...routine, exercises };
}
