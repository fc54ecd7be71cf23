import { isEqual } from 'es-toolkit/predicate';
import {
  bookingCollection,
  waitlistCollection,
  type SessionSummary,
} from '@/domain/bookings/schemas';
import { summarizeSession } from '@/domain/bookings/seats';
import { businessCollection } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { getSessionParams } from './noticeParams';
import { listLiveBookings, listWaitlist } from './queries';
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
  await promoteWaitlist(work, after.id);
}
