import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/ConfirmSheet';
import { createPlanFromLog } from '@/domain/train/routines';
import type { Routine, WorkoutLog } from '@/domain/train/schemas';
import { createWorkout, type WorkoutTemplate } from '@/domain/train/workout';
import { usePreferences } from '@/hooks/auth/useAccount';
import { getUsualRestSeconds } from '@/store/trainingSettings';
import { setActiveWorkout, useWorkoutStore } from '@/store/workout';
import { createId } from '@/utility/createId';
import { localNotifications } from '@/utility/localNotifications';

type WorkoutSource = { routine: Routine } | { log: WorkoutLog };

function createTemplate(source: WorkoutSource | undefined): WorkoutTemplate {
  if (!source) return { routineId: null, name: '', plan: [] };
  if ('log' in source) {
    const plan = createPlanFromLog(source.log, getUsualRestSeconds);
    return { routineId: null, name: source.log.name ?? '', plan };
  }
  const { id, name, exercises } = source.routine;
  return { routineId: id, name, plan: exercises };
}

/**
 * Returns a function that starts and opens a workout, which is empty without a `source`. It
 * resumes a running workout of the same routine, and asks before it discards any other.
 */
export function useStartWorkout(): (source?: WorkoutSource) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restTimerAlerts } = usePreferences();

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('train.workout.replaceTitle'),
      message: t('train.workout.replaceMessage'),
      confirmLabel: t('train.workout.replaceConfirm'),
      cancelLabel: t('train.workout.replaceCancel'),
    });
  }

  return async function startWorkout(source) {
    const template = createTemplate(source);
    const { activeWorkout } = useWorkoutStore.getState();
    const isRunning =
      template.routineId !== null && template.routineId === activeWorkout?.routineId;

    if (!isRunning) {
      if (activeWorkout && !(await confirmReplacement())) return;
      setActiveWorkout(createWorkout(createId(), template, Date.now()));
      if (restTimerAlerts) localNotifications.requestPermission();
    }
    navigation.navigate('Workout', undefined, { pop: true });
  };
}
