import type { staffCodes } from '@/domain/staff/codes';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Records in the audit log that `actor` applied `action` to `member`, with the member's role. */
export function recordRoleChange(
  work: UnitOfWork,
  actor: StaffMember,
  action: (typeof staffCodes.auditActions)[number],
  member: StaffMember
): void {
  recordAudit(work, actor, {
    category: 'roles',
    action,
    subjectId: member.userId,
    subjectName: member.displayName,
    params: { role: member.role },
  });
}
