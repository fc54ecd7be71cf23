import { useEffect } from 'react';
import { getHistoryIndex } from '@/domain/activity/historyIndex';
import { getTimeline } from '@/domain/activity/timeline';
import { workoutLogCollection } from '@/domain/train/schemas';
import { getSyncEngine, watchSyncEngine } from '@/store/records';

function buildIndexes(): void {
  const logs = getSyncEngine().listRecords(workoutLogCollection);
  getTimeline(logs);
  getHistoryIndex(logs);
}

/** Builds the cached indexes when the logs change, so that no screen builds them while opening. */
export function useEagerIndexing(): void {
  useEffect(() => {
    buildIndexes();
    return watchSyncEngine(buildIndexes);
  }, []);
}
