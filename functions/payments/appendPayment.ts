import { businessCollection } from '@/domain/business/schemas';
import { getCalendarRange, toLocalDate } from '@/domain/core/time';
import { revenueTotalCollection, TOTAL_UNITS } from '@/domain/finances/schemas';
import { paymentCollection, type Payment } from '@/domain/payments/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

function addToTotals(work: UnitOfWork, payment: Payment): void {
  const { businessId, method, amountCents } = payment;
  if (payment.status === 'failed' || method === 'complimentary') return;

  const counterName = payment.type === 'refund' ? `${method}RefundCents` : `${method}GrossCents`;
  for (const unit of TOTAL_UNITS) {
    const startDate = getCalendarRange(payment.date, unit).from;
    const identity = { id: `${businessId}_${unit}_${startDate}`, businessId, unit, startDate };
    work.increment(revenueTotalCollection, identity, { [counterName]: amountCents });
  }
}

/** The only way to create a payment row, so that the running totals always equal the rows. */
export async function appendPayment(
  work: UnitOfWork,
  fields: Omit<Payment, 'date' | 'createdAt'>
): Promise<Payment> {
  const { timeZone } = await work.get(businessCollection, fields.businessId);
  const payment = work.save(paymentCollection, {
    ...fields,
    date: toLocalDate(work.now, timeZone),
    createdAt: work.now,
  });
  addToTotals(work, payment);
  return payment;
}
