import type { RefusalCode } from '@/domain/core/codes';
import type { Collection } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import type { SyncedRecord } from '@/domain/sync/schemas';
import type { Loadable } from '@/hooks/core/loadable';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { getSyncEngine } from '@/store/records';
import { useSyncState } from './useSyncState';

/** The order is unspecified. The array is shared, and stays the same until a record changes. */
export function useRecords<T extends SyncedRecord>(collection: Collection<T>): T[] {
  return useSyncState((engine) => engine.listRecords(collection));
}

export function useRecord<T extends SyncedRecord>(
  collection: Collection<T>,
  id: string | null | undefined
): T | null {
  return useSyncState((engine) => (id ? engine.findRecord(collection, id) : null));
}

/** Returns whether records that the device lacks are still expected from the server. */
function useIsDownloading(collection: Collection<SyncedRecord>): boolean {
  const isOnline = useIsOnline();
  return useSyncState((engine) => isOnline && engine.getDownloader(collection).isLoading);
}

function restartDownload(collection: Collection<SyncedRecord>): void {
  getSyncEngine().getDownloader(collection).start();
}

/** Like `useRecords`, but loading instead of empty while a new device fetches its first page. */
export function useLoadableRecords<T extends SyncedRecord>(
  collection: Collection<T>
): Loadable<T[]> {
  const records = useRecords(collection);
  const isDownloading = useIsDownloading(collection);
  const data = isDownloading && records.length === 0 ? undefined : records;
  return { data, error: null, reload: () => restartDownload(collection) };
}

/** A record that the device lacks is known not to exist only after a complete download. */
function useMissingRecordCode(collection: Collection<SyncedRecord>): RefusalCode {
  const isOnline = useIsOnline();
  const hasCompleted = useSyncState((engine) => engine.getDownloader(collection).hasCompleted);
  if (hasCompleted) return 'not_found';
  return isOnline ? 'timeout' : 'offline';
}

/** Like `useRecord`, but loading while the record may still arrive, and then an error. */
export function useLoadableRecord<T extends SyncedRecord>(
  collection: Collection<T>,
  id: string
): Loadable<T> {
  const record = useRecord(collection, id);
  const isDownloading = useIsDownloading(collection);
  const missingRecordCode = useMissingRecordCode(collection);
  const error = record || isDownloading ? null : new Refusal(missingRecordCode);
  return { data: record ?? undefined, error, reload: () => restartDownload(collection) };
}
