import { createLogFromWorkout } from '@/domain/train/finish';
import { workoutLogCollection } from '@/domain/train/schemas';
import type { ActiveWorkout } from '@/domain/train/workout';
import { useAction, type Action } from '@/hooks/core/useAction';
import { saveRecords } from '@/store/records';
import { markWorkoutFinished } from '@/store/workout';

export interface FinishRequest {
  workout: ActiveWorkout;
  durationSeconds: number;
}

/** The workout keeps running unless the device has stored its log. */
export function useFinishWorkout(): Action<FinishRequest, void> {
  return useAction(async ({ workout, durationSeconds }: FinishRequest) => {
    await saveRecords(workoutLogCollection, [createLogFromWorkout(workout, durationSeconds)]);
    markWorkoutFinished(workout);
  });
}
