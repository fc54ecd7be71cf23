import {
  getLastLogsByRoutineId,
  sortRoutines,
  type RoutineOverview,
} from '@/domain/train/dailyPlan';
import { routineCollection, workoutLogCollection } from '@/domain/train/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useLoadableRecords, useRecords } from '@/hooks/sync/useRecords';

/** Returns the routines in display order, each with its most recent log. */
export function useRoutineOverviews(): Loadable<RoutineOverview[]> {
  const lastLogs = getLastLogsByRoutineId(useRecords(workoutLogCollection));
  return mapLoadable(useLoadableRecords(routineCollection), (routines) =>
    sortRoutines(routines).map((routine) => ({
      id: routine.id,
      routine,
      lastLog: lastLogs.get(routine.id) ?? null,
    }))
  );
}
