import { forEachAsync, groupBy } from 'es-toolkit/array';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Ports } from './ports';

const PAGE_SIZE = 300;

/** Yields every match of `query`, one page at a time. */
export async function* iteratePages<T>(
  query: Query<T>,
  pageSize = PAGE_SIZE
): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** One failure blocks no other document; all are thrown at the end. */
async function processPages<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<unknown>,
  getPartitionKey: (snapshot: QueryDocumentSnapshot<T>) => string,
  concurrency: number
): Promise<void> {
  const errors: unknown[] = [];

  async function processPartition(snapshots: QueryDocumentSnapshot<T>[]): Promise<void> {
    for (const snapshot of snapshots) {
      try {
        await processDocument(snapshot.data());
      } catch (error) {
        errors.push(error);
      }
    }
  }

  for await (const page of iteratePages(query)) {
    const partitions = Object.values(groupBy(page, getPartitionKey));
    await forEachAsync(partitions, processPartition, { concurrency });
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} documents failed; first: ${errors[0]}`);
  }
}

/** Processes every match in sequence. */
export function processDocuments<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<unknown>
): Promise<void> {
  return processPages(query, processDocument, () => 'all', 1);
}

/**
 * Processes the matches with the same `partitionField` in sequence, and up to `jobConcurrency` such
 * partitions at once. No partition may write a document that another reads or writes.
 */
export function processPartitions<T>(
  { jobConcurrency }: Ports,
  query: Query<T>,
  partitionField: keyof T & string,
  processDocument: (document: T) => Promise<unknown>
): Promise<void> {
  const getPartitionKey = (snapshot: QueryDocumentSnapshot<T>): string =>
    String(snapshot.get(partitionField));
  return processPages(query, processDocument, getPartitionKey, jobConcurrency);
}

export async function deleteDocuments<T>(query: Query<T>): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

export async function updateDocuments<T>(
  query: Query<T>,
  changes: Partial<NoInfer<T>>
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => batch.update(snapshot.ref.withConverter(null), changes));
    await batch.commit();
  }
}
