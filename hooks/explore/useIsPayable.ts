import type { Business } from '@/domain/business/schemas';
import { chooseMembership, type CreditTarget } from '@/domain/memberships/chooseMembership';
import { useNow } from '@/hooks/core/useNow';
import { useMyMembershipsAt } from '@/hooks/memberships/useMemberships';

/** Returns a test of whether the user can pay in the app. Without payouts, only credits can. */
export function useIsPayable(
  business: Business
): (target: CreditTarget & { priceCents: number }) => boolean {
  const now = useNow();
  const { data: memberships = [] } = useMyMembershipsAt(
    business.payoutsEnabled ? null : business.id
  );
  return (target) =>
    business.payoutsEnabled ||
    target.priceCents === 0 ||
    chooseMembership(memberships, target, now).membership !== null;
}
