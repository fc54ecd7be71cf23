import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import { isOutsideMembership } from '@/domain/memberships/endings';
import type { Membership } from '@/domain/memberships/schemas';
import { MEMBERSHIP_RELEASE, releaseBooking } from '@/functions/bookings/releaseBooking';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

export function listUpcomingBookings(work: UnitOfWork, membershipId: string): Promise<Booking[]> {
  return work.query(bookingCollection, (query) =>
    query
      .where('membershipId', '==', membershipId)
      .where('status', '==', 'confirmed')
      .where('startsAt', '>', work.now)
      .orderBy('startsAt')
  );
}

/** Cancels upcoming bookings of a membership, returns their credits and notifies the member. */
export async function releaseUpcomingBookings(
  work: UnitOfWork,
  membershipId: string,
  shouldRelease: (booking: Booking) => boolean = () => true
): Promise<void> {
  const bookings = await listUpcomingBookings(work, membershipId);
  for (const { id } of bookings.filter(shouldRelease)) {
    await releaseBooking(work, id, MEMBERSHIP_RELEASE);
  }
}

export function releaseUncoveredBookings(work: UnitOfWork, membership: Membership): Promise<void> {
  return releaseUpcomingBookings(work, membership.id, ({ startsAt }) =>
    isOutsideMembership(membership, startsAt)
  );
}
