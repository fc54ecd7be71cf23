import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '@/components/sync/useDeleteWithUndo';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { customExerciseCollection, type CustomExercise } from '@/domain/train/schemas';

interface CustomExerciseMenuProps {
  exercise: CustomExercise;
  onEdit(): void;
}

export function CustomExerciseMenu({ exercise, onEdit }: CustomExerciseMenuProps): ReactNode {
  const { t } = useTranslation();
  const deleteExercise = useDeleteWithUndo(customExerciseCollection, t('train.exercises.deleted'));
  return (
    <ActionMenu
      title={exercise.name}
      actions={[
        { icon: Pencil, label: t('common.edit'), onPress: onEdit },
        {
          icon: Trash,
          label: t('common.delete'),
          description: t('train.exercises.deleteMessage'),
          isDestructive: true,
          onPress: () => deleteExercise(exercise),
        },
      ]}
    />
  );
}
