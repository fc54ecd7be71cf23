import { z } from 'zod';
import { getSessionImpactContract } from '@/domain/bookings/contracts';
import { defineContract } from '@/domain/core/contract';
import { idSchema, localDateSchema, weekdaySchema } from '@/domain/core/fields';
import { activitySchema, facilitySchema, seriesSchema } from './schemas';

export const activityDetailsSchema = activitySchema.omit({
  id: true,
  businessId: true,
  currency: true,
});

export const facilityDetailsSchema = facilitySchema.omit({ id: true, businessId: true });

/** A null `id` creates the item. */
const itemScope = { requestId: idSchema, businessId: idSchema, id: idSchema.nullable() };

export const saveActivityContract = defineContract({
  name: 'saveActivity',
  access: 'manager',
  input: activityDetailsSchema.extend(itemScope),
  output: z.object({ id: idSchema }),
});

export const saveFacilityContract = defineContract({
  name: 'saveFacility',
  access: 'manager',
  input: facilityDetailsSchema.extend(itemScope),
  output: z.object({ id: idSchema }),
});

/** `date` and `startTime` are in club time. */
export const sessionDetailsSchema = seriesSchema
  .pick({
    startTime: true,
    durationMin: true,
    capacity: true,
    instructorId: true,
    facilityId: true,
  })
  .extend({ date: localDateSchema });
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

export const newClassSchema = sessionDetailsSchema.extend({
  activityId: idSchema,
  /** Null for a single session. A series starts on the first of each weekday from `date`. */
  recurrence: z
    .object({
      weekdays: z.array(weekdaySchema).min(1).max(7),
      lastDate: localDateSchema.nullable(),
    })
    .nullable(),
});
export type NewClass = z.infer<typeof newClassSchema>;

export const publishClassContract = defineContract({
  name: 'publishClass',
  access: 'manager',
  input: newClassSchema.extend({ requestId: idSchema, businessId: idSchema }),
  output: z.object({ sessionCount: z.int(), firstDate: localDateSchema }),
});

export const EDIT_SCOPES = ['single', 'following'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

export const updateSessionContract = defineContract({
  name: 'updateSession',
  access: 'manager',
  input: sessionDetailsSchema.extend({
    businessId: idSchema,
    sessionId: idSchema,
    scope: z.enum(EDIT_SCOPES),
  }),
  output: z.null(),
});

/** Cancels a session and the following ones of its series, and ends the series. */
export const cancelSeriesContract = defineContract({
  name: 'cancelSeries',
  access: 'manager',
  input: z.object({ businessId: idSchema, sessionId: idSchema }),
  output: z.null(),
});

export const cancelSessionBatchContract = defineContract({
  name: 'cancelSessionBatch',
  access: 'manager',
  input: getSessionImpactContract.input,
  output: z.null(),
});
