import { sumBy } from 'es-toolkit/math';
import type { FoodValues, Goal } from './schemas';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Macro = (typeof MACROS)[number];

export type Nutrients = Pick<Goal, 'kcal' | Macro>;

type Portion = FoodValues & { grams: number };

export const FOOD_FIELD_BY_MACRO = {
  proteinG: 'proteinPer100g',
  carbsG: 'carbsPer100g',
  fatG: 'fatPer100g',
} as const;

const KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

/** Returns whole numbers. Only the sums are rounded, so that small portions add up. */
export function sumNutrients(portions: Portion[]): Nutrients {
  function sumField(field: keyof FoodValues): number {
    return Math.round(sumBy(portions, (portion) => portion.grams * portion[field]) / 100);
  }

  return {
    kcal: sumField('kcalPer100g'),
    proteinG: sumField('proteinPer100g'),
    carbsG: sumField('carbsPer100g'),
    fatG: sumField('fatPer100g'),
  };
}

export function calculateMacroKcal(grams: Record<Macro, number>): number {
  return sumBy(MACROS, (macro) => grams[macro] * KCAL_PER_GRAM[macro]);
}
