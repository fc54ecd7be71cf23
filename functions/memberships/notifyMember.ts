import type { TextParams } from '@/domain/core/fields';
import type { membershipsCodes } from '@/domain/memberships/codes';
import type { Membership } from '@/domain/memberships/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';

type MembershipNoticeType = (typeof membershipsCodes.noticeTypes)[number];

const URGENT_TYPES: MembershipNoticeType[] = ['renewal_failed', 'renewal_unpaid'];

export function notifyMember(
  work: UnitOfWork,
  { id, userId, businessName, terms }: Membership,
  type: MembershipNoticeType,
  params: TextParams = {}
): void {
  sendNotice(work, {
    userId,
    type,
    params: { businessName, planName: terms.name, ...params },
    target: { kind: 'membership', id },
    isUrgent: URGENT_TYPES.includes(type),
  });
}
