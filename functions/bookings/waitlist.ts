import { getRefundDeadline, isBeforeRefundDeadline } from '@/domain/bookings/refunds';
import { waitlistCollection, type Booking, type WaitlistEntry } from '@/domain/bookings/schemas';
import { findBookingRestriction, getOfferExpiry } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { findPayingMembership } from '@/functions/memberships/credits';
import { sendNotice } from '@/functions/notices/sendNotice';
import { confirmHold, confirmHoldWithCredit, createHold } from './holds';
import { getSessionParams } from './noticeParams';
import { listWaitlist } from './queries';

/** Deletes `entry` and renumbers those behind it, without promoting anyone. */
export async function deleteWaitlistEntry(work: UnitOfWork, entry: WaitlistEntry): Promise<void> {
  const entries = await listWaitlist(work, entry.sessionId);
  const remainingEntries = entries.filter(({ id }) => id !== entry.id);
  work.delete(waitlistCollection, entry.id);
  work.update(sessionCollection, entry.sessionId, { waitlistCount: remainingEntries.length });
  remainingEntries.forEach(({ id, position }, index) => {
    if (position !== index + 1) work.update(waitlistCollection, id, { position: index + 1 });
  });
}

/** Books without asking only when the member needs no card and can still cancel at no cost. */
async function bookAutomatically(
  work: UnitOfWork,
  session: Session,
  entry: WaitlistEntry
): Promise<Booking | null> {
  if (!isBeforeRefundDeadline(session.startsAt, work.now)) return null;
  if (session.priceCents === 0) {
    const hold = await createHold(work, session.id, entry, createId());
    return confirmHold(work, hold, { paidWith: 'free' });
  }

  const { membership } = await findPayingMembership(work, entry.clientId, session);
  if (!membership) return null;
  const hold = await createHold(work, session.id, entry, createId());
  return confirmHoldWithCredit(work, hold, membership);
}

function offerSeat(work: UnitOfWork, entry: WaitlistEntry): void {
  const expiresAt = getOfferExpiry(entry.startsAt, work.now);
  work.update(waitlistCollection, entry.id, { status: 'offered', expiresAt });
  sendNotice(work, {
    userId: entry.userId,
    type: 'waitlist_offered',
    params: { ...getSessionParams(entry), expiresAt },
    target: { kind: 'session', id: entry.sessionId },
    isUrgent: true,
  });
}

async function promoteEntry(
  work: UnitOfWork,
  session: Session,
  entry: WaitlistEntry
): Promise<void> {
  const booking = await bookAutomatically(work, session, entry);
  if (!booking) return offerSeat(work, entry);

  await deleteWaitlistEntry(work, entry);
  sendNotice(work, {
    userId: entry.userId,
    type: 'waitlist_booked',
    params: {
      ...getSessionParams(booking),
      context: booking.paidWith,
      refundDeadline: getRefundDeadline(booking.startsAt),
    },
    target: { kind: 'booking', id: booking.id },
    isUrgent: true,
  });
}

/** Gives each empty seat to the first in line, and withdraws offers of seats that were removed. */
export async function promoteWaitlist(work: UnitOfWork, sessionId: string): Promise<void> {
  const session = await work.get(sessionCollection, sessionId);
  if (session.waitlistCount === 0) return;
  const business = await work.get(businessCollection, session.businessId);
  if (findBookingRestriction(session, business, work.now)) return;

  const emptySeatCount = session.capacity - session.bookedCount;
  for (const entry of await listWaitlist(work, sessionId)) {
    const hasSeat = entry.position <= emptySeatCount;
    if (hasSeat && entry.status === 'waiting') await promoteEntry(work, session, entry);
    if (!hasSeat && entry.status === 'offered') {
      work.update(waitlistCollection, entry.id, { status: 'waiting', expiresAt: session.startsAt });
    }
  }
}

/** Deletes `entry`, and passes a seat that it was offered to the next in line. */
export async function removeFromWaitlist(work: UnitOfWork, entry: WaitlistEntry): Promise<void> {
  await deleteWaitlistEntry(work, entry);
  await promoteWaitlist(work, entry.sessionId);
}
