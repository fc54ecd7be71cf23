import { useMemo, useState } from 'react';
import { buildMealEntry, listDayMeals, type MealDetails } from '@/domain/nutrition/meals';
import {
  mealEntryCollection,
  mealEntrySchema,
  type Food,
  type MealEntry,
} from '@/domain/nutrition/schemas';
import type { RecordDraft } from '@/domain/sync/schemas';
import type { Loadable } from '@/hooks/core/loadable';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useToday } from '@/hooks/core/useNow';
import { useLoadableRecords } from '@/hooks/sync/useRecords';
import { saveRecords } from '@/store/records';
import { createId } from '@/utility/createId';

export function useDayMeals(date: string): Loadable<MealEntry[]> {
  const entries = useLoadableRecords(mealEntryCollection);
  const data = useMemo(
    () => entries.data && listDayMeals(entries.data, date),
    [entries.data, date]
  );
  return { ...entries, data };
}

/** Parses the date and slot of a route, which a link may have supplied. */
export function useMealTarget(params: { date: string; slot: string }): Omit<MealDetails, 'grams'> {
  const today = useToday();
  return {
    date: mealEntrySchema.shape.date.catch(today).parse(params.date),
    slot: mealEntrySchema.shape.slot.catch('snack').parse(params.slot),
  };
}

/** Adds one entry for the lifetime of the component, so that a double tap does not add two. */
export function useAddMeal(): Action<MealDetails & { food: RecordDraft<Food> }, void> {
  const [id] = useState(createId);
  return useAction(({ food, ...details }) =>
    saveRecords(mealEntryCollection, [
      buildMealEntry(food, { ...details, id, createdAt: Date.now() }),
    ])
  );
}
