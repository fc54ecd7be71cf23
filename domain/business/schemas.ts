import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import {
  idSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  timestampSchema,
  weekdaySchema,
} from '@/domain/core/fields';
import { SPORTS, sportSchema } from '@/domain/core/sports';
import { WEEKDAYS } from '@/domain/core/time';

export const MAX_CLOSED_DATES = 200;
export const MAX_SPANS_PER_DAY = 4;

/** A span whose `closesAt` is not after `opensAt` ends on the following day. */
const openingSpanSchema = z.object({
  weekday: weekdaySchema,
  opensAt: localTimeSchema,
  closesAt: localTimeSchema,
});
export type OpeningSpan = z.infer<typeof openingSpanSchema>;

export const businessSchema = z.object({
  id: idSchema,
  ownerId: idSchema.nullable(),
  name: nameSchema,
  description: z.string().trim().max(2000),
  sports: z.array(sportSchema).min(1).max(SPORTS.length),
  address: z.string().trim().min(1).max(200),
  city: z.string().trim().min(1).max(100),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  geohash: z.string(),
  /** Validated only when it is entered, since a reader's time zone database may lack it. */
  timeZone: z.string(),
  openingHours: z.array(openingSpanSchema).max(MAX_SPANS_PER_DAY * WEEKDAYS.length),
  closedDates: z.array(localDateSchema).max(MAX_CLOSED_DATES),
  photos: z.array(z.string().max(220)).max(6),
  payoutsEnabled: z.boolean(),
  status: z.enum(['open', 'closed']),
  createdAt: timestampSchema,
});
export type Business = z.infer<typeof businessSchema>;
export const businessCollection = defineCollection('businesses', businessSchema);
