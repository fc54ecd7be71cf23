import { calculateMacroKcal, sumNutrients } from './nutrients';

const FOOD = { kcalPer100g: 200, proteinPer100g: 10, carbsPer100g: 30, fatPer100g: 4 };

test('150 g of a food at 200 kcal per 100 g is 300 kcal', () => {
  expect(sumNutrients([{ ...FOOD, grams: 150 }])).toEqual({
    kcal: 300,
    proteinG: 15,
    carbsG: 45,
    fatG: 6,
  });
});

test('portions are summed before they are rounded', () => {
  const portions = Array(10).fill({ ...FOOD, grams: 10 });

  expect(sumNutrients(portions).fatG).toBe(4);
});

test('protein and carbohydrate count 4 kcal a gram, and fat 9', () => {
  expect(calculateMacroKcal({ proteinG: 100, carbsG: 250, fatG: 60 })).toBe(1940);
});
