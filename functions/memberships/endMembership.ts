import { listUnusedPayments } from '@/domain/memberships/endings';
import { membershipCollection, type Membership } from '@/domain/memberships/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { refundPayment } from '@/functions/payments/refundPayment';
import { expireCredits } from './credits';
import { notifyMember } from './notifyMember';
import { releaseUpcomingBookings } from './releaseBookings';
import { updateMembership } from './updateMembership';

interface EndOptions {
  refundsUnusedPart?: boolean;
}

/**
 * Ends a membership now: releases its upcoming bookings and expires its credits. It changes
 * nothing on a membership that has already ended.
 */
export async function endMembership(
  work: UnitOfWork,
  membershipId: string,
  { refundsUnusedPart = false }: EndOptions = {}
): Promise<Membership> {
  await releaseUpcomingBookings(work, membershipId);
  const membership = await work.get(membershipCollection, membershipId);
  if (membership.status === 'cancelled') return membership;

  if (refundsUnusedPart) {
    for (const { paymentId, amountCents } of listUnusedPayments(membership, work.now)) {
      await refundPayment(work, paymentId, amountCents);
    }
  }
  await expireCredits(work, membershipId);
  return updateMembership(work, membershipId, {
    status: 'cancelled',
    periodEnd: Math.min(membership.periodEnd, work.now),
    prepaidPeriods: [],
    nextPlan: null,
    pause: null,
    cardChargeId: null,
    graceEndsAt: null,
  });
}

export function endMembershipWithNotice(
  work: UnitOfWork,
  membership: Membership,
  options?: EndOptions
): Promise<Membership> {
  notifyMember(work, membership, 'membership_ended');
  return endMembership(work, membership.id, options);
}
