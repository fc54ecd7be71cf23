import { chunk, sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { getSessionImpactContract, type AffectedBooking } from '@/domain/bookings/contracts';
import { getRefundKind } from '@/domain/bookings/refunds';
import { bookingCollection, LIVE_BOOKING_STATUSES } from '@/domain/bookings/schemas';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { MAX_DISJUNCTION_COUNT } from '@/domain/core/queryLimits';
import { defineCallable } from '@/functions/core/callable';
import type { StaffContext } from '@/functions/core/context';
import { getCollection, listDocuments, requireInBusiness } from '@/functions/core/documents';

/** Each status multiplies the disjunctions of the query. */
const SESSIONS_PER_QUERY = Math.floor(MAX_DISJUNCTION_COUNT / LIVE_BOOKING_STATUSES.length);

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

async function getSessionsInBusiness(
  { db, staff }: StaffContext,
  sessionIds: string[]
): Promise<Session[]> {
  if (sessionIds.length === 0) return [];
  const sessions = db.collection(sessionCollection.name);
  const snapshots = await db.getAll(...sessionIds.map((id) => sessions.doc(id)));
  return snapshots.map((snapshot) => {
    const session = snapshot.exists ? sessionCollection.schema.parse(snapshot.data()) : null;
    return requireInBusiness(session, staff.businessId);
  });
}

export const getSessionImpact = defineCallable(getSessionImpactContract, async (input, context) => {
  const sessions = await getSessionsInBusiness(context, uniq(input.sessionIds));
  const bookedSessionIds = sessions
    .filter(({ bookedCount }) => bookedCount > 0)
    .map(({ id }) => id);
  const bookingGroups = await Promise.all(
    chunk(bookedSessionIds, SESSIONS_PER_QUERY).map((ids) => listAffectedBookings(context, ids))
  );
  return {
    bookings: sortBy(bookingGroups.flat(), ['startsAt', 'clientName']),
    waitlistCount: sumBy(sessions, (session) => session.waitlistCount),
  };
});
