import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type DocumentReference,
  type Query,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { getServices } from './services';

type Field<T> = keyof T & string;

/** A query as plain data, so that it also serves as its own cache key. */
export interface QuerySpec<T extends StoredDocument> {
  collection: Collection<T>;
  where: [field: Field<T>, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: Field<T>, direction: 'asc' | 'desc'][];
  limit?: number;
}

export function getQueryKey<T extends StoredDocument>(spec: QuerySpec<T> | null): unknown[] {
  return spec ? [spec.collection.name, spec.where, spec.orderBy, spec.limit] : [];
}

export function buildFirestoreQuery<T extends StoredDocument>(spec: QuerySpec<T>): Query {
  return query(
    collection(getServices().firebase.db, spec.collection.name),
    ...spec.where.map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((ordering) => orderBy(...ordering)),
    ...(spec.limit === undefined ? [] : [limit(spec.limit)])
  );
}

export function getDocumentReference({ name }: { name: string }, id: string): DocumentReference {
  return doc(getServices().firebase.db, name, id);
}
