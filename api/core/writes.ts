import { runTransaction, type DocumentData } from 'firebase/firestore';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { runRequest } from './errors';
import { getDocumentReference } from './query';
import { getServices } from './services';

interface WriteBatch {
  save<T extends StoredDocument>(collection: Collection<T>, document: NoInfer<T>): void;
  update<T extends StoredDocument>(
    collection: Collection<T>,
    id: string,
    changes: Partial<NoInfer<T>>
  ): void;
  /** Like `update`, but creates the document if it is missing. */
  merge: WriteBatch['update'];
  delete(collection: { name: string }, id: string): void;
}

/**
 * Commits writes atomically. It uses a transaction because that fails without a connection,
 * whereas a plain write stays pending and is applied later, after the user was told it failed.
 */
export function commitWrites(addWrites: (batch: WriteBatch) => void): Promise<void> {
  return runRequest('commit writes', () =>
    runTransaction(
      getServices().firebase.db,
      async (transaction) =>
        addWrites({
          save: (collection, document) =>
            transaction.set(
              getDocumentReference(collection, document.id),
              collection.schema.parse(document)
            ),
          update: (collection, id, changes) =>
            transaction.update(getDocumentReference(collection, id), changes as DocumentData),
          merge: (collection, id, changes) =>
            transaction.set(
              getDocumentReference(collection, id),
              { ...changes, id },
              { merge: true }
            ),
          delete: (collection, id) => transaction.delete(getDocumentReference(collection, id)),
        }),
      { maxAttempts: 1 }
    )
  );
}

export function saveDocument<T extends StoredDocument>(
  collection: Collection<T>,
  document: NoInfer<T>
): Promise<void> {
  return commitWrites((batch) => batch.save(collection, document));
}

export function deleteDocument(collection: { name: string }, id: string): Promise<void> {
  return commitWrites((batch) => batch.delete(collection, id));
}
