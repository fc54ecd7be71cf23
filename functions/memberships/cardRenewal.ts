import { businessCollection } from '@/domain/business/schemas';
import { isAnonymized } from '@/domain/clients/buildClient';
import { clientCollection } from '@/domain/clients/schemas';
import { getRenewalPlan, GRACE_PERIOD_MS } from '@/domain/memberships/renewals';
import { membershipCollection, type Membership } from '@/domain/memberships/schemas';
import { createId } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { callGateway } from '@/functions/payments/callGateway';
import type { RenewalResult } from '@/functions/payments/gateway';
import { recordDeclinedCharge, recordPayment } from '@/functions/payments/recordPayment';
import { refundPayment } from '@/functions/payments/refundPayment';
import { applyRenewalPayment, buildRenewalSale } from './applyRenewalPayment';
import { notifyMember } from './notifyMember';
import { updateMembership } from './updateMembership';

// A card renewal has three steps: store an idempotency key, send the charge, record its result.
// A run that stops between them is repeated with the stored key, so the card is charged once.

export async function canChargeCard(
  ports: Ports,
  work: UnitOfWork,
  { businessId, clientId, cardChargeId }: Membership
): Promise<boolean> {
  if (!ports.gateway || cardChargeId === null) return false;
  const [business, client] = await Promise.all([
    work.get(businessCollection, businessId),
    work.get(clientCollection, clientId),
  ]);
  // An interrupted account deletion has anonymized the client, but not yet ended its memberships.
  return business.payoutsEnabled && !isAnonymized(client);
}

export function prepareCharge(work: UnitOfWork, membership: Membership): Promise<Membership> {
  const { id, cardChargeId: chargeId } = membership;
  if (chargeId === null) throw new Error(`Membership ${id} has no cardChargeId`);
  const pendingCharge = { ...getRenewalPlan(membership), chargeId, idempotencyKey: createId() };
  return updateMembership(work, id, { pendingCharge });
}

/** The grace period starts with the notice, so that a late job does not shorten it. */
export function markPastDue(
  work: UnitOfWork,
  membership: Membership,
  noticeType: 'renewal_failed' | 'renewal_unpaid'
): Promise<Membership> {
  const amountCents = getRenewalPlan(membership).terms.priceCents;
  notifyMember(work, membership, noticeType, { amountCents });
  return updateMembership(work, membership.id, {
    status: 'past_due',
    graceEndsAt: work.now + GRACE_PERIOD_MS,
  });
}

async function recordChargeResult(
  work: UnitOfWork,
  membership: Membership,
  result: RenewalResult
): Promise<void> {
  const sale = buildRenewalSale(membership);
  const wasCancelledMeanwhile = membership.dueAt === null;
  await updateMembership(work, membership.id, { pendingCharge: null });

  if (result.status === 'declined') {
    await recordDeclinedCharge(work, sale);
    if (membership.status === 'active' && !wasCancelledMeanwhile) {
      await markPastDue(work, membership, 'renewal_failed');
    }
    return;
  }

  const source = { method: 'card', chargeId: result.chargeId } as const;
  const payment = await recordPayment(work, { ...sale, source });
  if (wasCancelledMeanwhile) {
    await refundPayment(work, payment.id);
    return;
  }
  const renewedMembership = await applyRenewalPayment(work, membership, payment);
  notifyMember(work, renewedMembership, 'membership_renewed', { amountCents: sale.amountCents });
}

/** Sends the pending charge and records its result. Returns null when there is none. */
export async function sendPendingCharge(
  ports: Ports,
  { id, pendingCharge }: Membership
): Promise<RenewalResult | null> {
  if (!pendingCharge) return null;
  const { idempotencyKey, chargeId, terms } = pendingCharge;
  const result = await callGateway(ports, (gateway) =>
    gateway.chargeRenewal({ idempotencyKey, chargeId, amountCents: terms.priceCents })
  );

  await runUnitOfWork(ports, async (work) => {
    const membership = await work.get(membershipCollection, id);
    const isUnrecorded = membership.pendingCharge?.idempotencyKey === idempotencyKey;
    if (isUnrecorded) await recordChargeResult(work, membership, result);
  });
  return result;
}
