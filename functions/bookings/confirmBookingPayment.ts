import { confirmBookingPaymentContract } from '@/domain/bookings/contracts';
import type { Booking } from '@/domain/bookings/schemas';
import { isHoldExpired } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import type { Payment } from '@/domain/payments/schemas';
import { defineCallable } from '@/functions/core/callable';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { applyReceipt } from '@/functions/payments/applyReceipt';
import type { VerifiedCharge } from '@/functions/payments/gateway';
import { findChargePayment } from '@/functions/payments/recordPayment';
import { refundPayment } from '@/functions/payments/refundPayment';
import { confirmHold, recordBookingPayment } from './holds';
import { getSessionParams } from './noticeParams';
import { getOwnBooking } from './queries';

async function isAwaitingPayment(work: UnitOfWork, booking: Booking): Promise<boolean> {
  if (booking.status !== 'pending_payment' || isHoldExpired(booking, work.now)) return false;
  const session = await work.get(sessionCollection, booking.sessionId);
  const business = await work.get(businessCollection, booking.businessId);
  return session.status === 'scheduled' && business.payoutsEnabled;
}

async function rejectPayment(work: UnitOfWork, booking: Booking, payment: Payment): Promise<void> {
  await refundPayment(work, payment.id);
  sendNotice(work, {
    userId: booking.userId,
    type: 'late_payment_refunded',
    params: { ...getSessionParams(booking), amountCents: payment.amountCents },
    target: { kind: 'booking', id: booking.id },
    isUrgent: true,
  });
}

/** Records `charge` once. It confirms the hold that awaits it, and is refunded otherwise. */
async function applyBookingCharge(
  work: UnitOfWork,
  { chargeId, userId, amountCents, item }: VerifiedCharge
): Promise<'confirmed' | 'refunded'> {
  const [booking, recordedPayment] = await Promise.all([
    getOwnBooking(work, item.id, userId),
    findChargePayment(work, chargeId),
  ]);
  if (recordedPayment) return booking.paymentId === recordedPayment.id ? 'confirmed' : 'refunded';

  const source = { method: 'card', chargeId } as const;
  const payment = await recordBookingPayment(work, booking, amountCents, source);
  if (amountCents === booking.priceCents && (await isAwaitingPayment(work, booking))) {
    confirmHold(work, booking, { paidWith: 'card', paymentId: payment.id });
    return 'confirmed';
  }
  await rejectPayment(work, booking, payment);
  return 'refunded';
}

export const confirmBookingPayment = defineCallable(
  confirmBookingPaymentContract,
  async ({ receipt }, context) => {
    const result = await applyReceipt(context, receipt, 'booking', applyBookingCharge);
    return { result: result ?? 'refunded' };
  }
);
