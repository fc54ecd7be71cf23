import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callFunction } from '@/api/core/callable';
import { getQueryKey, type QuerySpec } from '@/api/core/query';
import { countDocuments, fetchDocument, fetchPage, type PageCursor } from '@/api/core/reads';
import type { Collection, StoredDocument } from '@/domain/core/collection';
import type { Contract, ContractInput, ContractOutput } from '@/domain/core/contract';
import { toLoadable, type Loadable, type PagedLoadable } from './loadable';

// These hooks fetch once, and again after any successful action. A null argument disables them.

const PAGE_SIZE = 30;

export function useDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string | null
): Loadable<T | null> {
  return toLoadable(
    useQuery({
      queryKey: ['document', collection.name, id],
      queryFn: id === null ? skipToken : () => fetchDocument(collection, id),
    })
  );
}

export function useDocumentCount<T extends StoredDocument>(
  spec: QuerySpec<T> | null
): Loadable<number> {
  return toLoadable(
    useQuery({
      queryKey: ['count', ...getQueryKey(spec)],
      queryFn: spec ? () => countDocuments(spec) : skipToken,
    })
  );
}

/** Calls a function that changes nothing. */
export function useCallableQuery<C extends Contract>(
  contract: C,
  input: ContractInput<C> | null
): Loadable<ContractOutput<C>> {
  return toLoadable(
    useQuery<ContractOutput<C>>({
      queryKey: ['callable', contract.name, input],
      queryFn: input === null ? skipToken : () => callFunction(contract, input),
      staleTime: 0,
      // A cached result would be shown, and could be acted on, until the new one arrives.
      gcTime: 0,
    })
  );
}

/** Pages through a query with cursors. `spec.limit` is the page size. */
export function usePagedQuery<T extends StoredDocument>(
  spec: QuerySpec<T> | null
): PagedLoadable<T> {
  const result = useInfiniteQuery({
    queryKey: ['pages', ...getQueryKey(spec)],
    queryFn: spec
      ? ({ pageParam }) => fetchPage({ limit: PAGE_SIZE, ...spec }, pageParam)
      : skipToken,
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
  });
  const source = toLoadable(result);
  const data = useMemo(() => source.data?.pages.flatMap((page) => page.documents), [source.data]);

  return {
    ...source,
    data,
    hasMore: result.hasNextPage,
    loadMore() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
