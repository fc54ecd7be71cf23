import { pick } from 'es-toolkit/object';
import { buildLogTimes } from '@/domain/activity/logTimes';
import { SECOND_MS } from '@/domain/core/time';
import {
  BLANK_VALUES,
  createDraftFromPlan,
  listDraftSets,
  SET_FIELDS,
  type DraftExercise,
  type SetLocation,
  type SetValues,
} from './draft';
import { updateSet } from './editing';
import { startRest, type RestTimer } from './rest';
import type { RoutineExercise } from './schemas';

export interface ActiveWorkout {
  /** Becomes the ID of the log, so that finishing twice stores one log. */
  id: string;
  routineId: string | null;
  name: string;
  note: string;
  startedAt: number;
  utcOffsetMinutes: number;
  lastSetCompletedAt: number | null;
  exercises: DraftExercise[];
  rest: RestTimer | null;
}

export interface WorkoutTemplate extends Pick<ActiveWorkout, 'routineId' | 'name'> {
  plan: RoutineExercise[];
}

export function createWorkout(
  id: string,
  { routineId, name, plan }: WorkoutTemplate,
  now: number
): ActiveWorkout {
  return {
    id,
    routineId,
    name,
    note: '',
    startedAt: now,
    utcOffsetMinutes: buildLogTimes(now, 0).utcOffsetMinutes,
    lastSetCompletedAt: null,
    rest: null,
    exercises: createDraftFromPlan(plan).map((exercise) => ({
      ...exercise,
      sets: exercise.sets.map((set) => ({
        ...set,
        ...BLANK_VALUES,
        plannedValues: pick(set, SET_FIELDS),
      })),
    })),
  };
}

/** Logs `values` for one set, and replaces any running rest with the one that is now due. */
export function completeSet(
  workout: ActiveWorkout,
  location: SetLocation,
  values: SetValues,
  now: number
): ActiveWorkout {
  const exercises = updateSet(location, { ...values, isCompleted: true })(workout.exercises);
  return {
    ...workout,
    exercises,
    lastSetCompletedAt: now,
    rest: startRest(exercises, location, now),
  };
}

export function getElapsedSeconds(startedAt: number, now: number): number {
  return Math.max(0, Math.floor((now - startedAt) / SECOND_MS));
}

export function getSetProgress(exercises: DraftExercise[]): {
  completedCount: number;
  totalCount: number;
} {
  const sets = listDraftSets(exercises);
  return { completedCount: sets.filter((set) => set.isCompleted).length, totalCount: sets.length };
}
