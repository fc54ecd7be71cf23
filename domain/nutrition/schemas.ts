import { z } from 'zod';
import { defineCollection } from '@/domain/core/collection';
import { idSchema, localDateSchema, nameSchema, timestampSchema } from '@/domain/core/fields';
import { syncedRecordSchema } from '@/domain/sync/schemas';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

const MIN_BODY_WEIGHT_KG = 20;
const MAX_BODY_WEIGHT_KG = 500;

// The standard range message would state kilograms beside a field in pounds.
const bodyWeightSchema = z
  .number()
  .refine((kg) => kg >= MIN_BODY_WEIGHT_KG && kg <= MAX_BODY_WEIGHT_KG, {
    params: { textKey: 'nutrition.validation.bodyWeight' },
  });
const dailyGramsSchema = z.int().min(0).max(2000);
const gramsPer100gSchema = z.number().min(0).max(100);

/** A user has at most one. Its ID is the user ID. */
export const goalSchema = syncedRecordSchema.extend({
  targetWeightKg: bodyWeightSchema.nullable(),
  kcal: z.int().min(500).max(10_000),
  proteinG: dailyGramsSchema,
  carbsG: dailyGramsSchema,
  fatG: dailyGramsSchema,
  /** Zero means that the user has no weekly target. */
  weeklyWorkouts: z.int().min(0).max(28),
});
export type Goal = z.infer<typeof goalSchema>;
export const goalCollection = defineCollection('goals', goalSchema);

export const weightEntrySchema = syncedRecordSchema.extend({
  date: localDateSchema,
  kg: bodyWeightSchema,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;
export const weightEntryCollection = defineCollection('weightEntries', weightEntrySchema);

export const foodValuesSchema = z.object({
  kcalPer100g: z.number().min(0).max(1000),
  proteinPer100g: gramsPer100gSchema,
  carbsPer100g: gramsPer100gSchema,
  fatPer100g: gramsPer100gSchema,
});
export type FoodValues = z.infer<typeof foodValuesSchema>;

export const foodSchema = syncedRecordSchema.extend({
  name: nameSchema,
  ...foodValuesSchema.shape,
});
export type Food = z.infer<typeof foodSchema>;
export const foodCollection = defineCollection('foods', foodSchema);

/** Keeps a copy of its food's name and values, so that editing the food changes no past day. */
export const mealEntrySchema = syncedRecordSchema.extend({
  /** The date where it was eaten, so that travel does not move it. */
  date: localDateSchema,
  slot: z.enum(MEAL_SLOTS),
  foodId: idSchema,
  grams: z.number().min(1).max(5000),
  foodName: nameSchema,
  ...foodValuesSchema.shape,
  createdAt: timestampSchema,
});
export type MealEntry = z.infer<typeof mealEntrySchema>;
export const mealEntryCollection = defineCollection('mealEntries', mealEntrySchema);
