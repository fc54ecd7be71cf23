import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';

/** Private notification switches. The document ID is the user ID. */
export const preferencesSchema = z.object({
  id: idSchema,
  bookingReminders: z.boolean().default(true),
  restTimerAlerts: z.boolean().default(true),
  noticeAlerts: z.boolean().default(true),
  noticeEmails: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export const preferencesCollection = defineCollection('preferences', preferencesSchema);

export const PREFERENCE_NAMES = preferencesSchema.omit({ id: true }).keyof().options;
export type PreferenceName = (typeof PREFERENCE_NAMES)[number];
