import { chooseTip } from './tips';

const MEAL = { grams: 100, kcalPer100g: 165, proteinPer100g: 30, carbsPer100g: 0, fatPer100g: 4 };

/** Days are days of March 2027, which starts on a Monday. */
function chooseTipOn(day, workoutDays, { todayMeals = [], ...goal } = {}) {
  const toDate = (dayOfMonth) => `2027-03-${String(dayOfMonth).padStart(2, '0')}`;
  return chooseTip({
    today: toDate(day),
    goal: { proteinG: 100, weeklyWorkouts: 3, targetWeightKg: null, ...goal },
    workouts: workoutDays.map((workoutDay) => ({ date: toDate(workoutDay) })),
    weights: [],
    todayMeals,
  });
}

test('a user without workouts is invited to start', () => {
  expect(chooseTipOn(10, [])).toEqual({ kind: 'firstWorkout' });
});

test('more than a week without a workout suggests an easy return', () => {
  expect(chooseTipOn(10, [2])).toEqual({ kind: 'comeback' });
});

test('four consecutive training days suggest rest', () => {
  expect(chooseTipOn(10, [7, 8, 9, 10])).toEqual({ kind: 'rest' });
});

test('a training day with little protein names the gap', () => {
  expect(chooseTipOn(10, [10], { todayMeals: [MEAL] })).toEqual({ kind: 'protein', count: 70 });
});

test('a user who logs no meals gets no protein tip', () => {
  expect(chooseTipOn(10, [10]).kind).not.toBe('protein');
});

test('a target weight without a recent entry suggests a weigh-in', () => {
  expect(chooseTipOn(10, [9], { targetWeightKg: 70 })).toEqual({ kind: 'weighIn' });
});

test('only workouts since Monday count toward the weekly goal', () => {
  expect(chooseTipOn(10, [7, 8])).toEqual({ kind: 'workoutsLeft', count: 2 });
});

test('a met weekly goal is acknowledged', () => {
  expect(chooseTipOn(13, [8, 10, 12])).toEqual({ kind: 'weeklyGoalMet' });
});

test('three workouts are not requested on a Sunday', () => {
  expect(chooseTipOn(14, [7])).toEqual({ kind: 'consistency' });
});
