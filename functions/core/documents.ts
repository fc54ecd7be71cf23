import { createHash, randomUUID } from 'node:crypto';
import type { CollectionReference, DocumentData, Firestore, Query } from 'firebase-admin/firestore';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';

export function createId(): string {
  return randomUUID();
}

/** Derives a stable document ID that does not reveal `parts`. */
export function deriveId(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

/** Returns a reference whose reads are parsed with the collection's schema. */
export function getCollection<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>
): CollectionReference<T> {
  return db.collection(collection.name).withConverter<T>({
    toFirestore: (document) => document as DocumentData,
    fromFirestore: (snapshot) => collection.schema.parse(snapshot.data()),
  });
}

export async function findDocument<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>,
  id: string
): Promise<T | null> {
  const snapshot = await getCollection(db, collection).doc(id).get();
  return snapshot.data() ?? null;
}

/** Like `findDocument`, but refuses with `not_found` when the document does not exist. */
export async function getDocument<T extends StoredDocument>(
  db: Firestore,
  collection: Collection<T>,
  id: string
): Promise<T> {
  const document = await findDocument(db, collection, id);
  if (!document) throw new Refusal('not_found');
  return document;
}

export async function listDocuments<T>(query: Query<T>): Promise<T[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}

/** Refuses another business's document with `not_found`, which does not reveal that it exists. */
export function requireInBusiness<T extends { businessId: string }>(
  document: T | null,
  businessId: string
): T {
  if (document?.businessId !== businessId) throw new Refusal('not_found');
  return document;
}
