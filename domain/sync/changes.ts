import type { SyncedRecord } from './schemas';

/** One version of a record. Of two changes to a record, the one with the greater `updatedAt` wins. */
export interface Change {
  collectionName: string;
  id: string;
  updatedAt: number;
  /** Null is a deletion marker. */
  record: SyncedRecord | null;
}

/** A position in the order in which the server received the changes of a collection. */
export interface Cursor {
  syncedAt: number;
  id: string;
}

export function isCursorAfter(cursor: Cursor, other: Cursor | null | undefined): boolean {
  if (!other) return true;
  return cursor.syncedAt === other.syncedAt
    ? cursor.id > other.id
    : cursor.syncedAt > other.syncedAt;
}

export function getChangeKey({ collectionName, id, updatedAt }: Change): string {
  return `${collectionName}/${id}/${updatedAt}`;
}
