import { onSnapshot, type QuerySnapshot, type SnapshotMetadata } from 'firebase/firestore';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import type { Refusal } from '@/domain/core/refusal';
import { convertFirebaseError } from './errors';
import { buildFirestoreQuery, getDocumentReference, type QuerySpec } from './query';

export interface Observer<T> {
  onData(data: T): void;
  onError(error: Refusal): void;
}

export type Unsubscribe = () => void;

/** Metadata changes signal when a cached snapshot has been confirmed by the server. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function adaptObserver<Snapshot extends { metadata: SnapshotMetadata }, T>(
  collectionName: string,
  observer: Observer<T>,
  parseSnapshot: (snapshot: Snapshot) => T
): { next(snapshot: Snapshot): void; error(error: unknown): void } {
  function handleError(error: unknown): void {
    observer.onError(convertFirebaseError(error, `watch ${collectionName}`));
  }

  function handleSnapshot(snapshot: Snapshot): void {
    if (snapshot.metadata.fromCache) return;
    try {
      observer.onData(parseSnapshot(snapshot));
    } catch (error) {
      handleError(error);
    }
  }

  return { next: handleSnapshot, error: handleError };
}

export function watchDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string,
  observer: Observer<T | null>
): Unsubscribe {
  return onSnapshot(
    getDocumentReference(collection, id),
    LISTEN_OPTIONS,
    adaptObserver(collection.name, observer, (snapshot) =>
      snapshot.exists() ? collection.schema.parse(snapshot.data()) : null
    )
  );
}

export function watchQuery<T extends StoredDocument>(
  spec: QuerySpec<T>,
  observer: Observer<T[]>
): Unsubscribe {
  return onSnapshot(
    buildFirestoreQuery(spec),
    LISTEN_OPTIONS,
    adaptObserver(spec.collection.name, observer, ({ docs }: QuerySnapshot) =>
      docs.map((snapshot) => spec.collection.schema.parse(snapshot.data()))
    )
  );
}
