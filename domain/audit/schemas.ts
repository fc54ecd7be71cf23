import { z } from 'zod';
import { AUDIT_ACTIONS } from '@/domain/core/codes';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, textParamsSchema, timestampSchema } from '@/domain/core/fields';

export const AUDIT_CATEGORIES = ['money', 'credits', 'roles', 'attendance'] as const;

/** People are named only in the actor and subject fields, which account deletion anonymizes. */
const auditEntrySchema = z.object({
  id: idSchema,
  businessId: idSchema,
  category: z.enum(AUDIT_CATEGORIES),
  action: z.enum(AUDIT_ACTIONS),
  actorId: idSchema.nullable(),
  actorName: z.string(),
  /** The affected client's ID, or the affected staff member's user ID. */
  subjectId: idSchema.nullable(),
  subjectName: z.string(),
  params: textParamsSchema,
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export const auditCollection = defineCollection('auditEntries', auditEntrySchema);
