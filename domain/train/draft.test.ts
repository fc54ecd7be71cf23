import { toDisplayWeight, toKilograms } from '@/domain/core/units';
import { buildStraightSets } from '@/test/support/workouts';
import { createDraftFromPlan, toRoutineExercise } from './draft';
import { routineExerciseSchema } from './schemas';
import { applySetDefaults } from './setDefaults';

test('233 lb is unchanged after a routine is opened and saved ten times', () => {
  let exercise = buildStraightSets('squat-barbell', 1, { weightKg: toKilograms(233, 'imperial') });

  for (let saveCount = 0; saveCount < 10; saveCount++) {
    const [draft] = createDraftFromPlan([exercise]);
    exercise = routineExerciseSchema.parse(toRoutineExercise(applySetDefaults(draft)));
  }

  expect(toDisplayWeight(exercise.sets[0].weightKg, 'imperial')).toBe(233);
});
