import {
  LIVE_STATUSES,
  membershipCollection,
  planCollection,
  type Membership,
  type MembershipPlan,
} from '@/domain/memberships/schemas';
import type { QuerySpec } from './core/query';

const MAX_LISTED_COUNT = 100;

/** Members query by `userId` and staff by `clientId`, as the security rules require. */
export function buildLiveMembershipsQuery(
  businessId: string,
  holderField: 'userId' | 'clientId',
  holderId: string
): QuerySpec<Membership> {
  return {
    collection: membershipCollection,
    where: [
      ['businessId', '==', businessId],
      [holderField, '==', holderId],
      ['status', 'in', LIVE_STATUSES],
    ],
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
