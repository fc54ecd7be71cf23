import {
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  query,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { runRequest } from './errors';
import { buildFirestoreQuery, getDocumentReference, type QuerySpec } from './query';

// Reads bypass Firestore's cache, which answers with an empty result when the device is offline.

export type PageCursor = QueryDocumentSnapshot | null;

interface DocumentPage<T> {
  documents: T[];
  /** Null on the last page. */
  nextCursor: PageCursor;
}

export function fetchDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string
): Promise<T | null> {
  return runRequest(`fetch ${collection.name}`, async () => {
    const snapshot = await getDocFromServer(getDocumentReference(collection, id));
    return snapshot.exists() ? collection.schema.parse(snapshot.data()) : null;
  });
}

/** Fetches up to `spec.limit` documents after `cursor`. */
export function fetchPage<T extends StoredDocument>(
  spec: QuerySpec<T>,
  cursor: PageCursor = null
): Promise<DocumentPage<T>> {
  return runRequest(`query ${spec.collection.name}`, async () => {
    const baseQuery = buildFirestoreQuery(spec);
    const { docs } = await getDocsFromServer(
      cursor ? query(baseQuery, startAfter(cursor)) : baseQuery
    );
    return {
      documents: docs.map((snapshot) => spec.collection.schema.parse(snapshot.data())),
      nextCursor: docs.length === spec.limit ? (docs.at(-1) ?? null) : null,
    };
  });
}

export function countDocuments<T extends StoredDocument>(spec: QuerySpec<T>): Promise<number> {
  return runRequest(`count ${spec.collection.name}`, async () => {
    const snapshot = await getCountFromServer(buildFirestoreQuery(spec));
    return snapshot.data().count;
  });
}
