import { useMemo } from 'react';
import {
  listOrphanedExerciseIds,
  type HistoryImportPlan,
  type PastImport,
  type TrainingRecords,
} from '@/domain/imports/history/planImport';
import {
  customExerciseCollection,
  routineCollection,
  workoutLogCollection,
} from '@/domain/train/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useRecords } from '@/hooks/sync/useRecords';
import { useSyncState } from '@/hooks/sync/useSyncState';
import { deleteRecords, saveRecords } from '@/store/records';
import { useBatchProgress } from './useBatchProgress';

const LOG_BATCH_SIZE = 50;

export function useTrainingRecords(): TrainingRecords {
  const { userId } = useIdentity();
  const logs = useRecords(workoutLogCollection);
  const routines = useRecords(routineCollection);
  const customExercises = useRecords(customExerciseCollection);
  return useMemo(
    () => ({ userId, logs, routines, customExercises }),
    [userId, logs, routines, customExercises]
  );
}

/** A partial history would make an export incomplete, and an import overwrite edited logs. */
export function useIsHistoryComplete(): boolean {
  return useSyncState((engine) =>
    [workoutLogCollection, customExerciseCollection].every(
      (collection) => engine.getDownloader(collection).hasCompleted
    )
  );
}

export function useHistoryImport(): Action<HistoryImportPlan, void> & { progress: number } {
  const { progress, processBatches } = useBatchProgress();
  const action = useAction(async ({ newExercises, newLogs }: HistoryImportPlan) => {
    const importId = String(Date.now());
    await saveRecords(customExerciseCollection, newExercises);
    await processBatches(newLogs, LOG_BATCH_SIZE, (logs) =>
      saveRecords(
        workoutLogCollection,
        logs.map((log) => ({ ...log, importId }))
      )
    );
  });
  return { ...action, progress };
}

export function useUndoImport(): Action<PastImport, void> {
  const records = useTrainingRecords();
  return useAction(async ({ logs }: PastImport) => {
    const exerciseIds = listOrphanedExerciseIds(logs, records);
    await deleteRecords(
      workoutLogCollection,
      logs.map((log) => log.id)
    );
    await deleteRecords(customExerciseCollection, exerciseIds);
  });
}
