import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import type { Collection } from '@/domain/core/collection';
import type { QuerySpec } from './core/query';

const RECENT_CHECK_IN_COUNT = 5;

export interface BusinessDocument {
  id: string;
  businessId: string;
}

export function buildRecentCheckInsQuery(businessId: string): QuerySpec<Booking> {
  return {
    collection: bookingCollection,
    where: [
      ['businessId', '==', businessId],
      ['status', '==', 'checked_in'],
    ],
    orderBy: [['checkedInAt', 'desc']],
    limit: RECENT_CHECK_IN_COUNT,
  };
}

/** Matches one document of the business, if it has any. */
export function buildAnyDocumentQuery(
  collection: Collection<BusinessDocument>,
  businessId: string
): QuerySpec<BusinessDocument> {
  return { collection, where: [['businessId', '==', businessId]], limit: 1 };
}
