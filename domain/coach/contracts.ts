import { z } from 'zod';
import { defineContract } from '@/domain/core/contract';
import { idSchema, timeZoneSchema } from '@/domain/core/fields';

export const MAX_QUESTION_LENGTH = 1000;

/** The outcome is stored in the thread. Repeating `messageId` retries a failed question. */
export const askCoachContract = defineContract({
  name: 'askCoach',
  access: 'signedIn',
  input: z.object({
    messageId: idSchema,
    text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
    timeZone: timeZoneSchema,
  }),
  output: z.null(),
});
