import { buildExercise } from '@/dev/fixtures/train';
import { toDisplayWeight, toKilograms } from '@/domain/core/units';
import { buildActiveWorkout, completePlannedSet } from '@/test/support/workouts';
import { getWeightHint, listHintedSetKeys } from './progression';

function getHint(previousSets, { plannedSet = { reps: 8 }, units = 'metric' } = {}) {
  const [exercise] = buildActiveWorkout([buildExercise('squat-barbell', [plannedSet])]).exercises;
  return getWeightHint(exercise, buildExercise('squat-barbell', previousSets).sets, units);
}

test.each([
  ['metric', 100, 102.5],
  ['metric', 10, 11],
  ['imperial', 225, 230],
  ['imperial', 20, 22.5],
])('in %s units, completing every rep at %d suggests %d', (units, weight, expectedWeight) => {
  const hint = getHint([{ weightKg: toKilograms(weight, units), reps: 8 }], { units });

  expect(hint.reason).toBe('targetReached');
  expect(toDisplayWeight(hint.weightKg, units)).toBe(expectedWeight);
});

test('missed reps keep the weight, and extra reps in another set do not offset them', () => {
  const hint = getHint([
    { weightKg: 100, reps: 10 },
    { weightKg: 100, reps: 6 },
  ]);

  expect(hint).toMatchObject({
    reason: 'repsMissed',
    weightKg: 100,
    completedRepCount: 14,
    targetRepCount: 16,
  });
});

test('a maximal effort keeps the weight', () => {
  expect(getHint([{ weightKg: 100, reps: 8, rpe: 10 }])).toMatchObject({
    reason: 'maximalEffort',
    weightKg: 100,
  });
});

test.each([
  ['there is no history', [], { reps: 8 }],
  ['only warm-up sets were logged', [{ type: 'warmup', weightKg: 40, reps: 8 }], { reps: 8 }],
  ['the plan is already heavier', [{ weightKg: 100, reps: 8 }], { weightKg: 105, reps: 8 }],
  ['the rep range differs', [{ weightKg: 140, reps: 3 }], { reps: 12 }],
])('there is no hint when %s', (_, previousSets, plannedSet) => {
  expect(getHint(previousSets, { plannedSet })).toBeNull();
});

test('a hint applies to pending top sets only', () => {
  const sets = [
    { type: 'warmup', weightKg: 60 },
    { weightKg: 100 },
    { weightKg: 100 },
    { weightKg: 80 },
  ];
  const workout = completePlannedSet(
    buildActiveWorkout([buildExercise('squat-barbell', sets)]),
    0,
    1
  );

  expect(listHintedSetKeys(workout.exercises[0], [], { weightKg: 102.5 })).toEqual([2]);
});

test('a plan of 115 lb is not heavier than a logged 52.16 kg', () => {
  const plannedSet = { weightKg: toKilograms(115, 'imperial'), reps: 8 };

  const hint = getHint([{ weightKg: 52.16, reps: 8 }], { plannedSet, units: 'imperial' });

  expect(toDisplayWeight(hint.weightKg, 'imperial')).toBe(120);
});
