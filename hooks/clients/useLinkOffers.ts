import { buildLinkOffersQuery } from '@/api/clients';
import type { LinkOffer } from '@/domain/clients/schemas';
import { useIdentity } from '@/hooks/auth/useAccount';
import { useLiveQuery } from '@/hooks/core/useLiveData';

/** Returns the unanswered offers of one business, or of all when `businessId` is absent. */
export function useLinkOffers(businessId?: string): LinkOffer[] {
  const { email } = useIdentity();
  const offers = useLiveQuery(email ? buildLinkOffersQuery(email.toLowerCase(), businessId) : null);
  return offers.data ?? [];
}

/** While this is true, the server refuses a first booking or purchase at the business. */
export function useHasPendingLinkOffers(businessId: string): boolean {
  return useLinkOffers(businessId).length > 0;
}
