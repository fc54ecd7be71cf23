import { buildExercise } from '@/dev/fixtures/train';
import { resolveSets } from '@/domain/train/setDefaults';
import { completeSet, createWorkout } from '@/domain/train/workout';

export const WORKOUT_START_TIME = Date.parse('2027-03-01T17:00:00Z');

export function buildStraightSets(exerciseId, setCount, values, overrides = {}) {
  return { ...buildExercise(exerciseId, Array(setCount).fill(values)), ...overrides };
}

export function buildActiveWorkout(plan) {
  return createWorkout('workout', { routineId: 'routine', name: 'Push', plan }, WORKOUT_START_TIME);
}

/** Completes a set as planned, except for `changedValues`. In a new workout, keys are indexes. */
export function completePlannedSet(
  workout,
  exerciseKey,
  setKey,
  { now = WORKOUT_START_TIME, ...changedValues } = {}
) {
  const { values } = resolveSets(workout.exercises[exerciseKey])[setKey];
  return completeSet(workout, { exerciseKey, setKey }, { ...values, ...changedValues }, now);
}
