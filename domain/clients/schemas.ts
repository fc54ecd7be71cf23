import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import {
  emailSchema,
  idSchema,
  MAX_EMAIL_LENGTH,
  nameSchema,
  timestampSchema,
} from '@/domain/core/fields';
import { isPhoneNumber } from './phone';

const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 30;

/** The client's most relevant membership, denormalized for list pills and segments. */
const planSummarySchema = z.object({
  planStatus: z.enum(['none', 'active', 'past_due']),
  planName: z.string().nullable(),
  /** When that membership ends without an automatic renewal. */
  planExpiresAt: timestampSchema.nullable(),
});
export type PlanSummary = z.infer<typeof planSummarySchema>;

export const clientSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  /** Null until the client is linked to an account. */
  userId: idSchema.nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  tags: z.array(z.string()),
  ...planSummarySchema.shape,
  visitCount: z.int().min(0),
  noShowCount: z.int().min(0),
  lastVisitAt: timestampSchema.nullable(),
  /** `lastVisitAt`, or `createdAt` before the first visit, since a range filter skips null. */
  inactiveSince: timestampSchema,
  archived: z.boolean(),
  invitedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,

  // Derived from name, email and phone by `buildIndexFields`.
  sortName: z.string(),
  searchTokens: z.array(z.string()),
  duplicateKeys: z.array(z.string()),

  /** True until a rename, link or merge has reached every record about the client. */
  hasStaleRecords: z.boolean(),
  /** Set while a merge moves this client's records. The merge ends by deleting the client. */
  mergedIntoId: idSchema.nullable(),
});
export type Client = z.infer<typeof clientSchema>;
export type ClientContact = Pick<Client, 'name' | 'email' | 'phone'>;
export const clientCollection = defineCollection('clients', clientSchema);

/** All that the holder of `email` may read about an unlinked client. The ID is the client's. */
const linkOfferSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  clientId: idSchema,
  clientName: z.string(),
  email: z.string(),
});
export type LinkOffer = z.infer<typeof linkOfferSchema>;
export const linkOfferCollection = defineCollection('linkOffers', linkOfferSchema);

/** A tag that at least one client of the business has. */
const clientTagSchema = z.object({ id: idSchema, businessId: idSchema, name: z.string() });
export type ClientTag = z.infer<typeof clientTagSchema>;
export const clientTagCollection = defineCollection('clientTags', clientTagSchema);

export const clientNoteSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  clientId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  text: z.string().trim().min(1).max(2000),
  createdAt: timestampSchema,
});
export type ClientNote = z.infer<typeof clientNoteSchema>;
export const clientNoteCollection = defineCollection('clientNotes', clientNoteSchema);

const blankAsNullSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH)
  .nullable()
  .transform((text) => text || null);

const phoneSchema = z
  .string()
  .max(30)
  .refine(isPhoneNumber, { params: { textKey: 'clients.form.invalidPhone' } });

/** What staff enter about a client. */
export const clientDetailsSchema = z.object({
  name: nameSchema.overwrite((name) => name.replace(/\s+/g, ' ')),
  email: blankAsNullSchema.pipe(emailSchema.nullable()),
  phone: blankAsNullSchema.pipe(phoneSchema.nullable()),
  tags: z.array(z.string().trim().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;
