import { bookingCollection } from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { clientCollection } from '@/domain/clients/schemas';
import { getScanVerdict } from '@/domain/desk/attendance';
import { checkInContract, type ScanResult } from '@/domain/desk/contracts';
import { getBookingId } from '@/functions/bookings/queries';
import { defineTransactionalCallable } from '@/functions/core/callable';
import { recordAttendance } from './recordAttendance';

export const checkIn = defineTransactionalCallable(
  checkInContract,
  ({ qrToken }) => [[bookingCollection, getBookingId(qrToken)]],
  async (work, { businessId, qrToken }, context): Promise<ScanResult> => {
    const booking = await work.find(bookingCollection, getBookingId(qrToken));
    // Another club's code is indistinguishable from one that does not exist.
    if (booking?.businessId !== businessId) return { verdict: 'unknown', booking: null };

    await work.prefetch([
      [sessionCollection, booking.sessionId],
      [clientCollection, booking.clientId],
    ]);
    const session = await work.get(sessionCollection, booking.sessionId);
    const verdict = getScanVerdict(booking, session, context.staff, work.now);
    if (verdict === 'not_your_session') return { verdict, booking: null };
    if (verdict !== 'checked_in') return { verdict, booking };
    return { verdict, booking: await recordAttendance(work, context.staff, booking, 'checked_in') };
  }
);
