import { buildExercise } from '@/dev/fixtures/train';
import { buildActiveWorkout } from '@/test/support/workouts';
import { updateSet } from './editing';
import { resolveSets } from './setDefaults';

function resolveField(field, { plannedSets, previousSets = [], firstSetChanges = {} }) {
  const { exercises } = buildActiveWorkout([buildExercise('squat-barbell', plannedSets)]);
  const [exercise] = updateSet({ exerciseKey: 0, setKey: 0 }, firstSetChanges)(exercises);
  return resolveSets(exercise, buildExercise('squat-barbell', previousSets).sets).map(
    ({ values }) => values[field]
  );
}

test('the plan takes precedence over the last performance', () => {
  const sets = { plannedSets: [{ weightKg: 100 }], previousSets: [{ weightKg: 90 }] };

  expect(resolveField('weightKg', sets)).toEqual([100]);
});

test('the last performance fills what the plan leaves blank', () => {
  const sets = { plannedSets: [{}, {}], previousSets: [{ weightKg: 80 }, { weightKg: 90 }] };

  expect(resolveField('weightKg', sets)).toEqual([80, 90]);
});

test('a working set is never matched with a previous warm-up set', () => {
  const previousSets = [{ type: 'warmup', weightKg: 40 }, { weightKg: 90 }];

  expect(resolveField('weightKg', { plannedSets: [{}], previousSets })).toEqual([90]);
});

test('a changed weight carries only through sets that were planned at the same weight', () => {
  const plannedSets = [{ weightKg: 100 }, { weightKg: 100 }, { weightKg: 80 }];

  expect(resolveField('weightKg', { plannedSets, firstSetChanges: { weightKg: 105 } })).toEqual([
    105, 105, 80,
  ]);
});

test('missed reps do not lower the next planned set', () => {
  const plannedSets = [{ reps: 8 }, { reps: 8 }];

  expect(resolveField('reps', { plannedSets, firstSetChanges: { reps: 6 } })).toEqual([6, 8]);
});

test('a blank set repeats only a preceding set of its own type', () => {
  const plannedSets = [{}, {}, { type: 'failure' }];

  expect(resolveField('reps', { plannedSets, firstSetChanges: { reps: 10 } })).toEqual([
    10,
    10,
    null,
  ]);
});

test('a completed set takes no default', () => {
  const sets = { plannedSets: [{ weightKg: 100 }], firstSetChanges: { isCompleted: true } };

  expect(resolveField('weightKg', sets)).toEqual([null]);
});
