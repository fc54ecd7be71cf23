import { businessCollection } from '@/domain/business/schemas';
import type { Client } from '@/domain/clients/schemas';
import { getDayOfMonth, toLocalDate } from '@/domain/core/time';
import { buildMembership } from '@/domain/memberships/buildMembership';
import {
  membershipCollection,
  type Membership,
  type MembershipPlan,
} from '@/domain/memberships/schemas';
import type { Payment } from '@/domain/payments/schemas';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { setBalance } from './credits';
import { restoreClient, updateMembership } from './updateMembership';

interface MembershipRequest {
  client: Pick<Client, 'id' | 'userId' | 'name'>;
  plan: MembershipPlan;
}

interface ImportRequest extends MembershipRequest {
  /** Null grants the plan's full credits. It is ignored for an unlimited plan. */
  creditsLeft: number | null;
  /** Midnight in club time after the last valid day. Null starts a full period today. */
  periodEnd: number | null;
}

async function insertMembership(
  work: UnitOfWork,
  { client, plan }: MembershipRequest
): Promise<Membership> {
  const business = await work.get(businessCollection, plan.businessId);
  await restoreClient(work, client.id);
  const membership = buildMembership({ id: createId(), business, client, plan, now: work.now });
  return work.save(membershipCollection, membership);
}

/** Starts a membership whose first period `payment` has paid for. */
export async function startMembership(
  work: UnitOfWork,
  request: MembershipRequest,
  payment: Payment
): Promise<Membership> {
  const { id, terms } = await insertMembership(work, request);
  await setBalance(work, id, { kind: 'purchase', balance: terms.creditsPerPeriod });
  return updateMembership(work, id, {
    paymentId: payment.id,
    paidCents: payment.amountCents,
    cardChargeId: payment.chargeId,
  });
}

/** Carries over a membership from another system, without a payment. It renews at the desk. */
export async function importMembership(
  work: UnitOfWork,
  { creditsLeft, periodEnd, ...request }: ImportRequest
): Promise<Membership> {
  const { id, terms, timeZone } = await insertMembership(work, request);
  const balance = terms.creditsPerPeriod === null ? null : (creditsLeft ?? terms.creditsPerPeriod);
  await setBalance(work, id, { kind: 'import', balance });

  const period =
    periodEnd === null
      ? {}
      : { periodEnd, anchorDay: getDayOfMonth(toLocalDate(periodEnd, timeZone)) };
  return updateMembership(work, id, period);
}
