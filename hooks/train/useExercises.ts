import { useTranslation } from 'react-i18next';
import { toLocale } from '@/domain/core/locale';
import { getExerciseLibrary, type ExerciseLibrary } from '@/domain/train/exerciseLibrary';
import { customExerciseCollection } from '@/domain/train/schemas';
import { useRecords } from '@/hooks/sync/useRecords';

/** Returns the catalogue and the custom exercises, named in the user's language. */
export function useExercises(): ExerciseLibrary {
  const { i18n } = useTranslation();
  return getExerciseLibrary(useRecords(customExerciseCollection), toLocale(i18n.language));
}
