import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, nameSchema, priceCentsSchema, timestampSchema } from '@/domain/core/fields';
import { sportSchema } from '@/domain/core/sports';

const capacitySchema = z.int().min(1).max(500);

export const activitySchema = z.object({
  id: idSchema,
  businessId: idSchema,
  name: nameSchema,
  sport: sportSchema,
  durationMin: z.int().min(5).max(720),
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
  slotMinutes: z.int().min(15).max(720),
  pricePerSlotCents: priceCentsSchema,
  archived: z.boolean(),
});
export type Facility = z.infer<typeof facilitySchema>;
export const facilityCollection = defineCollection('facilities', facilitySchema);

/**
 * A class has an `activityId` and may also occupy a facility. A rental has only a `facilityId`,
 * and is created with capacity 1 when its slot is booked.
 */
export const sessionSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  activityId: idSchema.nullable(),
  facilityId: idSchema.nullable(),
  seriesId: idSchema.nullable(),
  instructorId: idSchema.nullable(),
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
