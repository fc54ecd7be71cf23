import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CustomExerciseForm } from '@/components/train/exercises/CustomExerciseForm';
import { CustomExerciseMenu } from '@/components/train/exercises/CustomExerciseMenu';
import { describeExercise } from '@/components/train/exercises/describeExercise';
import { ExerciseListPage } from '@/components/train/exercises/ExerciseListPage';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { isCustomExercise } from '@/domain/train/catalogue';
import type { Exercise } from '@/domain/train/schemas';

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): ReactNode {
  const { t } = useTranslation();
  const [editedExercise, setEditedExercise] = useState<Exercise | null>(null);

  function closeEditor(): void {
    setEditedExercise(null);
  }

  function renderRow(exercise: Exercise): ReactNode {
    return (
      <Row
        title={exercise.name}
        subtitle={describeExercise(exercise)}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        actions={
          isCustomExercise(exercise.id) && (
            <CustomExerciseMenu exercise={exercise} onEdit={() => setEditedExercise(exercise)} />
          )
        }
      />
    );
  }

  return (
    <>
      <ExerciseListPage title={t('train.exercises.title')} renderRow={renderRow} />
      {editedExercise && (
        <Sheet isOpen title={t('train.exercises.edit')} onClose={closeEditor}>
          <CustomExerciseForm initialValues={editedExercise} onSaved={closeEditor} />
        </Sheet>
      )}
    </>
  );
}
