import { Refusal } from '@/domain/core/refusal';
import { changeStaffRoleContract } from '@/domain/staff/contracts';
import { staffCollection } from '@/domain/staff/schemas';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import { getStaffMember } from './queries';
import { recordRoleChange } from './recordRoleChange';

export const changeStaffRole = defineCallable(changeStaffRoleContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const member = await getStaffMember(work, input.businessId, input.userId);
    if (member.role === 'owner') throw new Refusal('owner_required');
    if (member.role === input.role) return null;

    const updatedMember = work.update(staffCollection, member.id, { role: input.role });
    recordRoleChange(work, context.staff, 'staff_role_changed', updatedMember);
    return null;
  })
);
