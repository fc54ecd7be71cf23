import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, nameSchema, timestampSchema } from '@/domain/core/fields';
import { LOCALES } from '@/domain/core/locale';
import { UNIT_SYSTEMS } from '@/domain/core/units';

/** The public profile. The email address is stored in Firebase Authentication, not here. */
export const userSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  /** `displayName` after `normalizeText`, for prefix search. */
  searchName: z.string(),
  avatarUrl: z.string().nullable(),
  units: z.enum(UNIT_SYSTEMS),
  locale: z.enum(LOCALES),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
export const userCollection = defineCollection('users', userSchema);

export type ProfileChanges = Partial<Pick<User, 'displayName' | 'units' | 'locale'>>;
