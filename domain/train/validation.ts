import { HOUR_SECONDS } from '@/domain/core/duration';
import {
  listDraftSets,
  SET_FIELDS,
  type DraftExercise,
  type DraftSet,
  type SetField,
  type SetValues,
} from './draft';
import { MAX_EXERCISE_COUNT, MAX_SET_COUNT } from './schemas';

/** Lower than the limits of storage, so that a typo is caught where it is made. */
export const MAX_SET_VALUES: Record<SetField, number> = {
  weightKg: 1000,
  reps: 1000,
  distanceKm: 500,
  seconds: 24 * HOUR_SECONDS,
};

export interface SetIssue {
  field: SetField;
  code: 'notNumber' | 'negative' | 'notInteger' | 'tooLarge' | 'missing';
}

type DraftIssue =
  | { code: 'noExercises' | 'tooManyExercises' | 'tooManySets' }
  | { code: 'invalidSet'; exercise: DraftExercise };

function findValueIssueCode(field: SetField, value: number | null): SetIssue['code'] | null {
  if (value === null) return null;
  if (Number.isNaN(value)) return 'notNumber';
  if (value < 0) return 'negative';
  if (field === 'reps' && !Number.isInteger(value)) return 'notInteger';
  return value > MAX_SET_VALUES[field] ? 'tooLarge' : null;
}

/** Validates a planned set, whose fields may all be blank. */
export function findValueIssue(values: SetValues): SetIssue | null {
  for (const field of SET_FIELDS) {
    const code = findValueIssueCode(field, values[field]);
    if (code) return { field, code };
  }
  return null;
}

/** Validates a logged set, which also needs its reps, distance or time. */
export function findResultIssue(values: SetValues, fields: SetField[]): SetIssue | null {
  const resultFields = fields.filter((field) => field !== 'weightKg');
  const [firstField] = resultFields;
  const hasResult = resultFields.some((field) => values[field] !== null);
  const missingResult: SetIssue | null =
    firstField && !hasResult ? { field: firstField, code: 'missing' } : null;
  return findValueIssue(values) ?? missingResult;
}

function listChangedSets(exercise: DraftExercise, storedExercises: DraftExercise[]): DraftSet[] {
  const storedSets = storedExercises.find(({ key }) => key === exercise.key)?.sets ?? [];
  return exercise.sets.filter((set) => {
    const storedSet = storedSets.find(({ key }) => key === set.key);
    return !storedSet || SET_FIELDS.some((field) => set[field] !== storedSet[field]);
  });
}

/**
 * Returns the first reason why `exercises` cannot be saved. A set that is unchanged from
 * `storedExercises` is accepted, since an imported set may be blank or exceed the editor's limits.
 */
export function findDraftIssue(
  exercises: DraftExercise[],
  storedExercises: DraftExercise[] = []
): DraftIssue | null {
  if (exercises.length === 0) return { code: 'noExercises' };
  if (exercises.length > MAX_EXERCISE_COUNT) return { code: 'tooManyExercises' };
  if (listDraftSets(exercises).length > MAX_SET_COUNT) return { code: 'tooManySets' };

  const invalidExercise = exercises.find((exercise) =>
    listChangedSets(exercise, storedExercises).some((set) =>
      set.isCompleted ? findResultIssue(set, exercise.fields) : findValueIssue(set)
    )
  );
  return invalidExercise ? { code: 'invalidSet', exercise: invalidExercise } : null;
}
