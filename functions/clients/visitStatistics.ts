import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import { buildLastVisitFields } from '@/domain/clients/buildClient';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

async function getLastVisitAt(
  work: UnitOfWork,
  client: Client,
  before: Booking,
  after: Booking
): Promise<number | null> {
  if (after.status === 'checked_in') return Math.max(client.lastVisitAt ?? 0, after.startsAt);
  if (before.status !== 'checked_in') return client.lastVisitAt;

  // The query matches committed data, so one of the two results may be the reverted visit.
  const latestVisits = await work.query(bookingCollection, (query) =>
    query
      .where('clientId', '==', client.id)
      .where('status', '==', 'checked_in')
      .orderBy('startsAt', 'desc')
      .limit(2)
  );
  return latestVisits.find(({ status }) => status === 'checked_in')?.startsAt ?? null;
}

/** Updates a client's visits, no-shows and last visit after a booking has changed its status. */
export async function updateVisitStatistics(
  work: UnitOfWork,
  before: Booking,
  after: Booking
): Promise<void> {
  function getDelta(status: Booking['status']): number {
    return Number(after.status === status) - Number(before.status === status);
  }
  if (getDelta('checked_in') === 0 && getDelta('no_show') === 0) return;

  const client = await work.find(clientCollection, after.clientId);
  if (!client) return;
  work.update(clientCollection, client.id, {
    visitCount: Math.max(0, client.visitCount + getDelta('checked_in')),
    noShowCount: Math.max(0, client.noShowCount + getDelta('no_show')),
    ...buildLastVisitFields(client, await getLastVisitAt(work, client, before, after)),
  });
}
