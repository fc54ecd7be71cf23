import { minBy } from 'es-toolkit/array';
import { SECOND_MS } from '@/domain/core/time';
import type { DraftExercise, SetLocation } from './draft';
import { listSupersetMembers } from './supersets';

const MAX_WARMUP_REST_SECONDS = 60;

/** Stores its end time rather than a countdown, so that it runs on while the app is suspended. */
export interface RestTimer {
  endsAt: number;
  durationSeconds: number;
  /** The exercise whose set started the rest. */
  exerciseKey: number;
}

function hasPendingSet(exercise: DraftExercise): boolean {
  return exercise.sets.some((set) => !set.isCompleted);
}

function countCompletedRounds(exercise: DraftExercise): number {
  return exercise.sets.filter(
    (set) => set.isCompleted && set.type !== 'warmup' && set.type !== 'drop'
  ).length;
}

/** No rest is due before a drop set, or until the round of a superset is complete. */
function getRestSeconds(exercises: DraftExercise[], { exerciseKey, setKey }: SetLocation): number {
  const exercise = exercises.find(({ key }) => key === exerciseKey);
  if (!exercise) return 0;

  const setIndex = exercise.sets.findIndex(({ key }) => key === setKey);
  if (exercise.sets[setIndex]?.type === 'warmup') {
    return Math.min(exercise.restSeconds, MAX_WARMUP_REST_SECONDS);
  }

  const nextSet = exercise.sets[setIndex + 1];
  if (nextSet?.type === 'drop' && !nextSet.isCompleted) return 0;

  const members = listSupersetMembers(exercises, exercise);
  const isRoundOpen = members.some(
    (member) =>
      hasPendingSet(member) && countCompletedRounds(member) < countCompletedRounds(exercise)
  );
  return isRoundOpen ? 0 : Math.max(...members.map((member) => member.restSeconds));
}

/** Returns the rest that follows the set at `location`, which `exercises` holds as completed. */
export function startRest(
  exercises: DraftExercise[],
  location: SetLocation,
  now: number
): RestTimer | null {
  const durationSeconds = getRestSeconds(exercises, location);
  if (durationSeconds === 0) return null;
  return {
    endsAt: now + durationSeconds * SECOND_MS,
    durationSeconds,
    exerciseKey: location.exerciseKey,
  };
}

/** Returns null when `offsetSeconds` leaves no time. */
export function adjustRest(rest: RestTimer, offsetSeconds: number, now: number): RestTimer | null {
  const endsAt = rest.endsAt + offsetSeconds * SECOND_MS;
  if (endsAt <= now) return null;
  return { ...rest, endsAt, durationSeconds: rest.durationSeconds + offsetSeconds };
}

export function getRemainingSeconds(rest: RestTimer, now: number): number {
  return Math.max(0, (rest.endsAt - now) / SECOND_MS);
}

/** Returns the exercise that is due after `rest`, or null when every set is completed. */
export function findNextExercise(
  exercises: DraftExercise[],
  rest: RestTimer
): DraftExercise | null {
  const exercise = exercises.find(({ key }) => key === rest.exerciseKey);
  const members = exercise ? listSupersetMembers(exercises, exercise) : [];
  const laterExercises = exercise ? exercises.slice(exercises.indexOf(exercise)) : [];
  return (
    minBy(members.filter(hasPendingSet), countCompletedRounds) ??
    [...laterExercises, ...exercises].find(hasPendingSet) ??
    null
  );
}
