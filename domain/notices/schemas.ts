import { z } from 'zod';
import { NOTICE_TYPES } from '@/domain/core/codes';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, textParamsSchema, timestampSchema } from '@/domain/core/fields';

/** What the inbox opens when the notice is pressed. */
const noticeTargetSchema = z.object({
  kind: z.enum(['booking', 'session', 'membership', 'business', 'group']),
  id: idSchema,
});

/** Holds a type and its parameters, not text, so that it is read in the user's current language. */
const noticeSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(NOTICE_TYPES),
  params: textParamsSchema,
  target: noticeTargetSchema.nullable(),
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
export const noticeCollection = defineCollection('notices', noticeSchema);
