import { buildInvitationsQuery, buildOwnershipOffersQuery } from '@/api/staff';
import type { Invitation, OwnershipOffer } from '@/domain/staff/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useLiveQuery } from '@/hooks/core/useLiveData';
import { useNow } from '@/hooks/core/useNow';

interface ReceivedOffers {
  invitations: Invitation[];
  ownershipOffers: OwnershipOffer[];
}

/** Returns the unexpired invitations and ownership offers that the user has not answered. */
export function useReceivedOffers(): ReceivedOffers {
  const { userId, email } = useIdentity();
  const now = useNow();
  const { data: invitations = [] } = useLiveQuery(
    email ? buildInvitationsQuery('email', email.toLowerCase()) : null
  );
  const { data: ownershipOffers = [] } = useLiveQuery(buildOwnershipOffersQuery(userId));
  return {
    invitations: invitations.filter(({ expiresAt }) => expiresAt > now),
    ownershipOffers: ownershipOffers.filter(({ expiresAt }) => expiresAt > now),
  };
}
