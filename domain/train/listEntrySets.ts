import type { LoggedSet, WorkoutLog } from './schemas';

/** Returns the sets of `log.exercises[exerciseIndex]`, in their order. */
export function listEntrySets(log: Pick<WorkoutLog, 'sets'>, exerciseIndex: number): LoggedSet[] {
  return log.sets.filter((set) => set.exerciseIndex === exerciseIndex);
}
