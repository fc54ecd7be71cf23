import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { DraftEditor } from '@/components/train/editor/DraftEditor';
import { useDraftValidation } from '@/components/train/editor/useDraftValidation';
import { DiscardWorkoutButton } from '@/components/train/workout/DiscardWorkoutButton';
import { FinishForm } from '@/components/train/workout/FinishForm';
import { RestTimerBar } from '@/components/train/workout/RestTimerBar';
import { useWorkoutController } from '@/components/train/workout/useWorkoutController';
import { WorkoutHeader } from '@/components/train/workout/WorkoutHeader';
import { WorkoutStats } from '@/components/train/workout/WorkoutStats';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Sheet } from '@/components/ui/Sheet';
import { showErrorToast } from '@/components/ui/Toast';
import { needsFinishReview, removePendingSets } from '@/domain/train/finish';
import { getElapsedSeconds } from '@/domain/train/workout';
import { useRequiredValue } from '@/hooks/core/useRequiredValue';
import { useFinishWorkout, type FinishRequest } from '@/hooks/train/useFinishWorkout';
import { setActiveWorkout, useWorkoutStore } from '@/store/workout';
import { playSuccessHaptic } from '@/utility/haptics';

function RunningWorkout({ navigation }: ScreenProps<'Workout'>): ReactNode {
  // A browser may refuse the wake lock, and releasing it would then reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const activeWorkout = useWorkoutStore((state) => state.activeWorkout);
  const workout = useRequiredValue(activeWorkout, 'an active workout');
  const controller = useWorkoutController();
  const validateDraft = useDraftValidation();
  const finishWorkout = useFinishWorkout();
  const [reviewOpenedAt, setReviewOpenedAt] = useState<number | null>(null);

  // A link can open a second copy of this screen, in which the workout may then be ended.
  useFocusEffect(
    useCallback(() => {
      if (!useWorkoutStore.getState().activeWorkout) navigation.goBack();
    }, [navigation])
  );

  function closeReview(): void {
    setReviewOpenedAt(null);
  }

  async function saveWorkout(request: FinishRequest): Promise<void> {
    closeReview();
    if (!validateDraft(removePendingSets(request.workout.exercises))) return;
    const outcome = await finishWorkout.run(request);
    if (!outcome.ok) return showErrorToast(outcome.error);
    playSuccessHaptic();
    // After a double tap, the first request has already replaced this screen.
    if (navigation.isFocused()) navigation.replace('WorkoutSummary', { logId: workout.id });
  }

  function requestFinish(): void {
    const now = Date.now();
    if (needsFinishReview(workout, now)) setReviewOpenedAt(now);
    else void saveWorkout({ workout, durationSeconds: getElapsedSeconds(workout.startedAt, now) });
  }

  function discardWorkout(): void {
    closeReview();
    setActiveWorkout(null);
    navigation.goBack();
  }

  return (
    <Page
      header={
        <WorkoutHeader
          workout={workout}
          isFinishing={finishWorkout.isPending}
          onFinish={requestFinish}
        />
      }
      toolbar={<WorkoutStats workout={workout} />}
      footer={workout.rest && <RestTimerBar rest={workout.rest} />}>
      {workout.exercises.length === 0 && (
        <EmptyState
          icon={Dumbbell}
          title={t('train.workout.emptyTitle')}
          message={t('train.workout.emptyMessage')}
        />
      )}
      <DraftEditor key={workout.id} exercises={workout.exercises} controller={controller} />
      <DiscardWorkoutButton onDiscard={discardWorkout} />
      {reviewOpenedAt !== null && (
        <Sheet isOpen title={t('train.finish.title')} onClose={closeReview}>
          <FinishForm
            workout={workout}
            finishedAt={reviewOpenedAt}
            onFinish={saveWorkout}
            onDiscard={discardWorkout}
            onCancel={closeReview}
          />
        </Sheet>
      )}
    </Page>
  );
}

export function WorkoutScreen(props: ScreenProps<'Workout'>): ReactNode {
  const { t } = useTranslation();
  // Read once, so that a finished workout stays visible while the screen closes.
  const [hasWorkout] = useState(() => useWorkoutStore.getState().activeWorkout !== null);
  if (hasWorkout) return <RunningWorkout {...props} />;

  return (
    <Page title={t('train.workout.defaultName')}>
      <EmptyState
        icon={Dumbbell}
        title={t('train.workout.noneRunning')}
        action={{
          label: t('train.today.chooseWorkout'),
          onPress: () => props.navigation.popTo('Tabs', { screen: 'Train' }),
        }}
      />
    </Page>
  );
}
