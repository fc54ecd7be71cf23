import { xorBy } from 'es-toolkit/array';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { describeExercise } from '@/components/train/exercises/describeExercise';
import { ExerciseListPage } from '@/components/train/exercises/ExerciseListPage';
import { SelectableExerciseRow } from '@/components/train/exercises/SelectableExerciseRow';
import { MuscleThumbnail } from '@/components/train/muscles/MuscleThumbnail';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { Exercise } from '@/domain/train/schemas';
import { useExercisePickerStore } from '@/store/exercisePicker';

interface PickerProps {
  onSubmit(exercises: Exercise[]): void;
}

function MultipleExercisePicker({ onSubmit }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Exercise[]>([]);

  function toggleExercise(exercise: Exercise): void {
    setSelection((current) => xorBy(current, [exercise], ({ id }) => id));
  }

  return (
    <ExerciseListPage
      title={t('train.editor.addExercises')}
      onCreated={toggleExercise}
      renderRow={(exercise) => (
        <SelectableExerciseRow
          exercise={exercise}
          selectionIndex={selection.findIndex(({ id }) => id === exercise.id)}
          onPress={() => toggleExercise(exercise)}
        />
      )}
      footer={
        selection.length > 0 && (
          <Button
            label={t('train.exercises.addSelected', { count: selection.length })}
            onPress={() => onSubmit(selection)}
          />
        )
      }
    />
  );
}

function ReplacementPicker({ onSubmit }: PickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExerciseListPage
      title={t('train.editor.replace')}
      onCreated={(exercise) => onSubmit([exercise])}
      renderRow={(exercise) => (
        <Row
          title={exercise.name}
          subtitle={describeExercise(exercise)}
          leading={<MuscleThumbnail muscle={exercise.muscles[0]} />}
          onPress={() => onSubmit([exercise])}
        />
      )}
    />
  );
}

export function ExercisePickerScreen({ navigation }: ScreenProps<'ExercisePicker'>): ReactNode {
  const request = useExercisePickerStore((state) => state.request);

  // Opened by a link or a reload, the picker has no editor to return to.
  useEffect(() => {
    if (!request) navigation.replace('Exercises');
  }, [request, navigation]);

  function submitExercises(exercises: Exercise[]): void {
    // The screen still receives a second tap while it closes.
    if (!navigation.isFocused()) return;
    exercises.forEach((exercise) => request?.onPick(exercise));
    navigation.goBack();
  }

  const Picker = request?.purpose === 'replace' ? ReplacementPicker : MultipleExercisePicker;
  return <Picker onSubmit={submitExercises} />;
}
