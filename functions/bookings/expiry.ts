import type { Query } from 'firebase-admin/firestore';
import {
  bookingCollection,
  waitlistCollection,
  type SessionSummary,
} from '@/domain/bookings/schemas';
import { isHoldExpired } from '@/domain/bookings/seats';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { processPartitions } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { getSessionParams } from './noticeParams';
import { listLiveBookings, listWaitlist } from './queries';
import { releaseBooking } from './releaseBooking';
import { deleteWaitlistEntry, promoteWaitlist } from './waitlist';

async function deleteExpiredEntries(work: UnitOfWork, sessionId: string): Promise<void> {
  const entries = await listWaitlist(work, sessionId);
  for (const entry of entries.filter(({ expiresAt }) => expiresAt <= work.now)) {
    await deleteWaitlistEntry(work, entry);
    if (entry.status === 'offered') {
      sendNotice(work, {
        userId: entry.userId,
        type: 'waitlist_offer_expired',
        params: getSessionParams(entry),
        target: { kind: 'session', id: sessionId },
      });
    }
  }
}

/** Ends a session's expired holds and offers, passes their seats on, and returns the session. */
export async function reclaimExpiredSeats(work: UnitOfWork, sessionId: string): Promise<Session> {
  await deleteExpiredEntries(work, sessionId);
  const bookings = await listLiveBookings(work, sessionId);
  for (const hold of bookings.filter((booking) => isHoldExpired(booking, work.now))) {
    await releaseBooking(work, hold.id, { reason: 'hold_expired', isRefunded: false });
  }
  await promoteWaitlist(work, sessionId);
  return work.get(sessionCollection, sessionId);
}

function processExpiredRecords<T extends SessionSummary>(
  ports: Ports,
  expiredRecords: Query<T>
): Promise<void> {
  // Promotions in different sessions of a business may spend credits of one membership.
  return processPartitions(ports, expiredRecords, 'businessId', ({ sessionId }) =>
    runUnitOfWork(ports, (work) => reclaimExpiredSeats(work, sessionId))
  );
}

export const releaseExpiredHolds: Job = {
  name: 'releaseExpiredHolds',
  intervalMinutes: 1,
  run(ports) {
    const expiredHolds = getCollection(ports.db, bookingCollection)
      .where('status', '==', 'pending_payment')
      .where('holdExpiresAt', '<=', ports.clock.now());
    return processExpiredRecords(ports, expiredHolds);
  },
};

export const expireWaitlistEntries: Job = {
  name: 'expireWaitlistEntries',
  intervalMinutes: 1,
  run(ports) {
    const entries = getCollection(ports.db, waitlistCollection);
    return processExpiredRecords(ports, entries.where('expiresAt', '<=', ports.clock.now()));
  },
};
