import { isEqual } from 'es-toolkit/predicate';
import { isCursorAfter, type Change, type Cursor } from './changes';
import type { ChangeEntry, CheckpointEntry } from './journalFormat';
import type { SyncedRecord } from './schemas';

type ChangeType = ChangeEntry['type'];

/** One collection in memory. Applying the same entries in any order gives the same state. */
export class Replica {
  /** The latest change of each type, by record ID. */
  private readonly changes: Record<ChangeType, Map<string, Change>> = {
    queued: new Map(),
    confirmed: new Map(),
    discarded: new Map(),
  };
  private readonly recordsById = new Map<string, SyncedRecord>();
  private cachedRecords: SyncedRecord[] | null = null;
  private checkpoint: CheckpointEntry | null = null;

  /** Returns the same array until a record changes. */
  listRecords(): SyncedRecord[] {
    this.cachedRecords ??= [...this.recordsById.values()];
    return this.cachedRecords;
  }

  findRecord(id: string): SyncedRecord | null {
    return this.recordsById.get(id) ?? null;
  }

  findChange(type: ChangeType, id: string): Change | null {
    return this.changes[type].get(id) ?? null;
  }

  listQueuedChanges(): Change[] {
    return [...this.changes.queued.values()];
  }

  countConfirmedRecords(): number {
    return this.changes.confirmed.size;
  }

  getCursor(): Cursor | null {
    const { checkpoint } = this;
    if (!checkpoint || this.countConfirmedRecords() < checkpoint.confirmedCount) return null;
    return checkpoint.cursor;
  }

  /** Returns the greatest `updatedAt` among the changes of `types` to a record, or -1. */
  getLatestEditTime(id: string, types: ChangeType[]): number {
    return Math.max(...types.map((type) => this.findChange(type, id)?.updatedAt ?? -1));
  }

  applyEntry(entry: ChangeEntry | CheckpointEntry): void {
    if (entry.type === 'checkpoint') {
      if (isCursorAfter(entry.cursor, this.checkpoint?.cursor)) this.checkpoint = entry;
    } else if (entry.change.updatedAt > this.getLatestEditTime(entry.change.id, [entry.type])) {
      this.changes[entry.type].set(entry.change.id, entry.change);
      this.resolveRecord(entry.change.id);
    }
  }

  /** Returns false for an applied entry that a later one has made obsolete. */
  isCurrent(entry: ChangeEntry | CheckpointEntry): boolean {
    if (entry.type === 'checkpoint') return isEqual(entry.cursor, this.checkpoint?.cursor);
    return entry.change.updatedAt === this.findChange(entry.type, entry.change.id)?.updatedAt;
  }

  private resolveRecord(id: string): void {
    const settledEditTime = this.getLatestEditTime(id, ['confirmed', 'discarded']);
    if (this.getLatestEditTime(id, ['queued']) <= settledEditTime) this.changes.queued.delete(id);

    const change = this.findChange('queued', id) ?? this.findChange('confirmed', id);
    const record = change?.record ?? null;
    if (isEqual(record, this.findRecord(id))) return;

    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    this.cachedRecords = null;
  }
}
