import { buildStraightSets } from '@/test/support/workouts';
import { BLANK_VALUES, createDraftFromPlan } from './draft';
import { findDraftIssue, findResultIssue, findValueIssue } from './validation';

test.each([
  ['weightKg', NaN, 'notNumber'],
  ['weightKg', -5, 'negative'],
  ['weightKg', 1001, 'tooLarge'],
  ['reps', 7.5, 'notInteger'],
  ['distanceKm', 5000, 'tooLarge'],
])('%s of %d is rejected as %s', (field, value, code) => {
  expect(findValueIssue({ ...BLANK_VALUES, [field]: value })).toEqual({ field, code });
});

test('a planned set may be blank', () => {
  expect(findValueIssue(BLANK_VALUES)).toBeNull();
});

test('a logged set needs more than a weight', () => {
  const issue = findResultIssue({ ...BLANK_VALUES, weightKg: 60 }, ['weightKg', 'reps']);

  expect(issue).toEqual({ field: 'reps', code: 'missing' });
});

test('a logged run may have a time without a distance', () => {
  expect(findResultIssue({ ...BLANK_VALUES, seconds: 600 }, ['distanceKm', 'seconds'])).toBeNull();
});

test.each([
  ['noExercises', []],
  ['tooManyExercises', Array(101).fill(buildStraightSets('pull-up', 1, {}))],
  ['tooManySets', Array(11).fill(buildStraightSets('pull-up', 50, {}))],
  ['invalidSet', [buildStraightSets('pull-up', 1, { reps: -1 })]],
])('a draft is rejected with %s', (code, plan) => {
  expect(findDraftIssue(createDraftFromPlan(plan))).toMatchObject({ code });
});
