import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { watchDocument, watchQuery, type Observer, type Unsubscribe } from '@/api/core/listeners';
import { getQueryKey, type QuerySpec } from '@/api/core/query';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import { Refusal } from '@/domain/core/refusal';
import type { Loadable, PagedLoadable } from './loadable';
import { useSubscription } from './useSubscription';

const PAGE_SIZE = 30;

/** Watches a document that may not exist. A null `id` disables the listener. */
export function useOptionalLiveDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string | null
): Loadable<T | null> {
  return useSubscription(
    [collection.name, id],
    id === null ? null : (observer) => watchDocument(collection, id, observer)
  );
}

/** Watches a document, and reports a missing one as the error `not_found`. */
export function useLiveDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string | null
): Loadable<T> {
  const { data, error, reload } = useOptionalLiveDocument(collection, id);
  return data === null
    ? { data: undefined, error: new Refusal('not_found'), reload }
    : { data, error, reload };
}

/** Watches a query whose result is bounded by its filters or limit. */
export function useLiveQuery<T extends StoredDocument>(spec: QuerySpec<T> | null): Loadable<T[]> {
  return useSubscription(getQueryKey(spec), spec && ((observer) => watchQuery(spec, observer)));
}

/** Watches the first `pageSize` items, and resubscribes with a higher limit on `loadMore`. */
export function usePagedSubscription<T>(
  key: unknown[],
  pageSize: number,
  subscribe: ((limit: number, observer: Observer<T[]>) => Unsubscribe) | null
): PagedLoadable<T> {
  const keyHash = hashKey(key);
  const [extension, setExtension] = useState<{ keyHash: string; previousData: T[] } | null>(null);
  const previousData = extension?.keyHash === keyHash ? extension.previousData : undefined;
  const limit = (previousData?.length ?? 0) + pageSize;
  const { data, error, reload } = useSubscription<T[]>(
    [...key, limit],
    subscribe && ((observer) => subscribe(limit, observer))
  );

  return {
    data: data ?? (error?.code === 'forbidden' ? undefined : previousData),
    error,
    reload,
    hasMore: data === undefined || data.length === limit,
    loadMore() {
      if (data?.length === limit) setExtension({ keyHash, previousData: data });
    },
  };
}

/** Watches the first page of a query, and extends the limit on `loadMore`. */
export function useLivePagedQuery<T extends StoredDocument>(
  spec: QuerySpec<T> | null
): PagedLoadable<T> {
  return usePagedSubscription<T>(
    getQueryKey(spec),
    spec?.limit ?? PAGE_SIZE,
    spec && ((limit, observer) => watchQuery({ ...spec, limit }, observer))
  );
}
