import { isPausedAt } from './chooseMembership';
import type { Membership } from './schemas';

export const RENEWAL_GROUPS = ['overdue', 'due', 'expiring'] as const;
export type RenewalGroup = (typeof RENEWAL_GROUPS)[number];

export type MembershipDisplayStatus = 'active' | 'paused' | 'ending' | 'overdue' | 'ended';

/** Shows a membership as ended from `endsAt`, without waiting for the renewal job. */
export function getMembershipDisplayStatus(
  membership: Membership,
  now: number
): MembershipDisplayStatus {
  if (membership.status === 'cancelled' || (membership.endsAt ?? Infinity) <= now) return 'ended';
  if (membership.status === 'past_due') return 'overdue';
  if (isPausedAt(membership, now)) return 'paused';
  return membership.cancelAtPeriodEnd ? 'ending' : 'active';
}
