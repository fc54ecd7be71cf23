import type { Business } from '@/domain/business/schemas';
import type { Session } from '@/domain/catalogue/schemas';
import type { RefusalCode } from '@/domain/core/codes';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import { isBeforeRefundDeadline } from './refunds';
import type { Booking, SessionSummary } from './schemas';

export const HOLD_DURATION_MS = 10 * MINUTE_MS;
const OFFER_DURATION_MS = 2 * HOUR_MS;
const LATE_OFFER_DURATION_MS = 30 * MINUTE_MS;

/** Counts the seats that anyone may book. An empty seat belongs to the waitlist first. */
export function countAvailableSeats(
  session: Pick<Session, 'capacity' | 'bookedCount' | 'waitlistCount'>
): number {
  return Math.max(0, session.capacity - session.bookedCount - session.waitlistCount);
}

/** Returns why `session` takes no bookings, or null. Staff may book until it ends. */
export function findBookingRestriction(
  session: Session,
  business: Business,
  now: number,
  isStaff = false
): RefusalCode | null {
  if (business.status === 'closed') return 'business_closed';
  if (session.status !== 'scheduled') return 'session_not_scheduled';
  const closesAt = isStaff ? session.endsAt : session.startsAt;
  return now >= closesAt ? 'booking_closed' : null;
}

export function isHoldExpired({ status, holdExpiresAt }: Booking, now: number): boolean {
  return status === 'pending_payment' && holdExpiresAt !== null && holdExpiresAt <= now;
}

export type BookingDisplayStatus = Booking['status'] | 'expired';

/** Distinguishes an expired hold, whether or not the server has released it yet. */
export function getBookingDisplayStatus(booking: Booking, now: number): BookingDisplayStatus {
  const hasExpired = booking.cancelReason === 'hold_expired' || isHoldExpired(booking, now);
  return hasExpired ? 'expired' : booking.status;
}

export function isUpcoming(booking: Booking, now: number): boolean {
  return booking.status !== 'cancelled' && booking.endsAt > now && !isHoldExpired(booking, now);
}

/** Offers are shorter close to the start, so that the seat can still reach the next in line. */
export function getOfferExpiry(startsAt: number, now: number): number {
  const durationMs = isBeforeRefundDeadline(startsAt, now)
    ? OFFER_DURATION_MS
    : LATE_OFFER_DURATION_MS;
  return Math.min(now + durationMs, startsAt);
}

export function summarizeSession(session: Session, business: Business): SessionSummary {
  return {
    businessId: business.id,
    sessionId: session.id,
    businessName: business.name,
    sessionName: session.name,
    sport: session.sport,
    startsAt: session.startsAt,
    endsAt: session.endsAt,
    timeZone: business.timeZone,
  };
}
