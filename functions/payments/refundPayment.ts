import { paymentCollection, type Payment } from '@/domain/payments/schemas';
import { processPartitions } from '@/functions/core/batches';
import { deriveId, getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { appendPayment } from './appendPayment';
import { callGateway } from './callGateway';

async function sendCardRefund(ports: Ports, { id, chargeId, amountCents }: Payment): Promise<void> {
  if (chargeId === null) throw new Error(`Card refund ${id} has no chargeId`);
  await callGateway(ports, (gateway) =>
    gateway.refundCharge({ idempotencyKey: id, chargeId, amountCents })
  );
  await getCollection(ports.db, paymentCollection).doc(id).update({ settlement: 'settled' });
}

/**
 * Refunds a payment in full, or up to `maxAmountCents`. Returns the new refund row, or null when
 * the payment is already refunded or there is nothing to refund.
 */
export async function refundPayment(
  work: UnitOfWork,
  paymentId: string,
  maxAmountCents = Infinity
): Promise<Payment | null> {
  const refundId = deriveId('refund', paymentId);
  await work.prefetch([
    [paymentCollection, paymentId],
    [paymentCollection, refundId],
  ]);
  const payment = await work.get(paymentCollection, paymentId);
  const amountCents = Math.min(payment.amountCents, maxAmountCents);
  if (payment.status !== 'succeeded' || amountCents <= 0) return null;
  if (await work.find(paymentCollection, refundId)) return null;

  const isCardPayment = payment.method === 'card';
  const refund = await appendPayment(work, {
    ...payment,
    id: refundId,
    type: 'refund',
    status: 'refunded',
    amountCents,
    originalPaymentId: paymentId,
    settlement: isCardPayment ? 'pending' : 'owed',
  });
  if (isCardPayment) work.runAfterCommit((ports) => sendCardRefund(ports, refund));
  return refund;
}

export const retryCardRefunds: Job = {
  name: 'retryCardRefunds',
  intervalMinutes: 15,
  run(ports) {
    const payments = getCollection(ports.db, paymentCollection);
    const pendingRefunds = payments.where('settlement', '==', 'pending');
    return processPartitions(ports, pendingRefunds, 'id', (refund) =>
      sendCardRefund(ports, refund)
    );
  },
};
