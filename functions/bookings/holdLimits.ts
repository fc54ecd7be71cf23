import { bookingCollection } from '@/domain/bookings/schemas';
import { HOLD_DURATION_MS, isHoldExpired } from '@/domain/bookings/seats';
import { Refusal } from '@/domain/core/refusal';
import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

const MAX_OPEN_HOLD_COUNT = 2;
const MAX_UNPAID_HOLD_COUNT = 5;
const UNPAID_HOLD_WINDOW_MS = 2 * HOUR_MS;

/**
 * Refuses another hold to an account that has too many open or recently abandoned ones. A released
 * hold counts like an expired one, since releasing and holding again would block a seat as well.
 */
export async function requireHoldAllowed(work: UnitOfWork, userId: string): Promise<void> {
  const unpaidHolds = await work.query(bookingCollection, (query) =>
    query
      .where('userId', '==', userId)
      .where('holdExpiresAt', '>', work.now - UNPAID_HOLD_WINDOW_MS)
      .orderBy('holdExpiresAt')
  );

  const openHolds = unpaidHolds.filter(
    (hold) => hold.status === 'pending_payment' && !isHoldExpired(hold, work.now)
  );
  if (openHolds.length >= MAX_OPEN_HOLD_COUNT) {
    throw new Refusal('too_many_holds', { limit: MAX_OPEN_HOLD_COUNT });
  }

  const limitingHold = unpaidHolds.at(-MAX_UNPAID_HOLD_COUNT);
  if (limitingHold) {
    const allowedAt = limitingHold.createdAt + HOLD_DURATION_MS + UNPAID_HOLD_WINDOW_MS;
    throw new Refusal('rate_limited', { minutes: Math.ceil((allowedAt - work.now) / MINUTE_MS) });
  }
}
