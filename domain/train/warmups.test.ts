import { buildExercise } from '@/dev/fixtures/train';
import { toDisplayWeight, toKilograms } from '@/domain/core/units';
import { createDraftFromPlan } from './draft';
import { resolveSets } from './setDefaults';
import { buildWarmupRamp } from './warmups';

function buildSets(sets) {
  const [exercise] = createDraftFromPlan([buildExercise('squat-barbell', sets)]);
  return resolveSets(exercise);
}

test('rises through 40, 60 and 80% of the heaviest set', () => {
  const sets = buildSets([{ weightKg: 90 }, { weightKg: 100 }]);

  expect(buildWarmupRamp(sets, 'metric', 20)).toEqual([
    { weightKg: 40, reps: 8 },
    { weightKg: 60, reps: 5 },
    { weightKg: 80, reps: 3 },
  ]);
});

test('rounds to 5 lb in imperial units', () => {
  const sets = buildSets([{ weightKg: toKilograms(185, 'imperial') }]);

  const ramp = buildWarmupRamp(sets, 'imperial', 45);

  expect(ramp.map(({ weightKg }) => toDisplayWeight(weightKg, 'imperial'))).toEqual([75, 110, 150]);
});

test('merges the steps that are lighter than the bar', () => {
  const ramp = buildWarmupRamp(buildSets([{ weightKg: 30 }]), 'metric', 20);

  expect(ramp.map(({ weightKg }) => weightKg)).toEqual([20, 25]);
});

test.each([
  ['no weight', [{ reps: 5 }]],
  ['only the bar', [{ weightKg: 20 }]],
  ['a warm-up set', [{ type: 'warmup', weightKg: 60 }, { weightKg: 100 }]],
])('is empty for an exercise with %s', (_, sets) => {
  expect(buildWarmupRamp(buildSets(sets), 'metric', 20)).toEqual([]);
});
