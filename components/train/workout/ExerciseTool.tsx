import type { ReactNode } from 'react';
import type { WorkoutController } from '@/components/train/editor/types';
import type { UnitSystem } from '@/domain/core/units';
import type { DraftExercise } from '@/domain/train/draft';
import type { ResolvedSet } from '@/domain/train/setDefaults';
import { useExercises } from '@/hooks/train/useExercises';
import { PlateCalculatorButton } from './PlateCalculatorButton';
import { StopwatchButton } from './StopwatchButton';

interface ExerciseToolProps {
  exercise: DraftExercise;
  resolvedSets: ResolvedSet[];
  units: UnitSystem;
  controller: WorkoutController;
}

/** The stopwatch or the plate calculator for the next set, if the exercise has use for one. */
export function ExerciseTool({
  exercise,
  resolvedSets,
  units,
  controller,
}: ExerciseToolProps): ReactNode {
  const equipment = useExercises().findExercise(exercise.exerciseId)?.equipment;
  const nextSet = resolvedSets.find(({ set }) => !set.isCompleted);

  if (exercise.kind === 'timed' && nextSet) {
    const location = { exerciseKey: exercise.key, setKey: nextSet.set.key };
    return (
      <StopwatchButton
        resolvedSet={nextSet}
        onStop={(seconds) => controller.completeSet(location, { ...nextSet.values, seconds })}
      />
    );
  }
  if (exercise.kind === 'weighted' && (equipment === 'barbell' || equipment === 'machine')) {
    const weightKg = (nextSet ?? resolvedSets.at(-1))?.values.weightKg ?? null;
    return <PlateCalculatorButton weightKg={weightKg} units={units} />;
  }
  return null;
}
