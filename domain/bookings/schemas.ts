import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, priceCentsSchema, timestampSchema } from '@/domain/core/fields';
import { sportSchema } from '@/domain/core/sports';

export const qrTokenSchema = z.uuid();

export const bookingSchema = z.object({
  id: idSchema,
  /** Null for a client who has no account. */
  userId: idSchema.nullable(),
  clientId: idSchema,
  businessId: idSchema,
  sessionId: idSchema,
  status: z.enum(['pending_payment', 'confirmed', 'cancelled', 'checked_in', 'no_show']),
  paidWith: z.enum(['card', 'credit', 'desk', 'free']),
  /** The price when the booking was made. */
  priceCents: priceCentsSchema,
  paymentId: idSchema.nullable(),
  membershipId: idSchema.nullable(),
  qrToken: qrTokenSchema,
  holdExpiresAt: timestampSchema.nullable(),
  checkedInAt: timestampSchema.nullable(),
  createdAt: timestampSchema,

  // Denormalized, so that a list of bookings needs no further reads.
  clientName: z.string(),
  businessName: z.string(),
  sessionName: z.string(),
  sport: sportSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
});
export type Booking = z.infer<typeof bookingSchema>;
export const bookingCollection = defineCollection('bookings', bookingSchema);
