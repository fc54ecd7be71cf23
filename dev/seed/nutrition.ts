import { range, round } from 'es-toolkit/math';
import { buildFood, buildGoal, buildMeal } from '@/dev/fixtures/nutrition';
import { insertRecords } from '@/dev/fixtures/sync';
import { FIXTURE_TIME_ZONE } from '@/dev/fixtures/train';
import { addToDate, toLocalDate } from '@/domain/core/time';
import {
  foodCollection,
  goalCollection,
  mealEntryCollection,
  weightEntryCollection,
  type Food,
  type MealEntry,
  type MealSlot,
} from '@/domain/nutrition/schemas';
import { buildWeightEntry } from '@/domain/nutrition/weights';
import type { RecordDraft } from '@/domain/sync/schemas';
import type { Ports } from '@/functions/core/ports';
import { TEST_LOGINS } from './logins';

const MEAL_DAY_COUNT = 21;
const WEIGHT_DAY_COUNT = 150;
const WEIGHT_INTERVAL_DAYS = 4;

type LabelValues = [kcal: number, protein: number, carbs: number, fat: number];
type Menu = [slot: MealSlot, food: RecordDraft<Food>, grams: number][];

function defineFood(name: string, values: LabelValues): RecordDraft<Food> {
  const [kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g] = values;
  return buildFood({ name, kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g });
}

const FOODS = {
  oats: defineFood('Rolled oats', [379, 13, 68, 6.5]),
  yoghurt: defineFood('Greek yoghurt', [97, 9, 4, 5]),
  banana: defineFood('Banana', [89, 1.1, 23, 0.3]),
  bread: defineFood('Wholemeal bread', [252, 12, 43, 3.5]),
  eggs: defineFood('Eggs', [143, 12.6, 0.7, 9.5]),
  chicken: defineFood('Grilled chicken breast', [165, 31, 0, 3.6]),
  rice: defineFood('Cooked rice', [130, 2.7, 28, 0.3]),
  lentils: defineFood('Lentil stew', [116, 9, 20, 0.4]),
  salmon: defineFood('Baked salmon', [206, 22, 0, 12]),
  potatoes: defineFood('Roast potatoes', [149, 2.9, 26, 4.5]),
  omelette: defineFood('Spanish omelette', [170, 6, 13, 10.5]),
  almonds: defineFood('Almonds', [579, 21, 22, 50]),
};

const EVEN_DAY_MENU: Menu = [
  ['breakfast', FOODS.oats, 70],
  ['breakfast', FOODS.yoghurt, 200],
  ['lunch', FOODS.chicken, 150],
  ['lunch', FOODS.rice, 280],
  ['snack', FOODS.banana, 120],
  ['dinner', FOODS.salmon, 170],
  ['dinner', FOODS.potatoes, 300],
];

const ODD_DAY_MENU: Menu = [
  ['breakfast', FOODS.bread, 100],
  ['breakfast', FOODS.eggs, 120],
  ['lunch', FOODS.lentils, 450],
  ['lunch', FOODS.yoghurt, 200],
  ['snack', FOODS.almonds, 30],
  ['dinner', FOODS.omelette, 280],
  ['dinner', FOODS.bread, 90],
];

/** Today's dinner is left for the user to log. */
function buildDayMeals(today: string, daysAgo: number): RecordDraft<MealEntry>[] {
  const date = addToDate(today, { days: -daysAgo });
  const menu = daysAgo % 2 === 0 ? EVEN_DAY_MENU : ODD_DAY_MENU;
  return menu
    .filter(([slot]) => daysAgo > 0 || slot !== 'dinner')
    .map(([slot, food, grams], index) =>
      buildMeal(food, date, { slot, grams, createdAt: Date.parse(date) + index })
    );
}

export async function seedNutrition(ports: Ports): Promise<void> {
  const { userId } = TEST_LOGINS.member;
  const today = toLocalDate(ports.clock.now(), FIXTURE_TIME_ZONE);
  const meals = range(MEAL_DAY_COUNT).flatMap((daysAgo) => buildDayMeals(today, daysAgo));
  const weights = range(1, WEIGHT_DAY_COUNT, WEIGHT_INTERVAL_DAYS).map((daysAgo) =>
    buildWeightEntry(userId, {
      date: addToDate(today, { days: -daysAgo }),
      kg: round(66 + 0.03 * daysAgo + 0.25 * Math.sin(daysAgo), 1),
    })
  );

  await insertRecords(ports, goalCollection, userId, [buildGoal(userId)]);
  await insertRecords(ports, foodCollection, userId, Object.values(FOODS));
  await insertRecords(ports, mealEntryCollection, userId, meals);
  await insertRecords(ports, weightEntryCollection, userId, weights);
}
