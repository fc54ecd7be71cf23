import type { RecordDraft } from '@/domain/sync/schemas';
import {
  getLastLogsByRoutineId,
  sortRoutines,
  type RoutineOverview,
} from '@/domain/train/dailyPlan';
import { routineCollection, workoutLogCollection, type Routine } from '@/domain/train/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useLoadableRecords, useRecords } from '@/hooks/sync/useRecords';
import { saveRecords } from '@/store/records';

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

export function useSaveRoutine(): Action<RecordDraft<Routine>, void> {
  return useAction((routine: RecordDraft<Routine>) => saveRecords(routineCollection, [routine]));
}
