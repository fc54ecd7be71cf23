import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CustomExerciseForm } from '@/components/train/exercises/CustomExerciseForm';
import { CustomExerciseMenu } from '@/components/train/exercises/CustomExerciseMenu';
import { describeExercise } from '@/components/train/exercises/describeExercise';
import { ExerciseListPage } from '@/components/train/exercises/ExerciseListPage';
import { MuscleThumbnail } from '@/components/train/muscles/MuscleThumbnail';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { customExerciseCollection, type Exercise } from '@/domain/train/schemas';
import { useRecords } from '@/hooks/sync/useRecords';

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): ReactNode {
  const { t } = useTranslation();
  const customExercises = useRecords(customExerciseCollection);
  const [editedExercise, setEditedExercise] = useState<Exercise | null>(null);

  function closeEditor(): void {
    setEditedExercise(null);
  }

  function renderRow(exercise: Exercise): ReactNode {
    const customExercise = customExercises.find(({ id }) => id === exercise.id);
    return (
      <Row
        title={exercise.name}
        subtitle={describeExercise(exercise)}
        leading={<MuscleThumbnail muscle={exercise.muscles[0]} />}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        actions={
          customExercise && (
            <CustomExerciseMenu
              exercise={customExercise}
              onEdit={() => setEditedExercise(exercise)}
            />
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
