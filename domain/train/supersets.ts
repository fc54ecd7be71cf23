import { uniq } from 'es-toolkit/array';
import type { DraftEdit } from './draft';
import type { ExerciseEntry } from './schemas';

const SUPERSET_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function listSupersetIds(exercises: ExerciseEntry[]): number[] {
  return uniq(exercises.flatMap(({ supersetId }) => supersetId ?? []));
}

/** Returns the exercises of the superset that contains `exercise`, or `exercise` alone. */
export function listSupersetMembers<T extends ExerciseEntry>(exercises: T[], exercise: T): T[] {
  if (exercise.supersetId === null) return [exercise];
  return exercises.filter(({ supersetId }) => supersetId === exercise.supersetId);
}

/** Letters supersets in order of appearance. Returns null for an exercise outside any. */
export function getSupersetLetter(
  exercises: ExerciseEntry[],
  { supersetId }: ExerciseEntry
): string | null {
  if (supersetId === null) return null;
  const supersetIndex = listSupersetIds(exercises).indexOf(supersetId);
  return SUPERSET_LETTERS.charAt(supersetIndex % SUPERSET_LETTERS.length);
}

/** Clears the superset of every exercise that has no partner left. */
export function dissolveSingleSupersets<T extends ExerciseEntry>(exercises: T[]): T[] {
  return exercises.map((exercise) =>
    exercise.supersetId !== null && listSupersetMembers(exercises, exercise).length === 1
      ? { ...exercise, supersetId: null }
      : exercise
  );
}

export function canLinkWithNextExercise(
  exercises: ExerciseEntry[],
  exercise: ExerciseEntry
): boolean {
  const nextExercise = exercises[exercises.indexOf(exercise) + 1];
  return (
    nextExercise !== undefined && !listSupersetMembers(exercises, exercise).includes(nextExercise)
  );
}

/** Joins an exercise and the next one, with any partners that either has, in one superset. */
export function linkWithNextExercise(exerciseKey: number): DraftEdit {
  return (exercises) => {
    const index = exercises.findIndex(({ key }) => key === exerciseKey);
    const members = exercises
      .slice(index, index + 2)
      .flatMap((exercise) => listSupersetMembers(exercises, exercise));
    if (members.length < 2) return exercises;
    const supersetId = Math.max(-1, ...listSupersetIds(exercises)) + 1;
    return exercises.map((exercise) =>
      members.includes(exercise) ? { ...exercise, supersetId } : exercise
    );
  };
}

export function leaveSuperset(exerciseKey: number): DraftEdit {
  return (exercises) =>
    dissolveSingleSupersets(
      exercises.map((exercise) =>
        exercise.key === exerciseKey ? { ...exercise, supersetId: null } : exercise
      )
    );
}
