import { buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { copyRoutine, createPlanFromLog } from './routines';
import { routineSchema } from './schemas';
import { getStarterPlan, STARTER_ROUTINE_IDS } from './starterRoutines';

test('a plan from a log has its sets, and no exercise without sets', () => {
  const squat = buildExercise('squat-barbell', [{ weightKg: 100, reps: 5 }]);

  expect(createPlanFromLog(buildWorkout([buildExercise('plank', []), squat]), () => 90)).toEqual([
    squat,
  ]);
});

test('a copy of a routine with the longest name still ends with the suffix', () => {
  const { name } = copyRoutine({ name: 'x'.repeat(60) }, 'copy', '(copy)');

  expect(name).toBe(`${'x'.repeat(53)} (copy)`);
});

test.each(STARTER_ROUTINE_IDS)('the starter routine %s is valid', (starterId) => {
  expect(routineSchema.shape.exercises.safeParse(getStarterPlan(starterId)).success).toBe(true);
});
