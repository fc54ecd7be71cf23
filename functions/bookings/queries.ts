import { sortBy } from 'es-toolkit/array';
import {
  bookingCollection,
  LIVE_BOOKING_STATUSES,
  waitlistCollection,
  type Booking,
  type WaitlistEntry,
} from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import { deriveId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** The ID is derived, so that a QR token belongs to one booking and a scan needs no query. */
export function getBookingId(qrToken: string): string {
  return deriveId('booking', qrToken.toLowerCase());
}

/** Refuses another user's booking with `not_found`, which does not reveal that it exists. */
export async function getOwnBooking(
  work: UnitOfWork,
  bookingId: string,
  userId: string
): Promise<Booking> {
  const booking = await work.find(bookingCollection, bookingId);
  if (booking?.userId !== userId) throw new Refusal('not_found');
  return booking;
}

export function listLiveBookings(work: UnitOfWork, sessionId: string): Promise<Booking[]> {
  return work.findWhere(bookingCollection, { sessionId, status: LIVE_BOOKING_STATUSES });
}

/** After a link or a merge, a client's bookings receive the user ID only after the commit. */
export async function requireClientUnbooked(
  work: UnitOfWork,
  sessionId: string,
  clientId: string
): Promise<void> {
  const bookings = await listLiveBookings(work, sessionId);
  if (bookings.some((booking) => booking.clientId === clientId)) {
    throw new Refusal('already_booked');
  }
}

export async function listWaitlist(work: UnitOfWork, sessionId: string): Promise<WaitlistEntry[]> {
  const { waitlistCount } = await work.get(sessionCollection, sessionId);
  if (waitlistCount === 0) return [];
  return sortBy(await work.findWhere(waitlistCollection, { sessionId }), ['position']);
}

export async function findWaitlistEntry(
  work: UnitOfWork,
  sessionId: string,
  userId: string
): Promise<WaitlistEntry | null> {
  const entries = await listWaitlist(work, sessionId);
  return entries.find((entry) => entry.userId === userId) ?? null;
}
