import { buildActivity, buildExercise, buildWorkout } from '@/dev/fixtures/train';
import { countSetsByMuscle, sumLogs } from './totals';

const BENCH_PRESS = buildExercise('bench-press-barbell', [
  { type: 'warmup', weightKg: 20, reps: 10 },
  { weightKg: 60, reps: 5 },
  { type: 'drop', weightKg: 40, reps: 5 },
]);

test('totals add activities and workouts, without warm-up sets', () => {
  const run = buildActivity({ durationSeconds: 1477, distanceKm: 5 });
  const rowing = buildExercise('rowing-machine', [{ distanceKm: 2, seconds: 480 }]);
  const workout = buildWorkout([BENCH_PRESS, rowing], { durationSeconds: 3600 });

  expect(sumLogs([run, workout])).toEqual({
    workoutCount: 2,
    durationMin: 85,
    distanceKm: 7,
    volumeKg: 500,
  });
});

test('a working set counts in full for its primary muscle, and half for the others', () => {
  const findExercise = () => ({ muscles: ['chest', 'triceps'] });

  expect(countSetsByMuscle([buildWorkout([BENCH_PRESS])], findExercise)).toEqual([
    { muscle: 'chest', setCount: 2 },
    { muscle: 'triceps', setCount: 1 },
  ]);
});

test('the sets of a deleted exercise count as other', () => {
  expect(countSetsByMuscle([buildWorkout([BENCH_PRESS])], () => null)).toEqual([
    { muscle: 'other', setCount: 2 },
  ]);
});
