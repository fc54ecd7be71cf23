import type { MealSlot } from '@/domain/nutrition/schemas';

export type NutritionParams = {
  AddMeal: { date: string; slot: MealSlot };
  NewFood: { date: string; slot: MealSlot; name?: string };
  FoodEditor: { foodId: string };
  Goals: undefined;
  GoalEditor: undefined;
};
