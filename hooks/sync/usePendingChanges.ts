import type { PendingChange } from '@/domain/sync/SyncEngine';
import { useSyncState } from './useSyncState';

/** Returns the changes that the server does not have yet, including refused ones, oldest first. */
export function usePendingChanges(): PendingChange[] {
  return useSyncState((engine) => engine.listPendingChanges());
}

export function usePendingChangeCount(): number {
  return useSyncState((engine) => engine.listPendingChanges().length);
}
