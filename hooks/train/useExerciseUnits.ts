import type { UnitSystem } from '@/domain/core/units';
import { useProfile } from '@/hooks/auth/useAccount';
import { setExerciseUnits, useTrainingSettingsStore } from '@/store/trainingSettings';

interface ExerciseUnits {
  units: UnitSystem;
  otherUnits: UnitSystem;
  switchUnits(): void;
}

/** Returns the units in which the sets of an exercise are typed. */
export function useExerciseUnits(exerciseId: string): ExerciseUnits {
  const profileUnits = useProfile().units;
  const units =
    useTrainingSettingsStore((state) => state.exerciseUnits[exerciseId]) ?? profileUnits;
  const otherUnits = units === 'metric' ? 'imperial' : 'metric';
  return {
    units,
    otherUnits,
    switchUnits: () =>
      setExerciseUnits(exerciseId, otherUnits === profileUnits ? null : otherUnits),
  };
}
