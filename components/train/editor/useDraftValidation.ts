import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/Toast';
import type { DraftExercise } from '@/domain/train/draft';
import { MAX_EXERCISE_COUNT, MAX_SET_COUNT } from '@/domain/train/schemas';
import { findDraftIssue } from '@/domain/train/validation';
import { useExercises } from '@/hooks/train/useExercises';

/** Returns a function that tells whether a draft can be saved, and shows the reason if not. */
export function useDraftValidation(): (
  exercises: DraftExercise[],
  storedExercises?: DraftExercise[]
) => boolean {
  const { t } = useTranslation();
  const { getName } = useExercises();

  return function validateDraft(exercises, storedExercises) {
    const issue = findDraftIssue(exercises, storedExercises);
    if (!issue) return true;
    showToast(
      t(`train.draftIssues.${issue.code}`, {
        name: issue.code === 'invalidSet' ? getName(issue.exercise) : '',
        maxExerciseCount: MAX_EXERCISE_COUNT,
        maxSetCount: MAX_SET_COUNT,
      })
    );
    return false;
  };
}
