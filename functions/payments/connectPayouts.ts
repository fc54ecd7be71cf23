import { businessCollection } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { connectPayoutsContract } from '@/domain/payments/contracts';
import { recordAudit } from '@/functions/audit/recordAudit';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { callGateway } from './callGateway';

export const connectPayouts = defineCallable(
  connectPayoutsContract,
  async ({ businessId }, context) => {
    const ownerId = context.caller.userId;
    const { payoutsEnabled } = await callGateway(context, (gateway) =>
      gateway.connectPayouts({ businessId, ownerId })
    );
    if (!payoutsEnabled) throw new Refusal('payouts_not_approved');

    return runUnitOfWork(context, async (work) => {
      // The business may have been closed or transferred during the gateway request.
      const business = await getOpenBusiness(work, businessId);
      if (business.ownerId !== ownerId) throw new Refusal('forbidden');
      if (business.payoutsEnabled) return null;

      work.update(businessCollection, businessId, { payoutsEnabled });
      recordAudit(work, context.staff, {
        category: 'money',
        action: 'payouts_connected',
        subjectId: null,
        subjectName: business.name,
        params: {},
      });
      return null;
    });
  }
);
