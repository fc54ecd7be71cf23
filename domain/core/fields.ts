import { IANAZone } from 'luxon';
import { z } from 'zod';

const MAX_PRICE_CENTS = 1_000_000;
export const MAX_EMAIL_LENGTH = 254;
const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);
const MIN_YEAR = 1900;
/** Every date of this year ends before `MAX_TIMESTAMP`, in any time zone. */
export const MAX_YEAR = 2198;

/** Excludes path separators and Firestore's reserved `__name__` form. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,200}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** A calendar date without a zone, as YYYY-MM-DD. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= `${MIN_YEAR}-01-01` && date <= `${MAX_YEAR}-12-31`);

/** A wall-clock time without a zone, as HH:mm. */
export const localTimeSchema = z.iso.time({ precision: -1 });

/** ISO weekday: 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.create(name).isValid);

export const priceCentsSchema = z
  .int()
  .min(0)
  .refine((cents) => cents <= MAX_PRICE_CENTS, {
    params: { textKey: 'common.validation.maxPrice', limit: MAX_PRICE_CENTS },
  });

export const nameSchema = z.string().trim().min(1).max(60);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** Values interpolated into a translated text. */
export const textParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type TextParams = z.infer<typeof textParamsSchema>;
