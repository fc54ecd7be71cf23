import { reconnectFirestore } from '@/api/core/reconnect';
import { getServices } from '@/api/core/services';
import { FirestoreRemote } from '@/api/sync';
import type { Collection } from '@/domain/core/collection';
import { SYNCED_COLLECTIONS } from '@/domain/sync/collections';
import type { RecordDraft, SyncedRecord } from '@/domain/sync/schemas';
import { SyncEngine } from '@/domain/sync/SyncEngine';
import { isOnline, watchConnectivity } from '@/utility/connectivity';
import { reportError } from '@/utility/crashReports';
import { createId } from '@/utility/createId';
import { watchExternalWrites } from '@/utility/storageEvents';
import { createRecordStorage, getAccountKeyPrefix } from './accountStorage';

const listeners = new Set<() => void>();
let currentEngine: SyncEngine | undefined;

function getRecordKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}records/`;
}

export function getSyncEngine(): SyncEngine {
  if (!currentEngine) throw new Error('getSyncEngine was called before openRecords');
  return currentEngine;
}

export function watchSyncEngine(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Replaces the records in memory with those that the device has stored for `userId`. */
export function openRecords(userId: string): Promise<void> {
  void closeRecords();
  currentEngine = new SyncEngine(
    {
      userId,
      collections: SYNCED_COLLECTIONS,
      storage: createRecordStorage(getRecordKeyPrefix(userId)),
      remote: new FirestoreRemote(getServices().firebase.db, userId),
      getDeviceTime: () => Date.now(),
      createId,
      reportError,
    },
    () => listeners.forEach((listener) => listener())
  );
  return currentEngine.loadRecords();
}

export async function closeRecords(): Promise<void> {
  await currentEngine?.close();
}

/** Synchronizes with the server and with other browser tabs until the result is called. */
export function startSync(userId: string): () => void {
  const engine = getSyncEngine();
  engine.setOnline(isOnline());
  const unwatchConnectivity = watchConnectivity((isConnected) => engine.setOnline(isConnected));
  const unwatchStorage = watchExternalWrites((key) => {
    if (!key.startsWith(getRecordKeyPrefix(userId))) return;
    engine.loadRecords().catch((error: unknown) => reportError(error, 'load records'));
  });

  return () => {
    unwatchConnectivity();
    unwatchStorage();
    engine.setOnline(false);
  };
}

/** Retries downloads and uploads without waiting for their backoff. */
export function restartSync(): void {
  reconnectFirestore();
  getSyncEngine().setOnline(isOnline());
}

/**
 * Creates, replaces or restores records. Resolves once the device has stored all of them, or
 * rejects with `storage_failed` and changes nothing.
 */
export function saveRecords<T extends SyncedRecord>(
  collection: Collection<T>,
  drafts: RecordDraft<NoInfer<T>>[]
): Promise<void> {
  return getSyncEngine().saveRecords(collection, drafts);
}

/** Settles like `saveRecords`. Saving a deleted record again undoes its deletion. */
export function deleteRecords(collection: Collection<SyncedRecord>, ids: string[]): Promise<void> {
  return getSyncEngine().deleteRecords(collection, ids);
}
