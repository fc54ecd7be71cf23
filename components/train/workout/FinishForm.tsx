import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DurationField } from '@/components/ui/DurationField';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/domain/core/duration';
import type { DraftExercise } from '@/domain/train/draft';
import {
  completePendingSets,
  estimateDurationSeconds,
  isDurationImplausible,
} from '@/domain/train/finish';
import { durationFormSchema } from '@/domain/train/forms';
import { getElapsedSeconds, getSetProgress, type ActiveWorkout } from '@/domain/train/workout';
import { useZodForm } from '@/hooks/core/useZodForm';
import type { FinishRequest } from '@/hooks/train/useFinishWorkout';
import { useWorkoutController } from './useWorkoutController';

interface FinishFormProps {
  workout: ActiveWorkout;
  /** When Finish was pressed. */
  finishedAt: number;
  onFinish(request: FinishRequest): void;
  onDiscard(): void;
  onCancel(): void;
}

/** Asks what to do with pending sets, and for the real duration of an implausibly long workout. */
export function FinishForm({
  workout,
  finishedAt,
  onFinish,
  onDiscard,
  onCancel,
}: FinishFormProps): ReactNode {
  const { t } = useTranslation();
  const { getPreviousSets } = useWorkoutController();
  const isImplausible = isDurationImplausible(workout, finishedAt);
  const elapsedSeconds = Math.max(1, getElapsedSeconds(workout.startedAt, finishedAt));
  const { control, handleSubmit } = useZodForm(durationFormSchema, {
    durationSeconds: isImplausible ? estimateDurationSeconds(workout) : elapsedSeconds,
  });

  const { completedCount, totalCount } = getSetProgress(workout.exercises);
  const pendingCount = totalCount - completedCount;
  const exercisesAsPlanned = completePendingSets(workout.exercises, getPreviousSets);
  const loggableCount = getSetProgress(exercisesAsPlanned).completedCount - completedCount;

  function createSubmitHandler(exercises: DraftExercise[]): () => void {
    return handleSubmit(({ durationSeconds }) =>
      onFinish({ workout: { ...workout, exercises }, durationSeconds })
    );
  }

  return (
    <>
      {isImplausible && (
        <>
          <Banner
            tone="warning"
            icon={Clock}
            message={t('train.finish.implausible', { duration: formatDuration(elapsedSeconds) })}
          />
          <FormField control={control} name="durationSeconds">
            {(field) => <DurationField {...field} label={t('train.finish.realDuration')} />}
          </FormField>
        </>
      )}
      {completedCount === 0 && <Text color="muted">{t('train.finish.noSets')}</Text>}
      {completedCount > 0 && pendingCount > 0 && (
        <Text color="muted">{t('train.finish.pendingSets', { count: pendingCount })}</Text>
      )}
      <View className="gap-2">
        {completedCount > 0 && (
          <Button
            label={t('train.finish.confirm')}
            onPress={createSubmitHandler(workout.exercises)}
          />
        )}
        {loggableCount > 0 && (
          <Button
            variant="tinted"
            label={t('train.finish.logPending', { count: loggableCount })}
            onPress={createSubmitHandler(exercisesAsPlanned)}
          />
        )}
        <Button variant="secondary" label={t('train.workout.keepTraining')} onPress={onCancel} />
        {completedCount === 0 && (
          <Button variant="plain" label={t('train.workout.discard')} onPress={onDiscard} />
        )}
      </View>
    </>
  );
}
