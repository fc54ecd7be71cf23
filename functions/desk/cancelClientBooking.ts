import { isRefundable } from '@/domain/bookings/refunds';
import { bookingCollection } from '@/domain/bookings/schemas';
import { Refusal } from '@/domain/core/refusal';
import { hasRole } from '@/domain/core/roles';
import { cancelClientBookingContract } from '@/domain/desk/contracts';
import { releaseBooking } from '@/functions/bookings/releaseBooking';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { getManagedSession } from './getManagedSession';

export const cancelClientBooking = defineCallable(
  cancelClientBookingContract,
  ({ businessId, bookingId, waivesLateLoss }, context) => {
    const { staff } = context;
    if (waivesLateLoss && !hasRole(staff.role, 'manager')) throw new Refusal('forbidden');

    return runUnitOfWork(context, async (work) => {
      const booking = await work.getInBusiness(bookingCollection, bookingId, businessId);
      await getManagedSession(work, staff, booking.sessionId);
      const isRefunded = waivesLateLoss || isRefundable(booking, work.now);
      return releaseBooking(work, bookingId, { reason: 'staff', isRefunded, actor: staff });
    });
  }
);
