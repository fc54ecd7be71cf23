import { z } from 'zod';
import { timeZoneSchema } from '@/domain/core/fields';
import { WEEKDAYS } from '@/domain/core/time';
import { coordinatesSchema, formatCoordinates, parseCoordinates } from './coordinates';
import { DEFAULT_OPENING_TIMES, listOverlappingSpans } from './openingHours';
import { businessSchema, type Business } from './schemas';

/** What an owner or manager enters about a business. */
export const businessDetailsSchema = businessSchema
  .pick({
    name: true,
    description: true,
    sports: true,
    address: true,
    city: true,
  })
  .extend({
    pin: coordinatesSchema,
    timeZone: timeZoneSchema,
    openingHours: businessSchema.shape.openingHours.refine(
      (spans) => listOverlappingSpans(spans).length === 0,
      { params: { textKey: 'business.hours.overlap' } }
    ),
  });
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

/** The form holds the pin as the text that was typed or pasted. */
export const businessFormSchema = businessDetailsSchema.extend({
  pin: z
    .string()
    .refine((text) => parseCoordinates(text) !== null, {
      params: { textKey: 'business.pin.invalid' },
    })
    .transform((text) => coordinatesSchema.parse(parseCoordinates(text))),
});
export type BusinessFormValues = z.input<typeof businessFormSchema>;

export function buildBlankFormValues(timeZone: string): BusinessFormValues {
  return {
    name: '',
    description: '',
    sports: [],
    address: '',
    city: '',
    pin: '',
    timeZone,
    openingHours: WEEKDAYS.map((weekday) => ({ weekday, ...DEFAULT_OPENING_TIMES })),
  };
}

export function buildFormValues(business: Business): BusinessFormValues {
  const { name, description, sports, address, city, timeZone, openingHours } = business;
  const pin = formatCoordinates(business);
  return { name, description, sports, address, city, pin, timeZone, openingHours };
}
