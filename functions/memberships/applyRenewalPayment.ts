import { isEqual } from 'es-toolkit/predicate';
import { Refusal } from '@/domain/core/refusal';
import type { Period } from '@/domain/memberships/periods';
import { getRenewalPeriod, getRenewalPlan } from '@/domain/memberships/renewals';
import { membershipCollection, type Membership } from '@/domain/memberships/schemas';
import type { Payment } from '@/domain/payments/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import type { Sale } from '@/functions/payments/recordPayment';
import { chargeUnlimitedBookings } from './chargeUnlimitedBookings';
import { expireCredits, setBalance } from './credits';
import { updateMembership } from './updateMembership';

type PaidPeriod = Membership['prepaidPeriods'][number];

/** A pending charge may already have moved money, so its period and plan must not change. */
export function requireNoPendingCharge(membership: Membership): void {
  if (membership.pendingCharge) throw new Refusal('renewal_in_progress');
}

export function buildRenewalSale(membership: Membership): Sale {
  const { clientId, businessId, userId, clientName, pendingCharge } = membership;
  const { terms } = pendingCharge ?? getRenewalPlan(membership);
  return {
    client: { id: clientId, businessId, userId, name: clientName },
    type: 'subscription',
    amountCents: terms.priceCents,
    description: terms.name,
  };
}

/** Makes a paid period the current one, and resets the balance. */
export async function startPeriod(
  work: UnitOfWork,
  membershipId: string,
  paidPeriod: PaidPeriod,
  { periodEnd, periodDayCount, anchorDay }: Period
): Promise<Membership> {
  const previous = await work.get(membershipCollection, membershipId);
  await expireCredits(work, membershipId);
  const balance = paidPeriod.terms.creditsPerPeriod;
  await setBalance(work, membershipId, { kind: 'renewal', balance });
  await updateMembership(work, membershipId, {
    ...paidPeriod,
    periodEnd,
    periodDayCount,
    anchorDay,
    status: 'active',
    graceEndsAt: null,
  });

  const replacesUnlimitedPlan =
    previous.creditsLeft === null && !isEqual(previous.terms, paidPeriod.terms);
  if (replacesUnlimitedPlan) await chargeUnlimitedBookings(work, membershipId);
  return work.get(membershipCollection, membershipId);
}

/** Starts the period that `payment` buys, or queues it when the membership is not due yet. */
export async function applyRenewalPayment(
  work: UnitOfWork,
  membership: Membership,
  payment: Payment
): Promise<Membership> {
  const { id, periodEnd, prepaidPeriods } = membership;
  const paidPeriod = {
    ...getRenewalPlan(membership),
    paymentId: payment.id,
    paidCents: payment.amountCents,
  };
  await updateMembership(work, id, { nextPlan: null });

  const isDue = periodEnd <= work.now && prepaidPeriods.length === 0;
  return isDue
    ? startPeriod(work, id, paidPeriod, getRenewalPeriod(membership, work.now))
    : updateMembership(work, id, { prepaidPeriods: [...prepaidPeriods, paidPeriod] });
}
