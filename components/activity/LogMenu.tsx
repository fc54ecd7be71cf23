import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteWithUndo } from '@/components/sync/useDeleteWithUndo';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { workoutLogCollection, type WorkoutLog } from '@/domain/train/schemas';
import { useLogSummary } from '@/hooks/activity/useLogSummary';
import { useShareLog } from './useShareLog';

export function LogMenu({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = useLogSummary(log);
  const deleteWithUndo = useDeleteWithUndo(workoutLogCollection, t('activity.log.deleted'));
  const shareLog = useShareLog(log);
  const hasSets = log.sets.length > 0;

  function deleteLog(): void {
    navigation.goBack();
    void deleteWithUndo(log);
  }

  function openEditor(): void {
    navigation.navigate(hasSets ? 'WorkoutLogEditor' : 'ActivityEditor', { logId: log.id });
  }

  return (
    <ActionMenu
      title={title}
      actions={[
        { icon: Pencil, label: t('common.edit'), onPress: openEditor },
        { icon: Share2, label: t('activity.log.share'), onPress: shareLog },
        hasSets && {
          icon: ListPlus,
          label: t('activity.log.saveAsRoutine'),
          onPress: () => navigation.navigate('RoutineEditor', { logId: log.id }),
        },
        { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: deleteLog },
      ]}
    />
  );
}
