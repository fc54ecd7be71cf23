import { newFoodFormSchema, portionFormSchema } from './forms';

const NEW_FOOD = {
  name: 'Rice',
  kcalPer100g: 130,
  proteinPer100g: null,
  carbsPer100g: null,
  fatPer100g: null,
  grams: 100,
};

test.each([
  [0.9, false],
  [1, true],
  [5000, true],
  [5001, false],
  [NaN, false],
])('a portion of %d g is valid: %s', (grams, expected) => {
  expect(portionFormSchema.safeParse({ grams, slot: 'lunch' }).success).toBe(expected);
});

test('a blank macro counts as zero', () => {
  expect(newFoodFormSchema.parse(NEW_FOOD).proteinPer100g).toBe(0);
});

test('macros that weigh more than the food are rejected', () => {
  const food = { ...NEW_FOOD, proteinPer100g: 60, carbsPer100g: 60 };

  expect(newFoodFormSchema.safeParse(food).success).toBe(false);
});
