import type { StaffMember } from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { businessCollection } from '@/domain/business/schemas';
import { leaveBusinessContract, removeStaffContract } from '@/domain/staff/contracts';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import { runUnitOfWork } from '@/functions/core/transaction';
import { sendNotice } from '@/functions/notices/sendNotice';
import { getOwnedBusiness, getStaffMember } from './queries';
import { recordRoleChange } from './recordRoleChange';
import { removeStaffMember } from './removeStaffMember';

export const removeStaff = defineCallable(removeStaffContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const { businessId, userId, substituteId } = input;
    const business = await getOwnedBusiness(work, context.staff);
    const member = await getStaffMember(work, businessId, userId);
    const substitute = substituteId ? await getStaffMember(work, businessId, substituteId) : null;

    const unassignedCount = await removeStaffMember(work, member, substitute);
    recordRoleChange(work, context.staff, 'staff_removed', member);
    sendNotice(work, {
      userId,
      type: 'staff_removed',
      params: { businessName: business.name },
      target: null,
    });
    return { unassignedCount };
  })
);

/** Removes `member` at their own request, and tells the owner. */
export async function leaveStaff(work: UnitOfWork, member: StaffMember): Promise<void> {
  const business = await work.get(businessCollection, member.businessId);
  const unassignedCount = await removeStaffMember(work, member, null);
  recordRoleChange(work, member, 'staff_left', member);
  sendNotice(work, {
    userId: business.ownerId,
    type: 'staff_left',
    params: { businessName: business.name, unassignedCount },
    target: null,
    isUrgent: unassignedCount > 0,
  });
}

export const leaveBusiness = defineCallable(leaveBusinessContract, ({ businessId }, context) =>
  runUnitOfWork(context, async (work) => {
    await leaveStaff(work, await getStaffMember(work, businessId, context.caller.userId));
    return null;
  })
);
