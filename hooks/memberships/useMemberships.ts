import { buildLiveMembershipsQuery } from '@/api/memberships';
import type { Membership } from '@/domain/memberships/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import type { Loadable } from '@/hooks/core/loadable';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Watches the user's active and overdue memberships at a business. Null disables it. */
export function useMyMembershipsAt(businessId: string | null): Loadable<Membership[]> {
  const { userId } = useIdentity();
  return useLiveQuery(
    businessId === null ? null : buildLiveMembershipsQuery(businessId, 'userId', userId)
  );
}

/** Watches a client's active and overdue memberships, for a manager. Null disables it. */
export function useClientLiveMemberships(
  businessId: string,
  clientId: string | null
): Loadable<Membership[]> {
  return useLiveQuery(
    clientId === null ? null : buildLiveMembershipsQuery(businessId, 'clientId', clientId)
  );
}
