import { searchFoods } from './meals';

const FOODS = [
  { id: 'rice', name: 'Rice' },
  { id: 'banana', name: 'Plátano' },
  { id: 'apple', name: 'Apple' },
];

test('search ignores case, accents and stray spaces', () => {
  expect(searchFoods(FOODS, [], ' PLATA ')).toMatchObject([{ id: 'banana' }]);
});

test('logged foods come first, and the rest in alphabetical order', () => {
  const entries = [{ foodId: 'rice', grams: 80, createdAt: 1 }];

  expect(searchFoods(FOODS, entries, '').map(({ id }) => id)).toEqual(['rice', 'apple', 'banana']);
});

test('the suggested amount is the one last logged', () => {
  const entries = [
    { foodId: 'rice', grams: 180, createdAt: 2 },
    { foodId: 'rice', grams: 80, createdAt: 1 },
  ];

  expect(searchFoods(FOODS, entries, 'rice')).toMatchObject([{ suggestedGrams: 180 }]);
});
