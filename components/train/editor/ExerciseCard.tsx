import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MuscleThumbnail } from '@/components/train/muscles/MuscleThumbnail';
import { ExerciseTool } from '@/components/train/workout/ExerciseTool';
import { WeightHintBanner } from '@/components/train/workout/WeightHintBanner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addSet } from '@/domain/train/editing';
import { MAX_EXERCISE_SET_COUNT } from '@/domain/train/schemas';
import { resolveSets } from '@/domain/train/setDefaults';
import { useExercises } from '@/hooks/train/useExercises';
import { useExerciseUnits } from '@/hooks/train/useExerciseUnits';
import { ExerciseMenu, type ExerciseMenuProps } from './ExerciseMenu';
import { ExerciseNote } from './ExerciseNote';
import { RestTimeButton } from './RestTimeButton';
import { SetTable } from './SetTable';

interface ExerciseCardProps extends ExerciseMenuProps {
  supersetLetter: string | null;
}

export const ExerciseCard = memo(function ExerciseCard({
  supersetLetter,
  ...menuProps
}: ExerciseCardProps): ReactNode {
  const { exercise, controller } = menuProps;
  const { exerciseId } = exercise;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName, findExercise } = useExercises();
  const name = getName(exercise);
  const { units } = useExerciseUnits(exerciseId);

  const isLive = controller.mode === 'workout';
  const previousSets = isLive ? controller.getPreviousSets(exerciseId) : [];
  const setProps = { exercise, resolvedSets: resolveSets(exercise, previousSets), units };

  return (
    <View
      role="group"
      aria-label={name}
      className="overflow-hidden rounded-control border border-line bg-white">
      {supersetLetter !== null && (
        <Text variant="captionStrong" color="brand" className="bg-brandTint px-3 py-1">
          {t('train.editor.superset', { letter: supersetLetter })}
        </Text>
      )}
      <View className="flex-row items-center pl-3 pr-1.5 pt-3">
        <Touchable
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
          className="flex-1 flex-row items-center gap-3">
          <MuscleThumbnail muscle={findExercise(exerciseId)?.muscles[0]} />
          <Text variant="strong" className="flex-1">
            {name}
          </Text>
        </Touchable>
        {isLive && <ExerciseTool {...setProps} controller={controller} />}
        <ExerciseMenu {...menuProps} />
      </View>
      <View className="flex-row items-start gap-3 px-3">
        <ExerciseNote exercise={exercise} onEdit={controller.applyEdit} />
        {controller.mode !== 'log' && (
          <RestTimeButton exercise={exercise} onEdit={controller.applyEdit} />
        )}
      </View>
      <WeightHintBanner
        exercise={exercise}
        previousSets={previousSets}
        units={units}
        onEdit={controller.applyEdit}
      />
      <SetTable {...setProps} controller={controller} />
      {exercise.sets.length < MAX_EXERCISE_SET_COUNT && (
        <Button
          variant="plain"
          size="small"
          icon={Plus}
          label={t('train.editor.addSet')}
          onPress={() => controller.applyEdit(addSet(exercise.key))}
        />
      )}
    </View>
  );
});
