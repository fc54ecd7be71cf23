import { sortBy } from 'es-toolkit/array';
import { matchesSearch } from '@/domain/core/text';
import type { RecordDraft } from '@/domain/sync/schemas';
import { foodValuesSchema, type Food, type MealEntry } from './schemas';

export const DEFAULT_PORTION_GRAMS = 100;

export type MealDetails = Pick<MealEntry, 'date' | 'slot' | 'grams'>;

export interface FoodSuggestion extends Food {
  /** The amount that was last logged. */
  suggestedGrams: number;
}

export function buildMealEntry(
  food: RecordDraft<Food>,
  fields: MealDetails & Pick<MealEntry, 'id' | 'createdAt'>
): RecordDraft<MealEntry> {
  return { ...fields, ...foodValuesSchema.parse(food), foodId: food.id, foodName: food.name };
}

/** Returns the entries of `date` in the order in which they were logged. */
export function listDayMeals(entries: MealEntry[], date: string): MealEntry[] {
  const dayEntries = entries.filter((entry) => entry.date === date);
  return sortBy(dayEntries, ['createdAt']);
}

/** Returns the foods that match `searchText`, most recently logged first. */
export function searchFoods(
  foods: Food[],
  entries: MealEntry[],
  searchText: string
): FoodSuggestion[] {
  const latestEntries = new Map<string, MealEntry>();
  const getLastUse = (foodId: string): number => latestEntries.get(foodId)?.createdAt ?? 0;
  for (const entry of entries) {
    if (entry.createdAt >= getLastUse(entry.foodId)) latestEntries.set(entry.foodId, entry);
  }

  return foods
    .filter((food) => matchesSearch(food.name, searchText))
    .sort(
      (first, second) =>
        getLastUse(second.id) - getLastUse(first.id) || first.name.localeCompare(second.name)
    )
    .map((food) => ({
      ...food,
      suggestedGrams: latestEntries.get(food.id)?.grams ?? DEFAULT_PORTION_GRAMS,
    }));
}
