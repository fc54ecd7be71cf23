import {
  bookingCollection,
  waitlistCollection,
  type Booking,
  type WaitlistEntry,
} from '@/domain/bookings/schemas';
import type { Client } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { PurchaseResult } from './billing';
import type { QuerySpec } from './core/query';
import { getServices } from './core/services';

/** Members query by user and staff by client, as the security rules require. */
type BookingHolder = { userId: string } | { client: Pick<Client, 'id' | 'businessId'> };

/** Matches the bookings that end on one side of `timestamp`, nearest first. */
export function buildBookingsQuery(
  holder: BookingHolder,
  side: 'before' | 'after',
  timestamp: number,
  limit: number
): QuerySpec<Booking> {
  const holderFilters: QuerySpec<Booking>['where'] =
    'userId' in holder
      ? [['userId', '==', holder.userId]]
      : [
          ['businessId', '==', holder.client.businessId],
          ['clientId', '==', holder.client.id],
        ];
  return {
    collection: bookingCollection,
    where: [...holderFilters, ['endsAt', side === 'after' ? '>' : '<=', timestamp]],
    orderBy: [['endsAt', side === 'after' ? 'asc' : 'desc']],
    limit,
  };
}

/** The server limits the number of waitlists that one user is on. */
export function buildMyWaitlistQuery(userId: string): QuerySpec<WaitlistEntry> {
  return { collection: waitlistCollection, where: [['userId', '==', userId]] };
}

export function hasCardPayments(): boolean {
  return getServices().cardPayments !== null;
}

export async function chargeCard({ id, priceCents }: Booking): Promise<PurchaseResult> {
  const { cardPayments } = getServices();
  if (!cardPayments) throw new Refusal('payments_unavailable');
  return cardPayments.payForBooking(id, priceCents);
}
