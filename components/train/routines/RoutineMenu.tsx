import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '@/components/sync/useDeleteWithUndo';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { copyRoutine } from '@/domain/train/routines';
import { routineCollection, type Routine } from '@/domain/train/schemas';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { createId } from '@/utility/createId';

export function RoutineMenu({ routine }: { routine: Routine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveRoutine = useSaveRecord(routineCollection);
  const deleteRoutine = useDeleteWithUndo(routineCollection, t('train.routines.deleted'));

  async function duplicateRoutine(): Promise<void> {
    const outcome = await saveRoutine.run(
      copyRoutine(routine, createId(), t('train.routines.copySuffix'))
    );
    showOutcomeToast(outcome, t('train.routines.duplicated'));
  }

  return (
    <ActionMenu
      title={routine.name}
      actions={[
        {
          icon: Pencil,
          label: t('common.edit'),
          onPress: () => navigation.navigate('RoutineEditor', { routineId: routine.id }),
        },
        { icon: Copy, label: t('train.routines.duplicate'), onPress: duplicateRoutine },
        {
          icon: Trash,
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteRoutine(routine),
        },
      ]}
    />
  );
}
