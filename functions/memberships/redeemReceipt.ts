import { businessCollection, type Business } from '@/domain/business/schemas';
import type { Client } from '@/domain/clients/schemas';
import { redeemReceiptContract, type Redemption } from '@/domain/memberships/contracts';
import { findHeldMembership, isRestoredByPurchase } from '@/domain/memberships/renewals';
import { planCollection, type Membership, type MembershipPlan } from '@/domain/memberships/schemas';
import type { Payment } from '@/domain/payments/schemas';
import { resolveMemberClient } from '@/functions/clients/resolveMemberClient';
import { defineCallable } from '@/functions/core/callable';
import type { Caller } from '@/functions/core/context';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { applyReceipt } from '@/functions/payments/applyReceipt';
import type { VerifiedCharge } from '@/functions/payments/gateway';
import { findChargePayment, recordPayment } from '@/functions/payments/recordPayment';
import { refundPayment } from '@/functions/payments/refundPayment';
import { applyRenewalPayment } from './applyRenewalPayment';
import { listLiveMemberships } from './credits';
import { startMembership } from './startMembership';
import { updateMembership } from './updateMembership';

interface Purchase {
  business: Business;
  client: Client;
  plan: MembershipPlan;
  payment: Payment;
}

/** Returns null when the purchase cannot be granted. */
async function grantPurchase(work: UnitOfWork, purchase: Purchase): Promise<Membership | null> {
  const { business, client, plan, payment } = purchase;
  const isOnSale = business.status === 'open' && business.payoutsEnabled && !plan.archived;
  if (!isOnSale || payment.amountCents !== plan.priceCents) return null;

  const heldMembership = findHeldMembership(await listLiveMemberships(work, client.id), plan);
  if (!heldMembership) return startMembership(work, { client, plan }, payment);
  if (!isRestoredByPurchase(heldMembership, plan)) return null;

  await applyRenewalPayment(work, heldMembership, payment);
  return updateMembership(work, heldMembership.id, { cardChargeId: payment.chargeId });
}

async function refundPurchase(
  work: UnitOfWork,
  { business, plan, payment }: Purchase
): Promise<void> {
  await refundPayment(work, payment.id);
  sendNotice(work, {
    userId: payment.userId,
    type: 'purchase_refunded',
    params: { businessName: business.name, planName: plan.name, amountCents: payment.amountCents },
    target: { kind: 'business', id: business.id },
  });
}

async function redeemCharge(
  work: UnitOfWork,
  caller: Caller,
  { chargeId, item, amountCents }: VerifiedCharge
): Promise<Redemption> {
  if (await findChargePayment(work, chargeId)) return { status: 'already_redeemed' };

  const plan = await work.get(planCollection, item.id);
  const business = await work.get(businessCollection, plan.businessId);
  const client = await resolveMemberClient(work, business.id, caller);
  const payment = await recordPayment(work, {
    client,
    type: 'subscription',
    amountCents,
    description: plan.name,
    source: { method: 'card', chargeId },
  });

  const purchase = { business, client, plan, payment };
  const membership = await grantPurchase(work, purchase);
  if (membership) return { status: 'granted', membershipId: membership.id };
  await refundPurchase(work, purchase);
  return { status: 'refunded' };
}

export const redeemReceipt = defineCallable(redeemReceiptContract, async ({ receipt }, context) => {
  const redemption = await applyReceipt(context, receipt, 'plan', (work, charge) =>
    redeemCharge(work, context.caller, charge)
  );
  return redemption ?? { status: 'refunded' as const };
});
