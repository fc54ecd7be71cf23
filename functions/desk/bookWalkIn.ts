import { findAttendanceRestriction } from '@/domain/desk/attendance';
import { bookWalkInContract } from '@/domain/desk/contracts';
import { takeSeat } from '@/functions/bookings/takeSeat';
import { getClient } from '@/functions/clients/queries';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { recordAttendance } from './recordAttendance';

export const bookWalkIn = defineCallable(bookWalkInContract, ({ clientId, ...request }, context) =>
  runUnitOfWork(context, async (work) => {
    const client = await getClient(work, request.businessId, clientId);
    const booking = await takeSeat(work, { ...request, client, staff: context.staff });
    if (findAttendanceRestriction(booking, 'checked_in', work.now)) return booking;
    return recordAttendance(work, context.staff, booking, 'checked_in');
  })
);
