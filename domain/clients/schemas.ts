import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';

/** The client's most relevant membership, denormalized for list pills and segments. */
export const planSummarySchema = z.object({
  planStatus: z.enum(['none', 'active', 'past_due']),
  planName: z.string().nullable(),
  /** When that membership ends without an automatic renewal. */
  planExpiresAt: timestampSchema.nullable(),
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

export const clientSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  /** Null until the client is linked to an account. */
  userId: idSchema.nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  tags: z.array(z.string()),
  ...planSummarySchema.shape,
  visitCount: z.int().min(0),
  noShowCount: z.int().min(0),
  lastVisitAt: timestampSchema.nullable(),
  archived: z.boolean(),
  createdAt: timestampSchema,
});
export type Client = z.infer<typeof clientSchema>;
export const clientCollection = defineCollection('clients', clientSchema);
