import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import type { MenuRowProps } from '@/components/ui/MenuRow';
import type { DraftExercise } from '@/domain/train/draft';
import { addWarmupSet } from '@/domain/train/editing';
import { MAX_EXERCISE_SET_COUNT } from '@/domain/train/schemas';
import { resolveSets } from '@/domain/train/setDefaults';
import { buildWarmupRamp } from '@/domain/train/warmups';
import { useFormatter } from '@/hooks/core/useFormatter';
import { useExercises } from '@/hooks/train/useExercises';
import { useExerciseUnits } from '@/hooks/train/useExerciseUnits';
import { useTrainingSettingsStore } from '@/store/trainingSettings';
import type { DraftController } from './types';

/**
 * Returns the menu action that adds a calculated warm-up, or else one blank warm-up set. It is
 * false when `exercise` has no room for another set.
 */
export function useWarmupAction(
  exercise: DraftExercise,
  controller: DraftController
): MenuRowProps | false {
  const { exerciseId } = exercise;
  const { t } = useTranslation();
  const { units } = useExerciseUnits(exerciseId);
  const { formatWeight } = useFormatter(units);
  const barWeight = useTrainingSettingsStore((state) => state.barbellSetups[units].barWeight);
  const hasBar = useExercises().findExercise(exerciseId)?.equipment === 'barbell';

  const freeSetCount = MAX_EXERCISE_SET_COUNT - exercise.sets.length;
  if (freeSetCount <= 0) return false;

  const previousSets = controller.mode === 'workout' ? controller.getPreviousSets(exerciseId) : [];
  const resolvedSets = resolveSets(exercise, previousSets);
  const ramp = buildWarmupRamp(resolvedSets, units, hasBar ? barWeight : 0).slice(0, freeSetCount);
  const newSets = ramp.length > 0 ? ramp : [{}];

  return {
    icon: Flame,
    label: t('train.editor.addWarmup', { count: newSets.length }),
    description: ramp
      .map(({ weightKg, reps }) => `${formatWeight(weightKg)} × ${reps}`)
      .join(' · '),
    onPress() {
      for (const values of newSets) controller.applyEdit(addWarmupSet(exercise.key, values));
    },
  };
}
