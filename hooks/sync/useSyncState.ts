import { useSyncExternalStore } from 'react';
import type { SyncEngine } from '@/domain/sync/SyncEngine';
import { getSyncEngine, watchSyncEngine } from '@/store/records';

/** `selectState` must return the same value until the state that it reads has changed. */
export function useSyncState<T>(selectState: (engine: SyncEngine) => T): T {
  return useSyncExternalStore(watchSyncEngine, () => selectState(getSyncEngine()));
}
