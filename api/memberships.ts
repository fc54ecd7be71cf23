import { bookingCollection, type Booking } from '@/domain/bookings/schemas';
import {
  ledgerCollection,
  LIVE_MEMBERSHIP_STATUSES,
  membershipCollection,
  planCollection,
  type LedgerEntry,
  type Membership,
  type MembershipPlan,
} from '@/domain/memberships/schemas';
import type { RenewalGroup } from '@/domain/memberships/status';
import type { QuerySpec } from './core/query';

const MAX_LISTED_COUNT = 200;

type MembershipQuery = QuerySpec<Membership>;

/** The security rules require members to filter by `userId`, and staff by `businessId`. */
function buildReaderFilter(
  membership: Membership,
  readerId: string
): ['userId' | 'businessId', '==', string] {
  return membership.userId === readerId
    ? ['userId', '==', readerId]
    : ['businessId', '==', membership.businessId];
}

export function buildLiveMembershipsQuery(
  businessId: string,
  holderField: 'userId' | 'clientId',
  holderId: string
): MembershipQuery {
  return {
    collection: membershipCollection,
    where: [
      ['businessId', '==', businessId],
      [holderField, '==', holderId],
      ['status', 'in', LIVE_MEMBERSHIP_STATUSES],
    ],
    limit: MAX_LISTED_COUNT,
  };
}

export function buildClientMembershipsQuery(businessId: string, clientId: string): MembershipQuery {
  return {
    collection: membershipCollection,
    where: [
      ['businessId', '==', businessId],
      ['clientId', '==', clientId],
    ],
    orderBy: [['periodEnd', 'desc']],
    limit: MAX_LISTED_COUNT,
  };
}

/** An ended membership has a `periodEnd` in the past, so live ones come first. */
export function buildUserMembershipsQuery(userId: string): MembershipQuery {
  return {
    collection: membershipCollection,
    where: [['userId', '==', userId]],
    orderBy: [['periodEnd', 'desc']],
  };
}

export function buildRenewalsQuery(
  businessId: string,
  group: RenewalGroup,
  horizon: number
): MembershipQuery {
  const dateField = group === 'expiring' ? 'endsAt' : 'dueAt';
  return {
    collection: membershipCollection,
    where: [
      ['businessId', '==', businessId],
      ['status', '==', group === 'overdue' ? 'past_due' : 'active'],
      [dateField, '<', horizon],
    ],
    orderBy: [[dateField, 'asc']],
  };
}

export function buildLedgerQuery(membership: Membership, readerId: string): QuerySpec<LedgerEntry> {
  return {
    collection: ledgerCollection,
    where: [buildReaderFilter(membership, readerId), ['membershipId', '==', membership.id]],
    orderBy: [['sequenceNumber', 'desc']],
  };
}

export function buildUpcomingBookingsQuery(
  membership: Membership,
  readerId: string,
  now: number
): QuerySpec<Booking> {
  return {
    collection: bookingCollection,
    where: [
      buildReaderFilter(membership, readerId),
      ['membershipId', '==', membership.id],
      ['status', '==', 'confirmed'],
      ['startsAt', '>', now],
    ],
    orderBy: [['startsAt', 'asc']],
    limit: MAX_LISTED_COUNT,
  };
}

export function buildPlansQuery(businessId: string, archived: boolean): QuerySpec<MembershipPlan> {
  return {
    collection: planCollection,
    where: [
      ['businessId', '==', businessId],
      ['archived', '==', archived],
    ],
    limit: MAX_LISTED_COUNT,
  };
}
