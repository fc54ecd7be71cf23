import { Mutex } from 'es-toolkit/promise';
import type { Collection } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import { isCursorAfter, type Change, type Cursor } from './changes';
import { Journal } from './Journal';
import type { ChangeEntry, CheckpointEntry, ClockEntry, JournalEntry } from './journalFormat';
import type { SyncPorts } from './ports';
import { Replica } from './Replica';
import type { RecordDraft, SyncedRecord } from './schemas';

function getCollectionName(entry: ChangeEntry | CheckpointEntry): string {
  return entry.type === 'checkpoint' ? entry.collectionName : entry.change.collectionName;
}

/** One account's records on the device. A change is visible only after it has been stored. */
export class RecordStore {
  private readonly journal: Journal;
  private readonly replicas = new Map<string, Replica>();
  private readonly mutex = new Mutex();
  private clock: ClockEntry = { type: 'clock', offsetMs: 0, measuredAt: 0 };
  private isClosed = false;

  constructor(
    private readonly ports: SyncPorts,
    private readonly onChange: () => void
  ) {
    this.journal = new Journal(ports);
  }

  getReplica(collectionName: string): Replica {
    const replica = this.replicas.get(collectionName) ?? new Replica();
    this.replicas.set(collectionName, replica);
    return replica;
  }

  /** Returns the write queue, oldest edit first. */
  listQueuedChanges(): Change[] {
    return [...this.replicas.values()]
      .flatMap((replica) => replica.listQueuedChanges())
      .sort((first, second) => first.updatedAt - second.updatedAt);
  }

  estimateServerTime(): number {
    return this.ports.getDeviceTime() + this.clock.offsetMs;
  }

  getClockOffsetAge(): number {
    return Math.abs(this.estimateServerTime() - this.clock.measuredAt);
  }

  /** Reads what an earlier run or another browser tab has stored. */
  loadJournal(): Promise<void> {
    return this.runExclusively(async () => {
      await this.journal.readNewSegments((entries) => this.applyEntries(entries));
      this.onChange();
    });
  }

  saveRecords<T extends SyncedRecord>(
    collection: Collection<T>,
    drafts: RecordDraft<T>[]
  ): Promise<void> {
    return this.commitEntries(() =>
      drafts.map((draft) => {
        const change = this.createChange(collection.name, draft.id);
        const { updatedAt } = change;
        const record = collection.schema.parse({ ...draft, userId: this.ports.userId, updatedAt });
        return { type: 'queued', change: { ...change, record } };
      })
    );
  }

  deleteRecords(collectionName: string, ids: string[]): Promise<void> {
    return this.commitEntries(() =>
      ids
        .filter((id) => this.getReplica(collectionName).findRecord(id))
        .map((id) => ({ type: 'queued', change: this.createChange(collectionName, id) }))
    );
  }

  /** Removes a queued change, which restores the server's version of its record. */
  discardChange(change: Change): Promise<void> {
    return this.commitEntries(() => [{ type: 'discarded', change: { ...change, record: null } }]);
  }

  /** Records that the server holds `changes`, which removes them and older edits from the queue. */
  confirmChanges(changes: Change[]): Promise<void> {
    return this.commitEntries(() =>
      changes
        .filter(
          ({ collectionName, id, updatedAt }) =>
            updatedAt > this.getReplica(collectionName).getLatestEditTime(id, ['confirmed'])
        )
        .map((change) => ({ type: 'confirmed', change }))
    );
  }

  saveCursor(collectionName: string, cursor: Cursor): Promise<void> {
    return this.commitEntries(() => {
      const replica = this.getReplica(collectionName);
      if (!isCursorAfter(cursor, replica.getCursor())) return [];
      const confirmedCount = replica.countConfirmedRecords();
      return [{ type: 'checkpoint', collectionName, cursor, confirmedCount }];
    });
  }

  saveClockOffset(offsetMs: number, measuredAt: number): Promise<void> {
    return this.commitEntries(() => [{ type: 'clock', offsetMs, measuredAt }]);
  }

  /** Resolves after the last write to storage. Later writes are refused. */
  close(): Promise<void> {
    return this.runExclusively(async () => {
      this.isClosed = true;
    });
  }

  /** An edit is later than every version that the device has seen, whatever its clock says. */
  private createChange(collectionName: string, id: string): Change {
    const replica = this.getReplica(collectionName);
    const latestEditTime = replica.getLatestEditTime(id, ['queued', 'confirmed', 'discarded']);
    const updatedAt = Math.max(this.estimateServerTime(), latestEditTime + 1);
    return { collectionName, id, updatedAt, record: null };
  }

  private commitEntries(buildEntries: () => JournalEntry[]): Promise<void> {
    return this.runExclusively(async () => {
      if (this.isClosed) throw new Refusal('unauthenticated');
      const entries = buildEntries();
      if (entries.length === 0) return;

      try {
        await this.journal.appendEntries(entries);
      } catch (error) {
        this.ports.reportError(error, 'append to journal');
        throw new Refusal('storage_failed');
      }
      this.applyEntries(entries);
      await this.journal
        .compactSegments((entry) => this.isCurrent(entry))
        .catch((error: unknown) => this.ports.reportError(error, 'compact journal'));
      this.onChange();
    });
  }

  private applyEntries(entries: JournalEntry[]): void {
    for (const entry of entries) {
      if (entry.type !== 'clock') this.getReplica(getCollectionName(entry)).applyEntry(entry);
      else if (entry.measuredAt > this.clock.measuredAt) this.clock = entry;
    }
  }

  private isCurrent(entry: JournalEntry): boolean {
    return entry.type === 'clock'
      ? entry.measuredAt === this.clock.measuredAt
      : this.getReplica(getCollectionName(entry)).isCurrent(entry);
  }

  private async runExclusively(runTask: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      await runTask();
    } finally {
      this.mutex.release();
    }
  }
}
