import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import { clientCollection } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { findAttendanceRestriction, type AttendanceStatus } from '@/domain/desk/attendance';
import { markRemainingNoShowsContract, setAttendanceContract } from '@/domain/desk/contracts';
import type { StaffMember } from '@/domain/staff/schemas';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { getManagedSession } from './getManagedSession';
import { recordAttendance } from './recordAttendance';

async function setAttendanceByHand(
  work: UnitOfWork,
  staff: StaffMember,
  booking: Booking,
  status: AttendanceStatus
): Promise<Booking> {
  const session = await getManagedSession(work, staff, booking.sessionId);
  if (session.status === 'cancelled') throw new Refusal('session_not_scheduled');
  const restriction = findAttendanceRestriction(booking, status, work.now);
  if (restriction) throw new Refusal(restriction);
  return recordAttendance(work, staff, booking, status);
}

export const setAttendance = defineCallable(setAttendanceContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const booking = await work.getInBusiness(bookingCollection, input.bookingId, input.businessId);
    return setAttendanceByHand(work, context.staff, booking, input.status);
  })
);

export const markRemainingNoShows = defineCallable(
  markRemainingNoShowsContract,
  ({ sessionId }, context) =>
    runUnitOfWork(context, async (work) => {
      await getManagedSession(work, context.staff, sessionId);
      const bookings = await work.findWhere(bookingCollection, { sessionId, status: 'confirmed' });
      await work.prefetch(bookings.map((booking) => [clientCollection, booking.clientId]));
      for (const booking of bookings) {
        await setAttendanceByHand(work, context.staff, booking, 'no_show');
      }
      return null;
    })
);
