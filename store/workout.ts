import type { ActiveWorkout } from '@/domain/train/workout';
import { createAccountStore } from './createAccountStore';

interface WorkoutState {
  activeWorkout: ActiveWorkout | null;
  /** Kept for the summary's offer to update the routine, until that is answered. */
  finishedWorkout: ActiveWorkout | null;
}

/** Every change is written to the device, under a key of its own that holds no history. */
export const useWorkoutStore = createAccountStore<WorkoutState>({
  name: 'workout',
  version: 1,
  initialState: { activeWorkout: null, finishedWorkout: null },
  isSharedBetweenTabs: true,
});

export function setActiveWorkout(activeWorkout: ActiveWorkout | null): void {
  useWorkoutStore.setState({ activeWorkout, finishedWorkout: null });
}

/** Does nothing when no workout is running. */
export function updateActiveWorkout(
  getChanges: (workout: ActiveWorkout) => Partial<ActiveWorkout>
): void {
  const { activeWorkout } = useWorkoutStore.getState();
  if (activeWorkout) setActiveWorkout({ ...activeWorkout, ...getChanges(activeWorkout) });
}

export function markWorkoutFinished(finishedWorkout: ActiveWorkout): void {
  useWorkoutStore.setState({ activeWorkout: null, finishedWorkout });
}

export function clearFinishedWorkout(): void {
  useWorkoutStore.setState({ finishedWorkout: null });
}
