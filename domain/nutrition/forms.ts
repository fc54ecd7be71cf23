import type { z } from 'zod';
import { foodSchema, goalSchema, mealEntrySchema, weightEntrySchema } from './schemas';

/** Above 100, because a label rounds each macro separately. */
const MAX_MACRO_GRAMS_PER_100G = 102;

const optionalMacroSchema = foodSchema.shape.proteinPer100g
  .nullable()
  .transform((grams) => grams ?? 0);

export const foodFormSchema = foodSchema
  .pick({ name: true, kcalPer100g: true })
  .extend({
    proteinPer100g: optionalMacroSchema,
    carbsPer100g: optionalMacroSchema,
    fatPer100g: optionalMacroSchema,
  })
  .refine(
    (food) => food.proteinPer100g + food.carbsPer100g + food.fatPer100g <= MAX_MACRO_GRAMS_PER_100G,
    { path: ['fatPer100g'], params: { textKey: 'nutrition.validation.macroSum' } }
  );
export type FoodFormInput = z.input<typeof foodFormSchema>;

export const newFoodFormSchema = foodFormSchema.safeExtend({ grams: mealEntrySchema.shape.grams });

export const portionFormSchema = mealEntrySchema.pick({ grams: true, slot: true });
export type PortionValues = z.infer<typeof portionFormSchema>;

export const goalFormSchema = goalSchema.omit({ id: true, userId: true, updatedAt: true });

export const weightFormSchema = weightEntrySchema.pick({ date: true, kg: true });
