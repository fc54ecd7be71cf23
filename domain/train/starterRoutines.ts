import { getCatalogueExercise } from './catalogue';
import { BLANK_VALUES, createExerciseEntry } from './draft';
import type { RoutineExercise } from './schemas';

interface StarterExercise {
  exerciseId: string;
  setCount: number;
  restSeconds: number;
  reps?: number;
  seconds?: number;
}

export const STARTER_ROUTINE_IDS = ['fullBody', 'push', 'pull', 'legs', 'noEquipment'] as const;
type StarterRoutineId = (typeof STARTER_ROUTINE_IDS)[number];

// They prescribe no weights: a workout takes those from the last time.
const STARTER_EXERCISES: Record<StarterRoutineId, StarterExercise[]> = {
  fullBody: [
    { exerciseId: 'squat-barbell', setCount: 3, reps: 5, restSeconds: 180 },
    { exerciseId: 'bench-press-barbell', setCount: 3, reps: 5, restSeconds: 180 },
    { exerciseId: 'bent-over-row-barbell', setCount: 3, reps: 8, restSeconds: 120 },
    { exerciseId: 'romanian-deadlift-barbell', setCount: 2, reps: 8, restSeconds: 120 },
    { exerciseId: 'plank', setCount: 3, seconds: 45, restSeconds: 60 },
  ],
  push: [
    { exerciseId: 'bench-press-barbell', setCount: 4, reps: 6, restSeconds: 180 },
    { exerciseId: 'overhead-press-barbell', setCount: 3, reps: 8, restSeconds: 120 },
    { exerciseId: 'incline-bench-press-dumbbell', setCount: 3, reps: 10, restSeconds: 90 },
    { exerciseId: 'lateral-raise-dumbbell', setCount: 3, reps: 15, restSeconds: 60 },
    { exerciseId: 'triceps-pushdown', setCount: 3, reps: 12, restSeconds: 60 },
  ],
  pull: [
    { exerciseId: 'deadlift-barbell', setCount: 2, reps: 5, restSeconds: 180 },
    { exerciseId: 'lat-pulldown-cable', setCount: 3, reps: 10, restSeconds: 90 },
    { exerciseId: 'seated-row-cable', setCount: 3, reps: 10, restSeconds: 90 },
    { exerciseId: 'face-pull-cable', setCount: 3, reps: 15, restSeconds: 60 },
    { exerciseId: 'bicep-curl-dumbbell', setCount: 3, reps: 12, restSeconds: 60 },
  ],
  legs: [
    { exerciseId: 'squat-barbell', setCount: 4, reps: 6, restSeconds: 180 },
    { exerciseId: 'romanian-deadlift-barbell', setCount: 3, reps: 8, restSeconds: 120 },
    { exerciseId: 'leg-press-machine', setCount: 3, reps: 12, restSeconds: 90 },
    { exerciseId: 'lying-leg-curl-machine', setCount: 3, reps: 12, restSeconds: 60 },
    { exerciseId: 'standing-calf-raise-machine', setCount: 4, reps: 12, restSeconds: 60 },
  ],
  noEquipment: [
    { exerciseId: 'squat-bodyweight', setCount: 3, reps: 15, restSeconds: 60 },
    { exerciseId: 'push-up', setCount: 3, reps: 10, restSeconds: 60 },
    { exerciseId: 'lunge-bodyweight', setCount: 3, reps: 12, restSeconds: 60 },
    { exerciseId: 'glute-bridge', setCount: 3, reps: 15, restSeconds: 45 },
    { exerciseId: 'plank', setCount: 3, seconds: 30, restSeconds: 45 },
  ],
};

export function getStarterPlan(starterId: StarterRoutineId): RoutineExercise[] {
  return STARTER_EXERCISES[starterId].map(({ exerciseId, setCount, restSeconds, ...values }) => {
    const exercise = getCatalogueExercise(exerciseId);
    return {
      ...createExerciseEntry(exercise),
      restSeconds,
      sets: Array.from({ length: setCount }, () => ({
        ...BLANK_VALUES,
        ...values,
        type: 'normal',
      })),
    };
  });
}
