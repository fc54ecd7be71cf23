import {
  bookingCollection,
  waitlistCollection,
  type Booking,
  type WaitlistEntry,
} from '@/domain/bookings/schemas';
import type { TimeSpan } from '@/domain/core/timeSpan';
import type { QuerySpec } from './core/query';

// The rules admit an instructor only to queries that name both the business and the sessions.

export function buildSessionBookingsQuery(
  businessId: string,
  sessionIds: string[]
): QuerySpec<Booking> {
  return {
    collection: bookingCollection,
    where: [
      ['businessId', '==', businessId],
      ['sessionId', 'in', sessionIds],
    ],
  };
}

export function buildSessionWaitlistQuery(
  businessId: string,
  sessionId: string
): QuerySpec<WaitlistEntry> {
  return {
    collection: waitlistCollection,
    where: [
      ['businessId', '==', businessId],
      ['sessionId', '==', sessionId],
    ],
  };
}

export function buildBookingsInRangeQuery(
  businessId: string,
  { startsAt, endsAt }: TimeSpan
): QuerySpec<Booking> {
  return {
    collection: bookingCollection,
    where: [
      ['businessId', '==', businessId],
      ['startsAt', '>=', startsAt],
      ['startsAt', '<', endsAt],
    ],
    orderBy: [
      ['startsAt', 'asc'],
      ['sessionId', 'asc'],
    ],
  };
}
