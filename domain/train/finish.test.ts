import { HOUR_MS, MINUTE_MS } from '@/domain/core/time';
import {
  buildActiveWorkout,
  buildStraightSets,
  completePlannedSet,
  WORKOUT_START_TIME,
} from '@/test/support/workouts';
import {
  completePendingSets,
  createLogFromWorkout,
  estimateDurationSeconds,
  getRoutineUpdate,
  isDurationImplausible,
  needsFinishReview,
} from './finish';
import { getSetProgress } from './workout';

const routine = {
  id: 'routine',
  exercises: [
    buildStraightSets('pull-up', 1, {}),
    buildStraightSets('squat-barbell', 2, { weightKg: 100, reps: 5 }),
  ],
};
const workout = buildActiveWorkout(routine.exercises);
const lastSetTime = WORKOUT_START_TIME + 50 * MINUTE_MS;
const afterOneSet = completePlannedSet(workout, 1, 0, { now: lastSetTime });

describe('the log', () => {
  test('holds only completed sets and their exercises', () => {
    expect(createLogFromWorkout(afterOneSet, 3000)).toMatchObject({
      exercises: [{ exerciseId: 'squat-barbell' }],
      sets: [{ exerciseIndex: 0, weightKg: 100, reps: 5 }],
    });
  });

  test('has the ID of the workout, however often it is created', () => {
    expect(createLogFromWorkout(afterOneSet, 3000).id).toBe(workout.id);
  });

  test('is dated in the time zone where the workout started', () => {
    const tokyoWorkout = { ...afterOneSet, utcOffsetMinutes: 540 };

    expect(createLogFromWorkout(tokyoWorkout, 3000).date).toBe('2027-03-02');
  });
});

describe('the duration', () => {
  test('is plausible shortly after the last set', () => {
    expect(isDurationImplausible(afterOneSet, lastSetTime + 10 * MINUTE_MS)).toBe(false);
  });

  test('is implausible more than an hour after the last set', () => {
    expect(isDurationImplausible(afterOneSet, lastSetTime + 61 * MINUTE_MS)).toBe(true);
  });

  test('is implausible beyond three hours', () => {
    expect(isDurationImplausible(workout, WORKOUT_START_TIME + 3 * HOUR_MS + 1)).toBe(true);
  });

  test('is estimated from the last completed set', () => {
    expect(estimateDurationSeconds(afterOneSet)).toBe(50 * 60);
  });
});

test('pending sets need a review before finishing', () => {
  expect(needsFinishReview(afterOneSet, lastSetTime)).toBe(true);
});

test('completing the pending sets skips one that has no values', () => {
  const exercises = completePendingSets(workout.exercises, () => []);

  expect(getSetProgress(exercises)).toEqual({ completedCount: 2, totalCount: 3 });
});

describe('the routine update', () => {
  test('is null when sets were completed as planned or skipped', () => {
    expect(getRoutineUpdate(routine, afterOneSet)).toBeNull();
  });

  test('takes changed values and keeps skipped sets as planned', () => {
    const update = getRoutineUpdate(routine, completePlannedSet(workout, 1, 0, { weightKg: 105 }));

    expect(update.exercises[1].sets.map((set) => set.weightKg)).toEqual([105, 100]);
  });
});
