import { useMemo } from 'react';
import { searchFoods, type FoodSuggestion } from '@/domain/nutrition/meals';
import { foodCollection, mealEntryCollection } from '@/domain/nutrition/schemas';
import type { Loadable } from '@/hooks/core/loadable';
import { useLoadableRecords, useRecords } from '@/hooks/sync/useRecords';

export function useFoodSearch(searchText: string): Loadable<FoodSuggestion[]> {
  const foods = useLoadableRecords(foodCollection);
  const entries = useRecords(mealEntryCollection);
  const data = useMemo(
    () => foods.data && searchFoods(foods.data, entries, searchText),
    [foods.data, entries, searchText]
  );
  return { ...foods, data };
}
