import { getPseudoRandom } from '@/dev/fixtures/pseudoRandom';
import { bookingCollection } from '@/domain/bookings/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { updateVisitStatistics } from '@/functions/clients/visitStatistics';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

const NO_SHOW_PROBABILITY = 0.07;
const MAX_EARLY_ARRIVAL_MINUTES = 20;

/** Checks in most bookings of the sessions that have started, and marks the rest once they end. */
export async function seedAttendance(work: UnitOfWork): Promise<void> {
  const bookings = await work.query(bookingCollection, (query) =>
    query.where('startsAt', '<=', work.now)
  );

  for (const booking of bookings) {
    const { id, clientId, startsAt, endsAt } = booking;
    const fraction = getPseudoRandom('attendance', clientId, startsAt);
    const isAbsent = fraction < NO_SHOW_PROBABILITY;
    if (isAbsent && endsAt > work.now) continue;

    const checkedInAt = startsAt - Math.round(fraction * MAX_EARLY_ARRIVAL_MINUTES) * MINUTE_MS;
    const updatedBooking = work.update(
      bookingCollection,
      id,
      isAbsent ? { status: 'no_show' } : { status: 'checked_in', checkedInAt }
    );
    await updateVisitStatistics(work, booking, updatedBooking);
  }
}
