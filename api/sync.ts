import { FirebaseError } from 'firebase/app';
import {
  collection as getCollectionReference,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { Collection } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import type { Change, Cursor } from '@/domain/sync/changes';
import { CLOCK_PROBE_COLLECTION } from '@/domain/sync/collections';
import type { PageObserver, Remote } from '@/domain/sync/ports';
import { syncedRecordSchema, type SyncedRecord } from '@/domain/sync/schemas';
import { reportError } from '@/utility/crashReports';
import { convertFirebaseError, runRequest } from './core/errors';
import type { Unsubscribe } from './core/listeners';

const PAGE_SIZE = 200;

function readCursor(snapshot: DocumentSnapshot): Cursor {
  const syncedAt = snapshot.get('syncedAt') as Timestamp;
  return { syncedAt: Math.floor(syncedAt.toMillis()), id: snapshot.id };
}

/** Returns null for a malformed document, which must not block the documents after it. */
function parseChange(
  collection: Collection<SyncedRecord>,
  snapshot: DocumentSnapshot
): Change | null {
  const isDeleted = snapshot.get('deleted') === true;
  const result = (isDeleted ? syncedRecordSchema : collection.schema).safeParse(snapshot.data());
  if (!result.success) {
    reportError(result.error, `parse ${collection.name}`);
    return null;
  }
  const { id, updatedAt } = result.data;
  return { collectionName: collection.name, id, updatedAt, record: isDeleted ? null : result.data };
}

/** The records of one account in Firestore. */
export class FirestoreRemote implements Remote {
  constructor(
    private readonly db: Firestore,
    private readonly userId: string
  ) {}

  writeChanges(changes: Change[]): Promise<void> {
    return runRequest('write changes', () =>
      this.writeDocuments(
        changes.map(({ collectionName, id, updatedAt, record }) => [
          doc(this.db, collectionName, id),
          { ...record, id, updatedAt, deleted: record === null },
        ])
      )
    );
  }

  fetchLatestChange(collection: Collection<SyncedRecord>, id: string): Promise<Change | null> {
    return runRequest(`fetch ${collection.name}`, async () => {
      const recordQuery = query(this.buildOwnerQuery(collection), where('id', '==', id));
      const [snapshot] = (await getDocsFromServer(recordQuery)).docs;
      return snapshot ? parseChange(collection, snapshot) : null;
    });
  }

  watchPage(
    collection: Collection<SyncedRecord>,
    cursor: Cursor | null,
    observer: PageObserver
  ): Unsubscribe {
    const pageQuery = query(
      this.buildOwnerQuery(collection),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.syncedAt), cursor.id)] : []),
      limit(PAGE_SIZE)
    );
    const changesById = new Map<string, Change | null>();

    return onSnapshot(
      pageQuery,
      { includeMetadataChanges: true },
      (page) => {
        for (const { doc: snapshot } of page.docChanges()) {
          changesById.set(snapshot.id, parseChange(collection, snapshot));
        }
        // A page from the cache can have gaps, which the cursor would skip permanently.
        if (page.metadata.fromCache) return;
        observer.onData({
          changes: page.docs.flatMap(({ id }) => changesById.get(id) ?? []),
          cursors: page.docs.map(readCursor),
          isFull: page.size === PAGE_SIZE,
        });
      },
      (error) => observer.onError(convertFirebaseError(error, `watch ${collection.name}`))
    );
  }

  fetchServerTime(): Promise<number> {
    return runRequest('fetch server time', async () => {
      const reference = doc(this.db, CLOCK_PROBE_COLLECTION.name, this.userId);
      await this.writeDocuments([[reference, { id: this.userId }]]);
      return readCursor(await getDocFromServer(reference)).syncedAt;
    });
  }

  private buildOwnerQuery({ name }: Collection<SyncedRecord>): Query {
    return query(getCollectionReference(this.db, name), where('userId', '==', this.userId));
  }

  /** A transaction fails without a connection, whereas a batch would wait in a second queue. */
  private async writeDocuments(documents: [DocumentReference, DocumentData][]): Promise<void> {
    try {
      await runTransaction(
        this.db,
        async (transaction) => {
          for (const [reference, data] of documents) {
            transaction.set(reference, {
              ...data,
              userId: this.userId,
              syncedAt: serverTimestamp(),
            });
          }
        },
        { maxAttempts: 1 }
      );
    } catch (error) {
      const isInvalidDocument = error instanceof FirebaseError && error.code === 'invalid-argument';
      throw isInvalidDocument ? new Refusal('invalid_input') : error;
    }
  }
}
