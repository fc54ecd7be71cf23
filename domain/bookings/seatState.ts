import { maxBy } from 'es-toolkit/array';
import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import type { RefusalCode } from '@/domain/core/codes';
import type { Booking, WaitlistEntry } from './schemas';
import {
  countAvailableSeats,
  findBookingRestriction,
  getBookingDisplayStatus,
  isHoldExpired,
  isUpcoming,
} from './seats';

/** Where a member stands with one session. */
export type SeatState =
  | { kind: 'available'; seatCount: number; hasExpiredHold: boolean }
  | { kind: 'full' }
  | { kind: 'closed'; reason: RefusalCode }
  | { kind: 'booked' | 'held'; booking: Booking }
  | { kind: 'waiting' | 'offered'; entry: WaitlistEntry };

interface MemberRecords {
  bookings: Booking[];
  entries: WaitlistEntry[];
}

export function getSeatState(
  session: Session,
  business: Business,
  { bookings, entries }: MemberRecords,
  now: number
): SeatState {
  const sessionBookings = bookings.filter(({ sessionId }) => sessionId === session.id);
  const booking = sessionBookings.find((item) => isUpcoming(item, now));
  if (booking && booking.status !== 'pending_payment') return { kind: 'booked', booking };

  const reason = findBookingRestriction(session, business, now);
  if (reason) return { kind: 'closed', reason };
  if (booking) return { kind: 'held', booking };

  const entry = entries.find((item) => item.sessionId === session.id && item.expiresAt > now);
  if (entry) return { kind: entry.status, entry };

  // The member's expired hold stays in `bookedCount` until the server reclaims it.
  const expiredHoldCount = sessionBookings.filter((item) => isHoldExpired(item, now)).length;
  const bookedCount = session.bookedCount - expiredHoldCount;
  const seatCount = countAvailableSeats({ ...session, bookedCount });
  if (seatCount > 0) {
    const lastBooking = maxBy(sessionBookings, ({ createdAt }) => createdAt);
    const lastStatus = lastBooking && getBookingDisplayStatus(lastBooking, now);
    return { kind: 'available', seatCount, hasExpiredHold: lastStatus === 'expired' };
  }
  return isRental(session) ? { kind: 'closed', reason: 'slot_taken' } : { kind: 'full' };
}

export function isBookable({ kind }: SeatState): boolean {
  return kind === 'available' || kind === 'held' || kind === 'offered';
}
