import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, timestampSchema } from '@/domain/core/fields';
import { routineSchema } from '@/domain/train/schemas';

export const suggestedRoutineSchema = routineSchema.pick({ name: true, exercises: true });
export type SuggestedRoutine = z.infer<typeof suggestedRoutineSchema>;

const coachMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  /** A question is `pending` until it is answered, and then `sent`. A reply is always `sent`. */
  status: z.enum(['sent', 'pending', 'failed']),
  /** Says that the reply is not medical advice. Null on a question. */
  medicalNote: z.string().nullable(),
  routine: suggestedRoutineSchema.nullable(),
  /** A retried question gets the time of its latest attempt. */
  createdAt: timestampSchema,
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;
export const coachMessageCollection = defineCollection('coachMessages', coachMessageSchema);
