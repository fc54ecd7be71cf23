import { buildExercise } from '@/dev/fixtures/train';
import {
  buildActiveWorkout,
  buildStraightSets,
  completePlannedSet,
  WORKOUT_START_TIME,
} from '@/test/support/workouts';
import { adjustRest, findNextExercise, getRemainingSeconds } from './rest';

describe('a rest of 120 s', () => {
  const workout = buildActiveWorkout([
    buildStraightSets('pull-up', 2, { reps: 8 }, { restSeconds: 120 }),
  ]);
  const { rest } = completePlannedSet(workout, 0, 0);

  test('has 20 s left after 100 s', () => {
    expect(getRemainingSeconds(rest, WORKOUT_START_TIME + 100_000)).toBe(20);
  });

  test('ends 15 s later when extended', () => {
    expect(adjustRest(rest, 15, WORKOUT_START_TIME).endsAt).toBe(WORKOUT_START_TIME + 135_000);
  });

  test('ends when shortened by more than is left', () => {
    expect(adjustRest(rest, -15, WORKOUT_START_TIME + 110_000)).toBeNull();
  });
});

test('no rest starts when the rest time is zero', () => {
  const workout = buildActiveWorkout([
    buildStraightSets('pull-up', 2, { reps: 8 }, { restSeconds: 0 }),
  ]);

  expect(completePlannedSet(workout, 0, 0).rest).toBeNull();
});

test('the rest after a warm-up set is at most a minute', () => {
  const workout = buildActiveWorkout([
    buildStraightSets('pull-up', 2, { type: 'warmup', reps: 3 }, { restSeconds: 180 }),
  ]);

  expect(completePlannedSet(workout, 0, 0).rest.durationSeconds).toBe(60);
});

test('no rest starts before a drop set', () => {
  const workout = buildActiveWorkout([buildExercise('pull-up', [{ reps: 8 }, { type: 'drop' }])]);

  expect(completePlannedSet(workout, 0, 0).rest).toBeNull();
});

describe('a superset', () => {
  const workout = buildActiveWorkout([
    buildStraightSets('pull-up', 3, { reps: 8 }, { supersetId: 0, restSeconds: 120 }),
    buildStraightSets('push-up', 1, { reps: 15 }, { supersetId: 0, restSeconds: 60 }),
  ]);
  const afterFirstRound = completePlannedSet(completePlannedSet(workout, 0, 0), 1, 0);

  test.each([0, 1])('has no rest when exercise %d opens the round', (exerciseKey) => {
    expect(completePlannedSet(workout, exerciseKey, 0).rest).toBeNull();
  });

  test('rests after the round, for the longest time of its members', () => {
    expect(afterFirstRound.rest.durationSeconds).toBe(120);
  });

  test('continues with its first exercise after the rest', () => {
    const { exercises, rest } = afterFirstRound;

    expect(findNextExercise(exercises, rest).exerciseId).toBe('pull-up');
  });

  test('does not wait for a member that has no sets left', () => {
    expect(completePlannedSet(afterFirstRound, 0, 1).rest).not.toBeNull();
  });
});

test('the next exercise is a later one, not one that was skipped', () => {
  const plan = ['pull-up', 'push-up', 'sit-up'].map((id) => buildStraightSets(id, 1, { reps: 8 }));
  const { exercises, rest } = completePlannedSet(buildActiveWorkout(plan), 1, 0);

  expect(findNextExercise(exercises, rest).exerciseId).toBe('sit-up');
});
