import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema, localDateSchema, priceCentsSchema } from '@/domain/core/fields';
import { isValidRange } from '@/domain/core/time';
import { deskMethodSchema, receiptSchema } from '@/domain/payments/schemas';
import { MAX_CREDITS, planTermsSchema } from './schemas';

export const MAX_PLAN_COUNT = 50;
const MAX_PAUSE_DAYS = 180;

export const planInputSchema = planTermsSchema
  .extend({
    priceCents: priceCentsSchema.refine((cents) => cents > 0, {
      params: { textKey: 'common.validation.above', limit: 0 },
    }),
  })
  .refine(({ interval, validityDays }) => (interval === null) !== (validityDays === null), {
    path: ['validityDays'],
    params: { textKey: 'common.validation.required' },
  })
  .refine(({ interval, creditsPerPeriod }) => interval !== null || creditsPerPeriod !== null, {
    path: ['creditsPerPeriod'],
    params: { textKey: 'common.validation.required' },
  })
  .refine(({ coverage }) => coverage.activityIds?.length !== 0 || coverage.facilityIds.length > 0, {
    path: ['coverage'],
    params: { textKey: 'common.validation.chooseOne' },
  });

export const pauseChangeSchema = z
  .object({ kind: z.literal('pause'), from: localDateSchema, to: localDateSchema })
  .refine((range) => isValidRange(range, MAX_PAUSE_DAYS), {
    path: ['to'],
    params: { textKey: 'memberships.pause.invalidRange', limit: MAX_PAUSE_DAYS },
  });

export const creditAdjustmentSchema = z.object({
  kind: z.literal('adjustCredits'),
  direction: z.enum(['add', 'remove']),
  creditCount: z.int().min(1).max(MAX_CREDITS),
  reason: z.string().trim().min(1).max(200),
});
export type CreditAdjustment = z.infer<typeof creditAdjustmentSchema>;

const memberChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cancel') }),
  z.object({ kind: z.literal('undoCancel') }),
  // A null planId withdraws a scheduled change.
  z.object({ kind: z.literal('changePlan'), planId: idSchema.nullable() }),
]);
export type MemberChange = z.infer<typeof memberChangeSchema>;

const deskChangeSchema = z.discriminatedUnion('kind', [
  ...memberChangeSchema.options,
  z.object({ kind: z.literal('renew'), method: deskMethodSchema }),
  pauseChangeSchema,
  z.object({ kind: z.literal('resume') }),
  creditAdjustmentSchema,
  z.object({ kind: z.literal('end'), refundsUnusedPart: z.boolean() }),
]);
export type DeskChange = z.infer<typeof deskChangeSchema>;

export const savePlanContract = defineContract({
  name: 'savePlan',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    requestId: idSchema,
    /** Null creates a plan. */
    planId: idSchema.nullable(),
    terms: planInputSchema,
  }),
  output: z.object({ planId: idSchema }),
});

export const setPlanArchivedContract = defineContract({
  name: 'setPlanArchived',
  access: 'manager',
  input: z.object({ businessId: idSchema, planId: idSchema, archived: z.boolean() }),
  output: z.null(),
});

const redemptionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('granted'), membershipId: idSchema }),
  z.object({ status: z.enum(['refunded', 'already_redeemed']) }),
]);
export type Redemption = z.infer<typeof redemptionSchema>;

export const redeemReceiptContract = defineContract({
  name: 'redeemReceipt',
  access: 'signedIn',
  input: z.object({ receipt: receiptSchema }),
  output: redemptionSchema,
});

export const changeMyMembershipContract = defineContract({
  name: 'changeMyMembership',
  access: 'signedIn',
  input: z.object({ membershipId: idSchema, change: memberChangeSchema }),
  output: z.null(),
});

export const retryRenewalContract = defineContract({
  name: 'retryRenewal',
  access: 'signedIn',
  input: z.object({ membershipId: idSchema }),
  output: z.null(),
});

export const sellPlanContract = defineContract({
  name: 'sellPlan',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    requestId: idSchema,
    clientId: idSchema,
    planId: idSchema,
    method: deskMethodSchema,
  }),
  output: z.object({ membershipId: idSchema }),
});

export const changeClientMembershipContract = defineContract({
  name: 'changeClientMembership',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    requestId: idSchema,
    membershipId: idSchema,
    change: deskChangeSchema,
  }),
  output: z.null(),
});
