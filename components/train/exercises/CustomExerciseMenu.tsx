import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { showErrorToast } from '@/components/ui/Toast';
import { customExerciseCollection, type Exercise } from '@/domain/train/schemas';
import { useAction } from '@/hooks/core/useAction';
import { deleteRecords } from '@/store/records';

interface CustomExerciseMenuProps {
  exercise: Exercise;
  onEdit(): void;
}

export function CustomExerciseMenu({ exercise, onEdit }: CustomExerciseMenuProps): ReactNode {
  const { t } = useTranslation();
  const deleteExercise = useAction((id: string) => deleteRecords(customExerciseCollection, [id]));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('train.exercises.deleteTitle', { name: exercise.name }),
      message: t('train.exercises.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    const outcome = await deleteExercise.run(exercise.id);
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  return (
    <ActionMenu
      title={exercise.name}
      actions={[
        { icon: Pencil, label: t('common.edit'), onPress: onEdit },
        { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
