import { isCustomExercise } from '@/domain/train/catalogue';
import type { Exercise } from '@/domain/train/schemas';
import { i18n } from '@/locales/i18n';

const MAX_LISTED_MUSCLE_COUNT = 3;

/** Returns the subtitle of an exercise's row, such as "Chest, Triceps · Custom". */
export function describeExercise(exercise: Exercise): string {
  const muscleNames = exercise.muscles
    .slice(0, MAX_LISTED_MUSCLE_COUNT)
    .map((muscle) => i18n.t(`train.muscles.${muscle}`))
    .join(', ');
  return isCustomExercise(exercise.id)
    ? `${muscleNames} · ${i18n.t('train.exercises.custom')}`
    : muscleNames;
}
