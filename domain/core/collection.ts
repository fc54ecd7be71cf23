import type { z } from 'zod';

export interface StoredDocument {
  id: string;
}

/** A top-level Firestore collection. Every document repeats its document ID in `id`. */
export interface Collection<T extends StoredDocument> {
  name: string;
  schema: z.ZodType<T>;
}

export function defineCollection<T extends StoredDocument>(
  name: string,
  schema: z.ZodType<T>
): Collection<T> {
  return { name, schema };
}
