import { Refusal } from '@/domain/core/refusal';
import { settleDeskRefundContract } from '@/domain/payments/contracts';
import { paymentCollection } from '@/domain/payments/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';

export const settleDeskRefund = defineCallable(
  settleDeskRefundContract,
  ({ businessId, refundId }, context) =>
    runUnitOfWork(context, async (work) => {
      const refund = await work.getInBusiness(paymentCollection, refundId, businessId);
      if (refund.type !== 'refund' || refund.method === 'card') throw new Refusal('not_found');
      if (refund.settlement === 'settled') return null;

      work.update(paymentCollection, refundId, { settlement: 'settled' });
      recordAudit(work, context.staff, {
        category: 'money',
        action: 'desk_refund_settled',
        subjectId: refund.clientId,
        subjectName: refund.clientName,
        params: { amountCents: refund.amountCents },
      });
      return null;
    })
);
