import { sessionCollection, type Session } from '@/domain/catalogue/schemas';
import {
  invitationCollection,
  MAX_CLUB_COUNT,
  MAX_STAFF_COUNT,
  ownershipOfferCollection,
  staffCollection,
  type Invitation,
  type OwnershipOffer,
  type StaffMember,
} from '@/domain/staff/schemas';
import type { QuerySpec } from './core/query';

export function buildStaffQuery(businessId: string): QuerySpec<StaffMember> {
  return {
    collection: staffCollection,
    where: [
      ['businessId', '==', businessId],
      ['status', '==', 'active'],
    ],
    limit: MAX_STAFF_COUNT,
  };
}

export function buildInvitationsQuery(
  field: 'businessId' | 'email',
  value: string
): QuerySpec<Invitation> {
  return {
    collection: invitationCollection,
    where: [
      [field, '==', value],
      ['status', '==', 'invited'],
    ],
    limit: MAX_STAFF_COUNT,
  };
}

export function buildOwnershipOffersQuery(userId: string): QuerySpec<OwnershipOffer> {
  return {
    collection: ownershipOfferCollection,
    where: [['userId', '==', userId]],
    limit: MAX_CLUB_COUNT,
  };
}

export function buildUpcomingSessionsQuery(member: StaffMember, from: number): QuerySpec<Session> {
  return {
    collection: sessionCollection,
    where: [
      ['businessId', '==', member.businessId],
      ['instructorId', '==', member.userId],
      ['status', '==', 'scheduled'],
      ['startsAt', '>=', from],
    ],
    orderBy: [['startsAt', 'asc']],
  };
}
