import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import {
  idSchema,
  localDateSchema,
  nameSchema,
  priceCentsSchema,
  timestampSchema,
} from '@/domain/core/fields';

export const MAX_CREDITS = 1000;

const coverageSchema = z.object({
  /** Null covers every class. */
  activityIds: z.array(idSchema).max(100).nullable(),
  facilityIds: z.array(idSchema).max(100),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const planTermsSchema = z.object({
  name: nameSchema,
  priceCents: priceCentsSchema,
  /** Null for a class pack, which expires after `validityDays` instead of renewing. */
  interval: z.enum(['month', 'year']).nullable(),
  validityDays: z.int().min(1).max(730).nullable(),
  /** Null means unlimited. */
  creditsPerPeriod: z.int().min(1).max(MAX_CREDITS).nullable(),
  coverage: coverageSchema,
});
export type PlanTerms = z.infer<typeof planTermsSchema>;

const planSchema = planTermsSchema.extend({
  id: idSchema,
  businessId: idSchema,
  archived: z.boolean(),
});
export type MembershipPlan = z.infer<typeof planSchema>;
export const planCollection = defineCollection('plans', planSchema);

/** A plan as it was sold, so that a later change to the plan does not affect its members. */
const planSnapshotSchema = z.object({ planId: idSchema, terms: planTermsSchema });
export type PlanSnapshot = z.infer<typeof planSnapshotSchema>;

const anchorDaySchema = z.int().min(1).max(31);

/** The statuses of a membership that has not ended. */
export const LIVE_MEMBERSHIP_STATUSES = ['active', 'past_due'] as const;

export const membershipSchema = z.object({
  id: idSchema,
  /** Null for a client who has no account. */
  userId: idSchema.nullable(),
  clientId: idSchema,
  businessId: idSchema,
  ...planSnapshotSchema.shape,
  status: z.enum([...LIVE_MEMBERSHIP_STATUSES, 'cancelled']),
  /** Null means unlimited. */
  creditsLeft: z.int().min(0).nullable(),
  ledgerEntryCount: z.int().min(0),

  /** Exclusive: midnight in club time at the start of the renewal or expiry date. */
  periodEnd: timestampSchema,
  /** The length of the current period without its pauses. */
  periodDayCount: z.int().min(1),
  /** The day of the month on which periods end, in months that have it. */
  anchorDay: anchorDaySchema,
  /** The payment for the current period. Null for an imported one. */
  paymentId: idSchema.nullable(),
  paidCents: priceCentsSchema,
  /** Periods paid in advance at the desk, in order. */
  prepaidPeriods: z.array(
    planSnapshotSchema.extend({ paymentId: idSchema, paidCents: priceCentsSchema })
  ),
  /** The plan that applies from the first unpaid period. */
  nextPlan: planSnapshotSchema.nullable(),
  cancelAtPeriodEnd: z.boolean(),
  /** The latest pause. Both dates are inclusive. */
  pause: z
    .object({ from: localDateSchema, to: localDateSchema, previousAnchorDay: anchorDaySchema })
    .nullable(),
  /** The charge whose card pays for renewals. Null when the membership is renewed at the desk. */
  cardChargeId: z.string().nullable(),
  /** A renewal charge whose outcome is not recorded yet. */
  pendingCharge: planSnapshotSchema
    .extend({ idempotencyKey: z.string(), chargeId: z.string() })
    .nullable(),
  /** When the upcoming bookings of a `past_due` membership are released. Null once they are. */
  graceEndsAt: timestampSchema.nullable(),

  // Derived by `deriveSchedule`, and stored for queries.
  /** When the next payment is due. Null when the membership does not renew. */
  dueAt: timestampSchema.nullable(),
  /** When the membership ends or ended. Null while it renews. */
  endsAt: timestampSchema.nullable(),
  /** When the renewal job next has work to do on the membership. */
  nextCheckAt: timestampSchema.nullable(),

  // Denormalized, so that a list of memberships needs no further reads.
  clientName: z.string(),
  businessName: z.string(),
  timeZone: z.string(),

  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;
export const membershipCollection = defineCollection('memberships', membershipSchema);

/** One credit movement. A membership's balance is the sum of the `delta` of its entries. */
const ledgerEntrySchema = z.object({
  id: idSchema,
  membershipId: idSchema,
  businessId: idSchema,
  clientId: idSchema,
  userId: idSchema.nullable(),
  /** Orders the entries of a membership, starting at 1. */
  sequenceNumber: z.int().min(1),
  kind: z.enum(['purchase', 'import', 'renewal', 'booking', 'return', 'adjustment', 'expiry']),
  /** 0 on an unlimited plan. */
  delta: z.int(),
  /** The balance after this entry. Null means unlimited. */
  balance: z.int().min(0).nullable(),
  booking: z
    .object({ id: idSchema, sessionName: z.string(), startsAt: timestampSchema })
    .nullable(),
  /** Free text from staff on an adjustment. The member can read it. */
  reason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
export const ledgerCollection = defineCollection('creditLedger', ledgerEntrySchema);
