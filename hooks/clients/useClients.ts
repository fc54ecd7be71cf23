import { useEffect } from 'react';
import { buildClientListQuery, buildClientSearchQuery } from '@/api/clients';
import type { Client } from '@/domain/clients/schemas';
import { matchesClientSearch } from '@/domain/clients/search';
import type { ClientFilter } from '@/domain/clients/segments';
import { useClub } from '@/hooks/business/useClub';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useDebouncedValue } from '@/hooks/core/useDebouncedValue';
import { useDocumentCount, usePagedQuery } from '@/hooks/core/useFetchedData';
import { useSegmentBounds } from './useSegmentBounds';

/** Lists the clients in `filter`, or searches all clients when `searchText` is not blank. */
export function useClients(
  filter: ClientFilter,
  searchText: string,
  pageSize: number
): PagedLoadable<Client> {
  const { business } = useClub();
  const bounds = useSegmentBounds();
  const debouncedText = useDebouncedValue(searchText);
  const query =
    buildClientSearchQuery(business.id, debouncedText) ??
    buildClientListQuery(business.id, filter, bounds);
  const candidates = usePagedQuery({ ...query, limit: pageSize });
  const matches = candidates.data?.filter((client) => matchesClientSearch(client, debouncedText));

  // Tokens are truncated, so a page may hold no match although a later page does.
  const needsNextPage = matches?.length === 0 && candidates.hasMore;
  useEffect(() => {
    if (needsNextPage && !candidates.error) candidates.loadMore();
  }, [needsNextPage, candidates]);

  return { ...candidates, data: needsNextPage ? undefined : matches };
}

export function useClientCount(filter: ClientFilter): number | undefined {
  const { business } = useClub();
  return useDocumentCount(buildClientListQuery(business.id, filter, useSegmentBounds())).data;
}
