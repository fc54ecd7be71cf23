import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DraftExercise } from '@/domain/train/draft';
import { addExercise } from '@/domain/train/editing';
import type { Exercise } from '@/domain/train/schemas';
import { canLinkWithNextExercise, getSupersetLetter } from '@/domain/train/supersets';
import { getUsualRestSeconds } from '@/store/trainingSettings';
import { ExerciseCard } from './ExerciseCard';
import { ReorderList } from './ReorderList';
import type { DraftController } from './types';
import { useExercisePicker } from './useExercisePicker';

/** Enough to fill a phone's screen. The other exercises mount after the first paint. */
const INITIAL_EXERCISE_COUNT = 3;

interface DraftEditorProps {
  exercises: DraftExercise[];
  controller: DraftController;
}

/** The exercises and sets of a routine, a live workout or a finished workout. */
export function DraftEditor({ exercises, controller }: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const openPicker = useExercisePicker();
  const renderedCount = useDeferredValue(Infinity, INITIAL_EXERCISE_COUNT);
  const [isReordering, setIsReordering] = useState(false);
  const openReorderSheet = useCallback(() => setIsReordering(true), []);

  function appendExercise(exercise: Exercise): void {
    const previousSets =
      controller.mode === 'workout' ? controller.getPreviousSets(exercise.id) : [];
    controller.applyEdit(addExercise(exercise, previousSets, getUsualRestSeconds(exercise.id)));
  }

  return (
    <View className="gap-3">
      {exercises.slice(0, renderedCount).map((exercise) => (
        <ExerciseCard
          key={exercise.key}
          exercise={exercise}
          controller={controller}
          supersetLetter={getSupersetLetter(exercises, exercise)}
          canLinkWithNext={canLinkWithNextExercise(exercises, exercise)}
          onReorder={exercises.length > 1 ? openReorderSheet : null}
        />
      ))}
      <Button
        variant="tinted"
        icon={Plus}
        label={t('train.editor.addExercises')}
        onPress={() => openPicker({ purpose: 'add', onPick: appendExercise })}
      />
      {exercises.length > 0 && (
        <Text variant="caption" color="muted" className="px-4 text-center">
          {t(controller.mode === 'routine' ? 'train.editor.planTip' : 'train.editor.logTip')}
        </Text>
      )}
      <Sheet
        isOpen={isReordering}
        title={t('train.editor.reorder')}
        onClose={() => setIsReordering(false)}>
        <ReorderList exercises={exercises} onEdit={controller.applyEdit} />
        <Button label={t('common.done')} onPress={() => setIsReordering(false)} />
      </Sheet>
    </View>
  );
}
