import { bookingCollection } from '@/domain/bookings/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { coversSession } from '@/domain/memberships/chooseMembership';
import { membershipCollection } from '@/domain/memberships/schemas';
import { MEMBERSHIP_RELEASE, releaseBooking } from '@/functions/bookings/releaseBooking';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { spendCredit } from './credits';
import { listUpcomingBookings } from './releaseBookings';

/**
 * Call it when a new plan has replaced an unlimited one. Each upcoming booking that cost no credit
 * now costs one, earliest first, and is released if the new plan cannot pay for it.
 */
export async function chargeUnlimitedBookings(
  work: UnitOfWork,
  membershipId: string
): Promise<void> {
  const bookings = await listUpcomingBookings(work, membershipId);
  for (const booking of bookings.filter(({ hasUnlimitedCredits }) => hasUnlimitedCredits)) {
    const { terms, creditsLeft } = await work.get(membershipCollection, membershipId);
    const session = await work.get(sessionCollection, booking.sessionId);
    if (creditsLeft === 0 || !coversSession(terms.coverage, session)) {
      await releaseBooking(work, booking.id, MEMBERSHIP_RELEASE);
    } else if (creditsLeft !== null) {
      await spendCredit(work, membershipId, booking);
      work.update(bookingCollection, booking.id, { hasUnlimitedCredits: false });
    }
  }
}
