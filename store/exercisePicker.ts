import { create } from 'zustand';
import type { Exercise } from '@/domain/train/schemas';

export interface ExerciseRequest {
  /** `add` allows several exercises; `replace` ends with the first. */
  purpose: 'add' | 'replace';
  /** Called once for each chosen exercise, in the order of selection. */
  onPick(exercise: Exercise): void;
}

/** Holds the callback of the editor that opened the picker, since a route param cannot. */
export const useExercisePickerStore = create<{ request: ExerciseRequest | null }>(() => ({
  request: null,
}));
