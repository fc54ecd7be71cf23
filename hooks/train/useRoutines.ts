import { sortBy } from 'es-toolkit/array';
import { normalizeText } from '@/domain/core/text';
import type { RecordDraft } from '@/domain/sync/schemas';
import { getLastLogsByRoutineId, type RoutineOverview } from '@/domain/train/dailyPlan';
import { routineCollection, workoutLogCollection, type Routine } from '@/domain/train/schemas';
import { mapLoadable, type Loadable } from '@/hooks/core/loadable';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useLoadableRecords, useRecords } from '@/hooks/sync/useRecords';
import { saveRecords } from '@/store/records';

/** Returns the routines by name, each with its most recent log. */
export function useRoutineOverviews(): Loadable<RoutineOverview[]> {
  const lastLogs = getLastLogsByRoutineId(useRecords(workoutLogCollection));
  return mapLoadable(useLoadableRecords(routineCollection), (routines) =>
    sortBy(routines, [({ name }) => normalizeText(name), 'id']).map((routine) => ({
      id: routine.id,
      routine,
      lastLog: lastLogs.get(routine.id) ?? null,
    }))
  );
}

export function useSaveRoutine(): Action<RecordDraft<Routine>, void> {
  return useAction((routine: RecordDraft<Routine>) => saveRecords(routineCollection, [routine]));
}
