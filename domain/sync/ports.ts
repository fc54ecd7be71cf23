import type { Collection } from '@/domain/core/collection';
import type { Refusal } from '@/domain/core/refusal';
import type { Change, Cursor } from './changes';
import type { SyncedRecord } from './schemas';

/** The device storage of one account's records. Several browser tabs may share it. */
export interface RecordStorage {
  listKeys(): Promise<string[]>;
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  deleteValues(keys: string[]): Promise<void>;
}

export interface ChangePage {
  changes: Change[];
  /** The position of each document of the page, in ascending order. */
  cursors: Cursor[];
  /** Whether the page reached its size limit, so that more changes may follow. */
  isFull: boolean;
}

export interface PageObserver {
  onData(page: ChangePage): void;
  onError(error: Refusal): void;
}

/** The server's copy of one account's records. Every method rejects with a `Refusal`. */
export interface Remote {
  /** Writes all of `changes` or none. A change that is older than the server's is `forbidden`. */
  writeChanges(changes: Change[]): Promise<void>;
  fetchLatestChange(collection: Collection<SyncedRecord>, id: string): Promise<Change | null>;
  /** Delivers the page that follows `cursor`, and the whole page again whenever it changes. */
  watchPage(
    collection: Collection<SyncedRecord>,
    cursor: Cursor | null,
    observer: PageObserver
  ): () => void;
  fetchServerTime(): Promise<number>;
}

export interface SyncPorts {
  userId: string;
  collections: Collection<SyncedRecord>[];
  storage: RecordStorage;
  remote: Remote;
  getDeviceTime(): number;
  createId(): string;
  reportError(error: unknown, operationName: string): void;
}
