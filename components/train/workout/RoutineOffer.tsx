import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { OfferCard } from '@/components/ui/OfferCard';
import { showToast } from '@/components/ui/Toast';
import { getRoutineUpdate } from '@/domain/train/finish';
import { routineCollection, type Routine, type WorkoutLog } from '@/domain/train/schemas';
import { useRecord } from '@/hooks/sync/useRecords';
import { useSaveRecord } from '@/hooks/sync/useSaveRecord';
import { clearFinishedWorkout, useWorkoutStore } from '@/store/workout';

function RoutineUpdateOffer({ updatedRoutine }: { updatedRoutine: Routine }): ReactNode {
  const { t } = useTranslation();
  const saveRoutine = useSaveRecord(routineCollection);

  async function answerOffer(isAccepted: boolean): Promise<void> {
    if (isAccepted) {
      const outcome = await saveRoutine.run(updatedRoutine);
      if (!outcome.ok) return;
      showToast(t('train.summary.routineUpdated'));
    }
    clearFinishedWorkout();
  }

  return (
    <OfferCard
      icon={ClipboardList}
      title={t('train.summary.updateTitle', { name: updatedRoutine.name })}
      message={t('train.summary.updateMessage')}
      acceptLabel={t('train.summary.updateAccept')}
      declineLabel={t('train.summary.updateDecline')}
      action={saveRoutine}
      onAnswer={answerOffer}
    />
  );
}

/** Offers to update the routine that a just-finished workout departed from, or to create one. */
export function RoutineOffer({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routine = useRecord(routineCollection, log.routineId);
  const workout = useWorkoutStore((state) => state.finishedWorkout);

  if (!routine) {
    return (
      <Button
        variant="tinted"
        icon={ClipboardList}
        label={t('train.summary.saveAsRoutine')}
        onPress={() => navigation.navigate('RoutineEditor', { logId: log.id })}
      />
    );
  }
  const updatedRoutine = workout?.id === log.id ? getRoutineUpdate(routine, workout) : null;
  return updatedRoutine && <RoutineUpdateOffer updatedRoutine={updatedRoutine} />;
}
