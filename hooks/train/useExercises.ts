import { getExerciseLibrary, type ExerciseLibrary } from '@/domain/train/exerciseLibrary';
import { customExerciseCollection } from '@/domain/train/schemas';
import { useLocale } from '@/hooks/core/useLocale';
import { useRecords } from '@/hooks/sync/useRecords';

/** Returns the catalogue and the custom exercises, named in the user's language. */
export function useExercises(): ExerciseLibrary {
  const locale = useLocale();
  return getExerciseLibrary(useRecords(customExerciseCollection), locale);
}
