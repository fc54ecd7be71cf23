import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { receiptSchema } from '@/domain/payments/schemas';
import { REFUND_KINDS } from './refunds';
import { bookingSchema, qrTokenSchema } from './schemas';

const MAX_IMPACT_SESSION_COUNT = 1000;

/** A class, or a slot of a facility. */
export const seatTargetSchema = z.union([
  z.object({ sessionId: idSchema }),
  z.object({ facilityId: idSchema, startsAt: timestampSchema }),
]);
export type SeatTarget = z.infer<typeof seatTargetSchema>;

const memberPaymentSchema = z.enum(['free', 'credit', 'card']);
export type MemberPayment = z.infer<typeof memberPaymentSchema>;

/** Returns the caller's live booking if they already have one, which makes a retry safe. */
export const bookSessionContract = defineContract({
  name: 'bookSession',
  access: 'signedIn',
  input: z.object({
    businessId: idSchema,
    target: seatTargetSchema,
    payWith: memberPaymentSchema,
    qrToken: qrTokenSchema,
  }),
  output: bookingSchema,
});

export const confirmBookingPaymentContract = defineContract({
  name: 'confirmBookingPayment',
  access: 'signedIn',
  input: z.object({ receipt: receiptSchema }),
  output: z.object({ result: z.enum(['confirmed', 'refunded']) }),
});

export const cancelBookingContract = defineContract({
  name: 'cancelBooking',
  access: 'signedIn',
  input: z.object({
    bookingId: idSchema,
    /** Whether the member was warned. If not, a cancellation that forfeits a payment is refused. */
    acceptsNoRefund: z.boolean(),
  }),
  output: bookingSchema,
});

export const joinWaitlistContract = defineContract({
  name: 'joinWaitlist',
  access: 'signedIn',
  input: z.object({ sessionId: idSchema }),
  output: z.object({ position: z.int() }),
});

/** Also declines an offer. */
export const leaveWaitlistContract = defineContract({
  name: 'leaveWaitlist',
  access: 'signedIn',
  input: z.object({ requestId: idSchema, sessionId: idSchema }),
  output: z.null(),
});

export const cancelSessionContract = defineContract({
  name: 'cancelSession',
  access: 'manager',
  input: z.object({ businessId: idSchema, sessionId: idSchema }),
  output: z.null(),
});

const affectedBookingSchema = bookingSchema
  .pick({ id: true, clientName: true, startsAt: true, priceCents: true })
  .extend({ refundKind: z.enum(REFUND_KINDS), hasAccount: z.boolean() });
export type AffectedBooking = z.infer<typeof affectedBookingSchema>;

export const getSessionImpactContract = defineContract({
  name: 'getSessionImpact',
  access: 'manager',
  input: z.object({
    businessId: idSchema,
    sessionIds: z.array(idSchema).max(MAX_IMPACT_SESSION_COUNT),
  }),
  output: z.object({ bookings: z.array(affectedBookingSchema), waitlistCount: z.int() }),
});
