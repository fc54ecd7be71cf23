import { cancelBookingContract } from '@/domain/bookings/contracts';
import { canMemberCancel, forfeitsPayment, isRefundable } from '@/domain/bookings/refunds';
import { Refusal } from '@/domain/core/refusal';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { getOwnBooking } from './queries';
import { releaseBooking } from './releaseBooking';

export const cancelBooking = defineCallable(cancelBookingContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const booking = await getOwnBooking(work, input.bookingId, context.caller.userId);
    if (booking.status === 'cancelled') return booking;
    if (!canMemberCancel(booking, work.now)) throw new Refusal('cancellation_closed');

    if (forfeitsPayment(booking, work.now) && !input.acceptsNoRefund) {
      throw new Refusal('refund_deadline_passed');
    }
    const isRefunded = isRefundable(booking, work.now);
    return releaseBooking(work, booking.id, { reason: 'member', isRefunded });
  })
);
