import type { Collection } from '@/domain/core/collection';
import type { Refusal } from '@/domain/core/refusal';
import { getChangeKey, type Change } from './changes';
import { Downloader } from './Downloader';
import type { SyncPorts } from './ports';
import { RecordStore } from './RecordStore';
import type { RecordDraft, SyncedRecord } from './schemas';
import { Uploader } from './Uploader';

export interface PendingChange {
  id: string;
  change: Change;
  /** The server's version, which discarding the change restores. */
  confirmedRecord: SyncedRecord | null;
  refusal: Refusal | null;
}

/** Keeps one account's records on the device, and synchronizes them with the server. */
export class SyncEngine {
  private readonly store: RecordStore;
  private readonly uploader: Uploader;
  private readonly downloaders = new Map<string, Downloader>();
  private cachedPendingChanges: PendingChange[] | null = null;

  /** `onChange` is called whenever a getter may return something new. */
  constructor(ports: SyncPorts, onChange: () => void) {
    const handleChange = (): void => {
      this.cachedPendingChanges = null;
      onChange();
    };
    this.store = new RecordStore(ports, handleChange);
    this.uploader = new Uploader(ports, this.store, handleChange);
    for (const collection of ports.collections) {
      const downloader = new Downloader(collection, ports.remote, this.store, handleChange);
      this.downloaders.set(collection.name, downloader);
    }
  }

  /** Reads device storage. Call it first, and again after another browser tab has written. */
  async loadRecords(): Promise<void> {
    await this.store.loadJournal();
    // The tab that queued a change normally uploads it before this delay has elapsed.
    if (this.listPendingChanges().length > 0) this.uploader.scheduleUpload();
  }

  setOnline(isOnline: boolean): void {
    this.uploader.setOnline(isOnline);
    this.downloaders.forEach((downloader) => (isOnline ? downloader.start() : downloader.stop()));
  }

  /** Stops synchronizing, and resolves after the last write to storage. */
  close(): Promise<void> {
    this.setOnline(false);
    return this.store.close();
  }

  /** The order is unspecified. Returns the same array until a record of `collection` changes. */
  listRecords<T extends SyncedRecord>(collection: Collection<T>): T[] {
    return this.store.getReplica(collection.name).listRecords() as T[];
  }

  findRecord<T extends SyncedRecord>(collection: Collection<T>, id: string): T | null {
    return this.store.getReplica(collection.name).findRecord(id) as T | null;
  }

  async saveRecords<T extends SyncedRecord>(
    collection: Collection<T>,
    drafts: RecordDraft<T>[]
  ): Promise<void> {
    await this.store.saveRecords(collection, drafts);
    void this.uploader.uploadQueue();
  }

  async deleteRecords(collection: { name: string }, ids: string[]): Promise<void> {
    await this.store.deleteRecords(collection.name, ids);
    void this.uploader.uploadQueue();
  }

  listPendingChanges(): PendingChange[] {
    this.cachedPendingChanges ??= this.store.listQueuedChanges().map((change) => {
      const replica = this.store.getReplica(change.collectionName);
      return {
        id: getChangeKey(change),
        change,
        confirmedRecord: replica.findChange('confirmed', change.id)?.record ?? null,
        refusal: this.uploader.findRefusal(change),
      };
    });
    return this.cachedPendingChanges;
  }

  retryPendingChanges(): Promise<void> {
    return this.uploader.retryRefusedChanges();
  }

  discardChange(change: Change): Promise<void> {
    return this.store.discardChange(change);
  }

  hasUploadFailed(): boolean {
    return this.uploader.hasFailed;
  }

  hasDownloadFailed(): boolean {
    return [...this.downloaders.values()].some((downloader) => downloader.hasFailed);
  }

  getDownloader(collection: { name: string }): Downloader {
    const downloader = this.downloaders.get(collection.name);
    if (!downloader) throw new Error(`Collection ${collection.name} is not synchronized`);
    return downloader;
  }
}
