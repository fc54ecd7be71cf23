import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import { isRental } from '@/domain/catalogue/sessions';
import type { RefusalCode } from '@/domain/core/codes';
import type { Booking, WaitlistEntry } from './schemas';
import { countAvailableSeats, findBookingRestriction, isUpcoming } from './seats';

/** Where a member stands with one session. */
export type SeatState =
  | { kind: 'available' | 'full' }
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
  const booking = bookings.find((item) => item.sessionId === session.id && isUpcoming(item, now));
  if (booking && booking.status !== 'pending_payment') return { kind: 'booked', booking };

  const reason = findBookingRestriction(session, business, now);
  if (reason) return { kind: 'closed', reason };
  if (booking) return { kind: 'held', booking };

  const entry = entries.find((item) => item.sessionId === session.id && item.expiresAt > now);
  if (entry) return { kind: entry.status, entry };
  if (countAvailableSeats(session) > 0) return { kind: 'available' };
  return isRental(session) ? { kind: 'closed', reason: 'slot_taken' } : { kind: 'full' };
}

export function isBookable({ kind }: SeatState): boolean {
  return kind === 'available' || kind === 'held' || kind === 'offered';
}
