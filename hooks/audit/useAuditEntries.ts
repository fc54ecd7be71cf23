import { buildAuditQuery } from '@/api/audit';
import type { AuditEntry } from '@/domain/audit/schemas';
import { useClub } from '@/hooks/business/useClub';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { usePagedQuery } from '@/hooks/core/useFetchedData';

export function useAuditEntries(
  category: AuditEntry['category'] | null
): PagedLoadable<AuditEntry> {
  return usePagedQuery(buildAuditQuery(useClub().business.id, category));
}
