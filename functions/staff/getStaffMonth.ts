import { chunk } from 'es-toolkit/array';
import { round, sumBy } from 'es-toolkit/math';
import type { Firestore } from 'firebase-admin/firestore';
import { bookingCollection } from '@/domain/bookings/schemas';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { isActiveSession } from '@/domain/catalogue/sessions';
import { MAX_DISJUNCTION_COUNT } from '@/domain/core/queryLimits';
import { getCalendarRange, toTimeSpan, HOUR_MS } from '@/domain/core/time';
import { getStaffMonthContract } from '@/domain/staff/contracts';
import { getStaffId, staffCollection } from '@/domain/staff/schemas';
import { defineCallable } from '@/functions/core/callable';
import { getCollection, getDocument, listDocuments } from '@/functions/core/documents';

async function countCheckIns(db: Firestore, sessions: Session[]): Promise<number> {
  const checkIns = getCollection(db, bookingCollection).where('status', '==', 'checked_in');
  const sessionIds = sessions.map((session) => session.id);
  const snapshots = await Promise.all(
    chunk(sessionIds, MAX_DISJUNCTION_COUNT).map((ids) =>
      checkIns.where('sessionId', 'in', ids).count().get()
    )
  );
  return sumBy(snapshots, (snapshot) => snapshot.data().count);
}

/** Counts the sessions of a month in club time that have started and were not cancelled. */
export const getStaffMonth = defineCallable(getStaffMonthContract, async (input, { db, clock }) => {
  const [{ timeZone }, member] = await Promise.all([
    getDocument(db, businessCollection, input.businessId),
    getDocument(db, staffCollection, getStaffId(input.businessId, input.userId)),
  ]);
  const month = toTimeSpan(getCalendarRange(input.date, 'month'), timeZone);
  const startedSessions = await listDocuments(
    getCollection(db, sessionCollection)
      .where('businessId', '==', member.businessId)
      .where('instructorId', '==', member.userId)
      .where('startsAt', '>=', month.startsAt)
      .where('startsAt', '<', Math.min(month.endsAt, clock.now()))
  );
  const sessions = startedSessions.filter(isActiveSession);

  return {
    sessionCount: sessions.length,
    hours: round(sumBy(sessions, ({ startsAt, endsAt }) => endsAt - startsAt) / HOUR_MS, 2),
    capacity: sumBy(sessions, (session) => session.capacity),
    bookedCount: sumBy(sessions, (session) => session.bookedCount),
    attendedCount: await countCheckIns(db, sessions),
  };
});
