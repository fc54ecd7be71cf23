import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, nameSchema, priceCentsSchema, timestampSchema } from '@/domain/core/fields';

export const coverageSchema = z.object({
  /** Null covers every class. */
  activityIds: z.array(idSchema).max(100).nullable(),
  facilityIds: z.array(idSchema).max(100),
});

export const planSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: nameSchema,
  priceCents: priceCentsSchema,
  /** Null for a class pack, which expires after `validityDays` instead of renewing. */
  interval: z.enum(['month', 'year']).nullable(),
  validityDays: z.int().min(1).max(730).nullable(),
  /** Null means unlimited. */
  creditsPerPeriod: z.int().min(1).max(1000).nullable(),
  coverage: coverageSchema,
  archived: z.boolean(),
});
export type MembershipPlan = z.infer<typeof planSchema>;
export const planCollection = defineCollection('plans', planSchema);

export const membershipSchema = z.object({
  id: idSchema,
  /** Null for a client who has no account. */
  userId: idSchema.nullable(),
  clientId: idSchema,
  businessId: idSchema,
  planId: idSchema,
  /** The plan as it was sold, so that a later change leaves this member alone. */
  terms: planSchema.omit({ id: true, businessId: true, archived: true }),
  status: z.enum(['active', 'past_due', 'cancelled']),
  /** Null means unlimited. */
  creditsLeft: z.int().min(0).nullable(),
  periodEnd: timestampSchema,
  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;
export const membershipCollection = defineCollection('memberships', membershipSchema);
