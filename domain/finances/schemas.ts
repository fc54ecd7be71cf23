import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, localDateSchema } from '@/domain/core/fields';

export const TOTAL_UNITS = ['day', 'month'] as const;

/** A counter is absent from the document until its first increment. */
const counterSchema = z.int().default(0);

/** The running totals of one business for one day or month in club time. */
export const revenueTotalSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  unit: z.enum(TOTAL_UNITS),
  startDate: localDateSchema,
  cardGrossCents: counterSchema,
  cardRefundCents: counterSchema,
  cashGrossCents: counterSchema,
  cashRefundCents: counterSchema,
  terminalGrossCents: counterSchema,
  terminalRefundCents: counterSchema,
  transferGrossCents: counterSchema,
  transferRefundCents: counterSchema,
});
export type RevenueTotal = z.infer<typeof revenueTotalSchema>;
export const revenueTotalCollection = defineCollection('revenueTotals', revenueTotalSchema);
