import { Refusal } from '@/domain/core/refusal';
import { sellPlanContract } from '@/domain/memberships/contracts';
import { findHeldMembership } from '@/domain/memberships/renewals';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { getClient } from '@/functions/clients/queries';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import { recordPayment } from '@/functions/payments/recordPayment';
import { listLiveMemberships } from './credits';
import { getPlanOnSale } from './plans';
import { startMembership } from './startMembership';

export const sellPlan = defineCallable(
  sellPlanContract,
  ({ businessId, requestId, clientId, planId, method }, context) =>
    runOnce(context, requestId, async (work) => {
      await getOpenBusiness(work, businessId);
      const client = await getClient(work, businessId, clientId);
      const plan = await getPlanOnSale(work, planId, businessId);
      if (findHeldMembership(await listLiveMemberships(work, clientId), plan)) {
        throw new Refusal('plan_already_held');
      }

      const payment = await recordPayment(work, {
        client,
        type: 'subscription',
        amountCents: plan.priceCents,
        description: plan.name,
        source: { method, staff: context.staff },
      });
      const membership = await startMembership(work, { client, plan }, payment);
      return { membershipId: membership.id };
    })
);
