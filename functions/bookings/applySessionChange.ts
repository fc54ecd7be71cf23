import { isEqual } from 'es-toolkit/predicate';
import {
  bookingCollection,
  waitlistCollection,
  type Booking,
  type SessionSummary,
} from '@/domain/bookings/schemas';
import { summarizeSession } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { getCheckInWindow } from '@/domain/desk/attendance';
import { isOutsideMembership } from '@/domain/memberships/endings';
import { membershipCollection } from '@/domain/memberships/schemas';
import { updateVisitStatistics } from '@/functions/clients/visitStatistics';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { getSessionParams } from './noticeParams';
import { listLiveBookings, listWaitlist } from './queries';
import { MEMBERSHIP_RELEASE, releaseBooking } from './releaseBooking';
import { promoteWaitlist } from './waitlist';

async function updateSummaries(work: UnitOfWork, summary: SessionSummary): Promise<void> {
  for (const { id } of await listLiveBookings(work, summary.sessionId)) {
    work.update(bookingCollection, id, summary);
  }
  for (const entry of await listWaitlist(work, summary.sessionId)) {
    const expiresAt =
      entry.status === 'offered' ? Math.min(entry.expiresAt, summary.startsAt) : summary.startsAt;
    work.update(waitlistCollection, entry.id, { ...summary, expiresAt });
  }
}

/** Such a check-in would stop the member from cancelling, and from checking in at the new time. */
async function undoPrematureCheckIn(work: UnitOfWork, booking: Booking): Promise<void> {
  const { opensAt } = getCheckInWindow(booking.startsAt);
  if (booking.status !== 'checked_in' || work.now >= opensAt) return;
  const reverted = work.update(bookingCollection, booking.id, {
    status: 'confirmed',
    checkedInAt: null,
  });
  await updateVisitStatistics(work, booking, reverted);
}

async function releaseIfOutsideMembership(work: UnitOfWork, booking: Booking): Promise<void> {
  if (booking.membershipId === null) return;
  const membership = await work.get(membershipCollection, booking.membershipId);
  if (isOutsideMembership(membership, booking.startsAt)) {
    await releaseBooking(work, booking.id, MEMBERSHIP_RELEASE);
  }
}

async function applyMove(work: UnitOfWork, summary: SessionSummary): Promise<void> {
  const minutes = Math.round((summary.endsAt - summary.startsAt) / MINUTE_MS);
  const params = { ...getSessionParams(summary), minutes };

  for (const { id, userId } of await listLiveBookings(work, summary.sessionId)) {
    work.update(bookingCollection, id, { wasMoved: true });
    sendNotice(work, {
      userId,
      type: 'session_moved',
      params,
      target: { kind: 'booking', id },
      isUrgent: true,
    });
  }
  for (const { userId } of await listWaitlist(work, summary.sessionId)) {
    sendNotice(work, {
      userId,
      type: 'session_moved',
      params: { ...params, context: 'waitlist' },
      target: { kind: 'session', id: summary.sessionId },
      isUrgent: true,
    });
  }
}

/** Brings a session's bookings and waitlist up to date. Call it once `after` is saved in `work`. */
export async function applySessionChange(
  work: UnitOfWork,
  before: Session,
  after: Session
): Promise<void> {
  if (after.bookedCount + after.waitlistCount === 0 || after.status === 'cancelled') return;

  const business = await work.get(businessCollection, after.businessId);
  const summary = summarizeSession(after, business);
  if (!isEqual(summary, summarizeSession(before, business))) await updateSummaries(work, summary);
  if (before.startsAt !== after.startsAt || before.endsAt !== after.endsAt) {
    await applyMove(work, summary);
  }
  if (before.startsAt !== after.startsAt) {
    for (const booking of await listLiveBookings(work, after.id)) {
      await undoPrematureCheckIn(work, booking);
      await releaseIfOutsideMembership(work, booking);
    }
  }
  await promoteWaitlist(work, after.id);
}
