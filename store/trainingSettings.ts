import { omit } from 'es-toolkit/object';
import type { UnitSystem } from '@/domain/core/units';
import { DEFAULT_BARBELL_SETUPS, type BarbellSetup } from '@/domain/train/plates';
import { DEFAULT_REST_SECONDS } from '@/domain/train/routines';
import { createAccountStore } from './createAccountStore';

interface TrainingSettings {
  /** By exercise ID, for equipment that is marked in other units than the profile's. */
  exerciseUnits: Record<string, UnitSystem>;
  /** By exercise ID: the last chosen rest time, for an exercise that comes without a routine. */
  restSeconds: Record<string, number>;
  barbellSetups: Record<UnitSystem, BarbellSetup>;
}

export const useTrainingSettingsStore = createAccountStore<TrainingSettings>({
  name: 'trainingSettings',
  version: 1,
  initialState: { exerciseUnits: {}, restSeconds: {}, barbellSetups: DEFAULT_BARBELL_SETUPS },
});

/** With null `units`, the exercise follows the profile again. */
export function setExerciseUnits(exerciseId: string, units: UnitSystem | null): void {
  useTrainingSettingsStore.setState(({ exerciseUnits }) => ({
    exerciseUnits: units
      ? { ...exerciseUnits, [exerciseId]: units }
      : omit(exerciseUnits, [exerciseId]),
  }));
}

export function getUsualRestSeconds(exerciseId: string): number {
  return useTrainingSettingsStore.getState().restSeconds[exerciseId] ?? DEFAULT_REST_SECONDS;
}

export function setUsualRestSeconds(exerciseId: string, seconds: number): void {
  useTrainingSettingsStore.setState(({ restSeconds }) => ({
    restSeconds: { ...restSeconds, [exerciseId]: seconds },
  }));
}

export function updateBarbellSetup(units: UnitSystem, changes: Partial<BarbellSetup>): void {
  useTrainingSettingsStore.setState(({ barbellSetups }) => ({
    barbellSetups: { ...barbellSetups, [units]: { ...barbellSetups[units], ...changes } },
  }));
}
