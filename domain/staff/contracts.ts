import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { emailSchema, idSchema, localDateSchema, nameSchema } from '@/domain/core/fields';
import { assignableRoleSchema, invitationDetailsSchema } from './schemas';

const staffScopeSchema = z.object({ businessId: idSchema, userId: idSchema });

/** Inviting the same address again replaces the invitation and resends its mail. */
export const inviteStaffContract = defineContract({
  name: 'inviteStaff',
  access: 'owner',
  input: invitationDetailsSchema.extend({ businessId: idSchema, requestId: idSchema }),
  output: z.null(),
});

export const revokeInvitationContract = defineContract({
  name: 'revokeInvitation',
  access: 'owner',
  input: z.object({ businessId: idSchema, email: emailSchema }),
  output: z.null(),
});

export const answerInvitationContract = defineContract({
  name: 'answerInvitation',
  access: 'signedIn',
  input: z.object({ businessId: idSchema, requestId: idSchema, isAccepted: z.boolean() }),
  output: z.null(),
});

export const changeStaffRoleContract = defineContract({
  name: 'changeStaffRole',
  access: 'owner',
  input: staffScopeSchema.extend({ role: assignableRoleSchema }),
  output: z.null(),
});

export const removeStaffContract = defineContract({
  name: 'removeStaff',
  access: 'owner',
  input: staffScopeSchema
    .extend({ requestId: idSchema, substituteId: idSchema.nullable() })
    .refine((input) => input.substituteId !== input.userId, { path: ['substituteId'] }),
  output: z.object({ unassignedCount: z.int() }),
});

export const leaveBusinessContract = defineContract({
  name: 'leaveBusiness',
  access: 'instructor',
  input: z.object({ businessId: idSchema }),
  output: z.null(),
});

export const getStaffMonthContract = defineContract({
  name: 'getStaffMonth',
  access: 'owner',
  /** `date` is any date in the month. */
  input: staffScopeSchema.extend({ date: localDateSchema }),
  output: z.object({
    sessionCount: z.int(),
    hours: z.number(),
    capacity: z.int(),
    bookedCount: z.int(),
    attendedCount: z.int(),
  }),
});

export const offerOwnershipContract = defineContract({
  name: 'offerOwnership',
  access: 'owner',
  /** A null `userId` withdraws the open offer. */
  input: z.object({ businessId: idSchema, requestId: idSchema, userId: idSchema.nullable() }),
  output: z.null(),
});

export const answerOwnershipOfferContract = defineContract({
  name: 'answerOwnershipOffer',
  access: 'instructor',
  input: z.object({ businessId: idSchema, requestId: idSchema, isAccepted: z.boolean() }),
  output: z.null(),
});

export const closeBusinessContract = defineContract({
  name: 'closeBusiness',
  access: 'owner',
  input: z.object({ businessId: idSchema, confirmedName: nameSchema }),
  output: z.null(),
});
