import { sortBy } from 'es-toolkit/array';
import type { Locale } from '@/domain/core/locale';
import { normalizeText } from '@/domain/core/text';
import { listCatalogueExercises } from './catalogue';
import type { Exercise, ExerciseEntry } from './schemas';

/** The catalogue in one language, together with the user's custom exercises. */
export interface ExerciseLibrary {
  /** Sorted by name. */
  exercises: Exercise[];
  findExercise(exerciseId: string): Exercise | null;
  /** Falls back to the stored name of a deleted custom exercise. */
  getName(entry: Pick<ExerciseEntry, 'exerciseId' | 'name'>): string;
}

function buildExerciseLibrary(customExercises: Exercise[], locale: Locale): ExerciseLibrary {
  const sortableExercises = [...listCatalogueExercises(locale), ...customExercises].map(
    (exercise) => ({ exercise, sortKey: normalizeText(exercise.name) })
  );
  const exercises = sortBy(sortableExercises, ['sortKey']).map(({ exercise }) => exercise);
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return {
    exercises,
    findExercise: (exerciseId) => exercisesById.get(exerciseId) ?? null,
    getName: ({ exerciseId, name }) => exercisesById.get(exerciseId)?.name ?? name,
  };
}

const libraryCache = new WeakMap<Exercise[], Partial<Record<Locale, ExerciseLibrary>>>();

/** Returns the same library for as long as `customExercises` is the same array. */
export function getExerciseLibrary(customExercises: Exercise[], locale: Locale): ExerciseLibrary {
  const libraries = libraryCache.get(customExercises) ?? {};
  libraryCache.set(customExercises, libraries);
  libraries[locale] ??= buildExerciseLibrary(customExercises, locale);
  return libraries[locale];
}
