import { auditCollection, type AuditEntry } from '@/domain/audit/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { createId } from '@/functions/core/documents';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

type AuditedChange = Pick<
  AuditEntry,
  'category' | 'action' | 'subjectId' | 'subjectName' | 'params'
>;

/** Records who made a change, in the same transaction as the change. */
export function recordAudit(work: UnitOfWork, actor: StaffMember, change: AuditedChange): void {
  work.save(auditCollection, {
    ...change,
    id: createId(),
    businessId: actor.businessId,
    actorId: actor.userId,
    actorName: actor.displayName,
    createdAt: work.now,
  });
}
