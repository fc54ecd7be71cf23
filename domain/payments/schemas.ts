import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, localDateSchema, priceCentsSchema, timestampSchema } from '@/domain/core/fields';

export const DESK_METHODS = ['cash', 'terminal', 'transfer', 'complimentary'] as const;
export const deskMethodSchema = z.enum(DESK_METHODS);
export type DeskMethod = z.infer<typeof deskMethodSchema>;

/** How staff can pay for a seat on behalf of a client. */
export const deskPaymentSchema = z.enum(['free', 'credit', ...DESK_METHODS]);
export type DeskPayment = z.infer<typeof deskPaymentSchema>;

const PAYMENT_METHODS = ['card', ...DESK_METHODS] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** An opaque proof of payment, which only the gateway can verify. */
export const receiptSchema = z.string().min(1).max(8000);

const paymentSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  userId: idSchema.nullable(),
  clientId: idSchema,
  clientName: z.string(),
  /** Never negative: a refund is a row of type `refund`. */
  amountCents: priceCentsSchema,
  type: z.enum(['booking', 'subscription', 'refund']),
  /** A refund row is `refunded`. The payment that it reverses stays unchanged. */
  status: z.enum(['succeeded', 'failed', 'refunded']),
  method: z.enum(PAYMENT_METHODS),
  /** The name of the session or plan. */
  description: z.string(),
  /** The gateway's ID of a card charge. */
  chargeId: z.string().nullable(),
  /** On a refund, the payment that it reverses. */
  originalPaymentId: idSchema.nullable(),
  /** On a refund: `pending` at the gateway, `owed` at the desk, or `settled`. */
  settlement: z.enum(['pending', 'owed', 'settled']).nullable(),
  /** The date in club time on which the row counts. */
  date: localDateSchema,
  createdAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
export const paymentCollection = defineCollection('payments', paymentSchema);
