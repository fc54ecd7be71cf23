import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { emailSchema, idSchema, timestampSchema } from '@/domain/core/fields';
import { MAX_DISJUNCTION_COUNT } from '@/domain/core/queryLimits';
import { STAFF_ROLES } from '@/domain/core/roles';
import { DAY_MS } from '@/domain/core/time';

/** Counts open invitations too. */
export const MAX_STAFF_COUNT = 100;

/** The businesses of one account, which are read with a single `in` filter. */
export const MAX_CLUB_COUNT = MAX_DISJUNCTION_COUNT;

/** Applies to invitations and to ownership offers. */
export const INVITATION_VALIDITY_MS = 7 * DAY_MS;

/** The owner's role changes only through a transfer. */
export const assignableRoleSchema = z.enum(['instructor', 'manager']);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

const staffMemberSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  email: z.string().nullable(),
  role: z.enum(STAFF_ROLES),
  status: z.literal('active'),
  createdAt: timestampSchema,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** A staff record that is addressed to an email, which may have no account yet. */
const invitationSchema = staffMemberSchema.omit({ displayName: true }).extend({
  userId: z.null(),
  email: z.string(),
  role: assignableRoleSchema,
  status: z.literal('invited'),
  businessName: z.string(),
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

// Two typed views of one collection. A query that could match both must filter on `status`.
export const staffCollection = defineCollection('staff', staffMemberSchema);
export const invitationCollection = defineCollection('staff', invitationSchema);

export const invitationDetailsSchema = z.object({ email: emailSchema, role: assignableRoleSchema });

/** The document ID is the business's, so that a business has at most one offer. */
const ownershipOfferSchema = z.object({
  id: idSchema,
  businessName: z.string(),
  userId: idSchema,
  expiresAt: timestampSchema,
});
export type OwnershipOffer = z.infer<typeof ownershipOfferSchema>;
export const ownershipOfferCollection = defineCollection('ownershipOffers', ownershipOfferSchema);

/** The ID is derived, so that the security rules can look up a role without a query. */
export function getStaffId(businessId: string, userId: string): string {
  return `${businessId}_${userId}`;
}
