import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema, localDateSchema } from '@/domain/core/fields';
import { isValidRange } from '@/domain/core/time';
import { businessDetailsSchema } from './details';
import { MAX_CLOSED_DATES } from './schemas';

export const createBusinessContract = defineContract({
  name: 'createBusiness',
  access: 'signedIn',
  input: businessDetailsSchema.extend({ requestId: idSchema }),
  output: z.object({ businessId: idSchema }),
});

export const updateBusinessContract = defineContract({
  name: 'updateBusiness',
  access: 'manager',
  input: businessDetailsSchema.extend({ businessId: idSchema }),
  output: z.null(),
});

export const closureSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine((range) => isValidRange(range, MAX_CLOSED_DATES), {
    path: ['to'],
    params: { textKey: 'business.closures.invalidRange', limit: MAX_CLOSED_DATES },
  });

export const setClosedDatesContract = defineContract({
  name: 'setClosedDates',
  access: 'manager',
  input: z.object({ businessId: idSchema, range: closureSchema, isClosed: z.boolean() }),
  output: z.null(),
});
