import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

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

/** Processes every match in sequence. One failure blocks no other; all are thrown at the end. */
export async function processDocuments<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<unknown>
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of iteratePages(query)) {
    for (const snapshot of page) {
      try {
        await processDocument(snapshot.data());
      } catch (error) {
        errors.push(error);
      }
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} documents failed; first: ${errors[0]}`);
  }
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
