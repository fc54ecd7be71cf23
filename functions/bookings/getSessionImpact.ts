import { chunk, sortBy, uniq } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import { getSessionImpactContract, type AffectedBooking } from '@/domain/bookings/contracts';
import { getRefundKind } from '@/domain/bookings/refunds';
import {
  bookingCollection,
  LIVE_BOOKING_STATUSES,
  waitlistCollection,
} from '@/domain/bookings/schemas';
import { defineCallable } from '@/functions/core/callable';
import type { StaffContext } from '@/functions/core/context';
import { getCollection, listDocuments } from '@/functions/core/documents';

/** A Firestore query has at most 30 disjunctions, and each status multiplies them. */
const SESSIONS_PER_QUERY = Math.floor(30 / LIVE_BOOKING_STATUSES.length);

async function listAffectedBookings(
  { db, staff }: StaffContext,
  sessionIds: string[]
): Promise<AffectedBooking[]> {
  const bookings = await listDocuments(
    getCollection(db, bookingCollection)
      .where('businessId', '==', staff.businessId)
      .where('sessionId', 'in', sessionIds)
      .where('status', 'in', LIVE_BOOKING_STATUSES)
  );
  return bookings.map((booking) => ({
    id: booking.id,
    clientName: booking.clientName,
    startsAt: booking.startsAt,
    priceCents: booking.priceCents,
    refundKind: getRefundKind(booking),
    hasAccount: booking.userId !== null,
  }));
}

async function countWaitlistEntries(
  { db, staff }: StaffContext,
  sessionIds: string[]
): Promise<number> {
  const snapshot = await getCollection(db, waitlistCollection)
    .where('businessId', '==', staff.businessId)
    .where('sessionId', 'in', sessionIds)
    .count()
    .get();
  return snapshot.data().count;
}

export const getSessionImpact = defineCallable(getSessionImpactContract, async (input, context) => {
  const idGroups = chunk(uniq(input.sessionIds), SESSIONS_PER_QUERY);
  const [bookingGroups, waitlistCounts] = await Promise.all([
    Promise.all(idGroups.map((ids) => listAffectedBookings(context, ids))),
    Promise.all(idGroups.map((ids) => countWaitlistEntries(context, ids))),
  ]);
  return {
    bookings: sortBy(bookingGroups.flat(), ['startsAt', 'clientName']),
    waitlistCount: sum(waitlistCounts),
  };
});
