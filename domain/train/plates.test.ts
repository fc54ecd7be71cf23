import { calculateBarbellLoad, DEFAULT_BARBELL_SETUPS } from './plates';

test.each([
  [20, 'metric', []],
  [102.5, 'metric', [25, 15, 1.25]],
  [225, 'imperial', [45, 45]],
  [160, 'imperial', [45, 10, 2.5]],
])('%d in %s units takes %j on each side', (weight, units, plates) => {
  expect(calculateBarbellLoad(weight, DEFAULT_BARBELL_SETUPS[units])).toEqual({
    plates,
    loadedWeight: weight,
    missingWeight: 0,
  });
});

test('finds an exact load that the heaviest plate is not part of', () => {
  expect(calculateBarbellLoad(80, { barWeight: 20, plateWeights: [15, 25] }).plates).toEqual([
    15, 15,
  ]);
});

test('reports what the plates cannot reach', () => {
  expect(calculateBarbellLoad(61, DEFAULT_BARBELL_SETUPS.metric)).toMatchObject({
    loadedWeight: 60,
    missingWeight: 1,
  });
});

test('a target below the bar takes no plates', () => {
  expect(calculateBarbellLoad(15, DEFAULT_BARBELL_SETUPS.metric)).toMatchObject({
    plates: [],
    missingWeight: -5,
  });
});
