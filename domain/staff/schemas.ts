import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { STAFF_ROLES } from '@/domain/core/roles';

export const staffMemberSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  role: z.enum(STAFF_ROLES),
  status: z.enum(['invited', 'active']),
  createdAt: timestampSchema,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;
export const staffCollection = defineCollection('staff', staffMemberSchema);

/** The ID is derived, so that the security rules can look up a role without a query. */
export function getStaffId(businessId: string, userId: string): string {
  return `${businessId}_${userId}`;
}
