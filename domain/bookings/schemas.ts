import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, priceCentsSchema, timestampSchema } from '@/domain/core/fields';
import { sportSchema } from '@/domain/core/sports';

export const qrTokenSchema = z.uuid();

/** The statuses that occupy a seat. */
export const LIVE_BOOKING_STATUSES = [
  'pending_payment',
  'confirmed',
  'checked_in',
  'no_show',
] as const;

const cancelReasonSchema = z.enum([
  'member',
  'staff',
  'session_cancelled',
  'hold_expired',
  'membership',
  'account_deleted',
]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

/** Denormalized, so that a list of bookings or waitlist entries needs no further reads. */
const sessionSummarySchema = z.object({
  businessId: idSchema,
  sessionId: idSchema,
  businessName: z.string(),
  sessionName: z.string(),
  sport: sportSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const bookingSchema = sessionSummarySchema.extend({
  id: idSchema,
  /** Null for a client who has no account. */
  userId: idSchema.nullable(),
  clientId: idSchema,
  clientName: z.string(),
  status: z.enum([...LIVE_BOOKING_STATUSES, 'cancelled']),
  paidWith: z.enum(['card', 'credit', 'desk', 'free']),
  /** The price when the booking was made. */
  priceCents: priceCentsSchema,
  paymentId: idSchema.nullable(),
  membershipId: idSchema.nullable(),
  /** The paying membership is unlimited, so no credit was spent. */
  hasUnlimitedCredits: z.boolean(),
  qrToken: qrTokenSchema,
  /** Cleared on payment, so it also marks a cancelled booking that was never paid. */
  holdExpiresAt: timestampSchema.nullable(),
  /** The session was moved after this booking was made, which lifts the refund deadline. */
  wasMoved: z.boolean(),
  checkedInAt: timestampSchema.nullable(),
  cancelReason: cancelReasonSchema.nullable(),
  /** Whether the cancellation returned the money or credit. */
  isRefunded: z.boolean(),
  createdAt: timestampSchema,
});
export type Booking = z.infer<typeof bookingSchema>;
export const bookingCollection = defineCollection('bookings', bookingSchema);

/** Exists only while its member is in line. */
const waitlistEntrySchema = sessionSummarySchema.extend({
  id: idSchema,
  userId: idSchema,
  clientId: idSchema,
  clientName: z.string(),
  /** Starts at 1 and has no gaps. */
  position: z.int().min(1),
  status: z.enum(['waiting', 'offered']),
  /** The end of the offer, or the start of the session while waiting. */
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;
export const waitlistCollection = defineCollection('waitlistEntries', waitlistEntrySchema);
