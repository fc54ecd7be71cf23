import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextExercise } from '@/domain/train/rest';
import { usePreferences } from '@/hooks/auth/useAccount';
import { useIsForeground } from '@/hooks/core/useIsForeground';
import { updateActiveWorkout, useWorkoutStore } from '@/store/workout';
import { playSuccessHaptic } from '@/utility/haptics';
import { localNotifications } from '@/utility/localNotifications';
import { useExercises } from './useExercises';

const NOTIFICATION_ID = 'rest-timer';

/** Returns the text that names the exercise which is due after the running rest. */
export function useNextExerciseText(): string {
  const { t } = useTranslation();
  const { getName } = useExercises();
  const name = useWorkoutStore(({ activeWorkout }) => {
    const exercise =
      activeWorkout?.rest && findNextExercise(activeWorkout.exercises, activeWorkout.rest);
    return exercise ? getName(exercise) : null;
  });
  return name === null ? t('train.rest.allSetsDone') : t('train.rest.next', { name });
}

function useRestNotification(endsAt: number | undefined): void {
  const { t } = useTranslation();
  const { restTimerAlerts } = usePreferences();
  const body = useNextExerciseText();

  useEffect(() => {
    if (!restTimerAlerts || endsAt === undefined || endsAt <= Date.now()) return;
    const title = t('train.rest.over');
    localNotifications.schedule({ id: NOTIFICATION_ID, title, body, path: '/workout' }, endsAt);
    return () => {
      // An expired rest keeps its notification, which the system may deliver slightly late.
      if (Date.now() < endsAt) localNotifications.cancel(NOTIFICATION_ID);
    };
  }, [restTimerAlerts, endsAt, body, t]);
}

function useRestExpiry(endsAt: number | undefined): void {
  const isForeground = useIsForeground();

  // A timeout stalls while the app is suspended, so it is set again from the clock on return.
  useEffect(() => {
    if (endsAt === undefined || !isForeground) return;
    const remainingMs = endsAt - Date.now();
    const timeout = setTimeout(
      () => {
        if (remainingMs > 0) playSuccessHaptic();
        updateActiveWorkout(() => ({ rest: null }));
      },
      Math.max(0, remainingMs)
    );
    return () => clearTimeout(timeout);
  }, [endsAt, isForeground]);
}

/** Ends the running rest on time, with a vibration and a notification. Mount it once. */
export function useRestAlert(): void {
  const endsAt = useWorkoutStore((state) => state.activeWorkout?.rest?.endsAt);
  useRestNotification(endsAt);
  useRestExpiry(endsAt);
}
