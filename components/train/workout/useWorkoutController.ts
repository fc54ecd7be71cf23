import { useMemo } from 'react';
import type { WorkoutController } from '@/components/train/editor/types';
import { completeSet } from '@/domain/train/workout';
import { useHistoryIndex } from '@/hooks/activity/useHistoryIndex';
import { updateActiveWorkout } from '@/store/workout';

/** Connects the editor to the running workout. It changes only when the history does. */
export function useWorkoutController(): WorkoutController {
  const historyIndex = useHistoryIndex();
  return useMemo(
    () => ({
      mode: 'workout',
      getPreviousSets: (exerciseId) => historyIndex.findLastPerformance(exerciseId)?.sets ?? [],
      getStandingRecords: historyIndex.listExerciseRecords,
      applyEdit: (edit) => updateActiveWorkout(({ exercises }) => ({ exercises: edit(exercises) })),
      completeSet: (location, values) =>
        updateActiveWorkout((workout) => completeSet(workout, location, values, Date.now())),
    }),
    [historyIndex]
  );
}
