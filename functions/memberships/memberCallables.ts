import { Refusal } from '@/domain/core/refusal';
import { HOUR_MS } from '@/domain/core/time';
import { changeMyMembershipContract, retryRenewalContract } from '@/domain/memberships/contracts';
import { membershipCollection, type Membership } from '@/domain/memberships/schemas';
import { defineCallable } from '@/functions/core/callable';
import type { Caller } from '@/functions/core/context';
import { consumeRateLimit, type RateLimit } from '@/functions/core/rateLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { applyMemberChange } from './applyMemberChange';
import { canChargeCard, prepareCharge, sendPendingCharge } from './cardRenewal';

const CHANGE_LIMIT: RateLimit = { name: 'membershipChanges', maxCount: 20, windowMs: HOUR_MS };
const RETRY_LIMIT: RateLimit = { name: 'renewalRetries', maxCount: 5, windowMs: HOUR_MS };

async function getOwnMembership(
  work: UnitOfWork,
  membershipId: string,
  caller: Caller
): Promise<Membership> {
  const membership = await work.find(membershipCollection, membershipId);
  if (membership?.userId !== caller.userId) throw new Refusal('not_found');
  return membership;
}

export const changeMyMembership = defineCallable(
  changeMyMembershipContract,
  ({ membershipId, change }, context) =>
    runUnitOfWork(context, async (work) => {
      const membership = await getOwnMembership(work, membershipId, context.caller);
      await consumeRateLimit(work, CHANGE_LIMIT, membershipId);
      await applyMemberChange(work, membership, change);
      return null;
    })
);

export const retryRenewal = defineCallable(
  retryRenewalContract,
  async ({ membershipId }, context) => {
    const preparedMembership = await runUnitOfWork(context, async (work) => {
      const membership = await getOwnMembership(work, membershipId, context.caller);
      if (membership.status === 'cancelled') throw new Refusal('membership_has_ended');
      if (membership.status === 'active' || membership.pendingCharge) return membership;

      const isChargeable = await canChargeCard(context, work, membership);
      if (!isChargeable) throw new Refusal('renewal_at_desk_only');
      await consumeRateLimit(work, RETRY_LIMIT, membershipId);
      return prepareCharge(work, membership);
    });

    const result = await sendPendingCharge(context, preparedMembership);
    if (result?.status === 'declined') throw new Refusal('renewal_declined');
    return null;
  }
);
