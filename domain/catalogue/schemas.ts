import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import {
  idSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  priceCentsSchema,
  timestampSchema,
} from '@/domain/core/fields';
import { sportSchema } from '@/domain/core/sports';

export const MAX_SESSION_MINUTES = 720;

const capacitySchema = z.int().min(1).max(500);
const durationMinSchema = z.int().min(5).max(MAX_SESSION_MINUTES);

export const activitySchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: nameSchema,
  sport: sportSchema,
  durationMin: durationMinSchema,
  capacity: capacitySchema,
  priceCents: priceCentsSchema,
  currency: z.literal('EUR'),
  archived: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;
export const activityCollection = defineCollection('activities', activitySchema);

export const facilitySchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: nameSchema,
  sport: sportSchema,
  slotMinutes: z.int().min(15).max(MAX_SESSION_MINUTES),
  pricePerSlotCents: priceCentsSchema,
  archived: z.boolean(),
});
export type Facility = z.infer<typeof facilitySchema>;
export const facilityCollection = defineCollection('facilities', facilitySchema);

/**
 * A class has an `activityId` and may also occupy a facility. A rental has only a `facilityId`,
 * and is created with capacity 1 when its slot is booked.
 */
const sessionSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  activityId: idSchema.nullable(),
  facilityId: idSchema.nullable(),
  seriesId: idSchema.nullable(),
  /** The zero-based week of the series. It does not change when the session is moved. */
  seriesIndex: z.int().min(0).nullable(),
  instructorId: idSchema.nullable(),
  /** Empty, with a null `instructorId`, when the instructor has left the staff. */
  instructorName: z.string().nullable(),
  name: nameSchema,
  sport: sportSchema,
  priceCents: priceCentsSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  capacity: capacitySchema,
  bookedCount: z.int().min(0),
  waitlistCount: z.int().min(0),
  status: z.enum(['scheduled', 'cancelled']),
});
export type Session = z.infer<typeof sessionSchema>;
export const sessionCollection = defineCollection('sessions', sessionSchema);

/** The template for the sessions of a weekly class that have not been created yet. */
export const seriesSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  activityId: idSchema,
  facilityId: idSchema.nullable(),
  instructorId: idSchema.nullable(),
  instructorName: z.string().nullable(),
  startTime: localTimeSchema,
  durationMin: durationMinSchema,
  capacity: capacitySchema,
  /** The date of the first session not created yet. Null when the series is complete. */
  nextDate: localDateSchema.nullable(),
  nextIndex: z.int().min(0),
  /** Null for a series without an end. */
  lastIndex: z.int().min(0).nullable(),
});
export type Series = z.infer<typeof seriesSchema>;
export const seriesCollection = defineCollection('sessionSeries', seriesSchema);
