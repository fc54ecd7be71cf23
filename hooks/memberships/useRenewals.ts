import type { QuerySpec } from '@/api/core/query';
import { buildRenewalsQuery } from '@/api/memberships';
import type { Membership } from '@/domain/memberships/schemas';
import type { RenewalGroup } from '@/domain/memberships/status';
import { useClub } from '@/hooks/business/useClub';
import { useSegmentBounds } from '@/hooks/clients/useSegmentBounds';
import type { PagedLoadable } from '@/hooks/core/loadable';
import { useDocumentCount } from '@/hooks/core/useFetchedData';
import { useLivePagedQuery } from '@/hooks/core/useLiveData';

/** Looks as far ahead as the "expiring soon" segment of clients. */
function useRenewalsQuery(group: RenewalGroup): QuerySpec<Membership> {
  return buildRenewalsQuery(useClub().business.id, group, useSegmentBounds().expiringBefore);
}

export function useRenewals(group: RenewalGroup): PagedLoadable<Membership> {
  return useLivePagedQuery(useRenewalsQuery(group));
}

export function useRenewalCount(group: RenewalGroup): number | undefined {
  return useDocumentCount(useRenewalsQuery(group)).data;
}
