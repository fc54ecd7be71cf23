import { userCollection } from '@/domain/auth/schemas';
import { Refusal } from '@/domain/core/refusal';
import {
  getStaffId,
  MAX_CLUB_COUNT,
  staffCollection,
  type StaffMember,
} from '@/domain/staff/schemas';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

type NewStaffMember = Pick<StaffMember, 'businessId' | 'userId' | 'email' | 'role'>;

/** Refuses a user who is already on this staff, or on the staff of too many businesses. */
export async function insertStaffMember(
  work: UnitOfWork,
  { businessId, userId, email, role }: NewStaffMember
): Promise<StaffMember> {
  const staffRecords = await work.findWhere(staffCollection, { userId });
  if (staffRecords.some((staff) => staff.businessId === businessId)) {
    throw new Refusal('already_staff');
  }
  requireBelowLimit(staffRecords.length, MAX_CLUB_COUNT);

  const { displayName } = await work.get(userCollection, userId);
  return work.save(staffCollection, {
    id: getStaffId(businessId, userId),
    businessId,
    userId,
    displayName,
    email,
    role,
    status: 'active',
    createdAt: work.now,
  });
}
