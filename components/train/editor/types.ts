import type { PersonalRecord } from '@/domain/activity/historyIndex';
import type { DraftEdit, SetLocation, SetValues } from '@/domain/train/draft';
import type { LoggedSet } from '@/domain/train/schemas';

interface RecordController {
  mode: 'routine' | 'log';
  applyEdit(edit: DraftEdit): void;
}

export interface WorkoutController {
  mode: 'workout';
  applyEdit(edit: DraftEdit): void;
  getPreviousSets(exerciseId: string): LoggedSet[];
  getStandingRecords(exerciseId: string): PersonalRecord[];
  completeSet(location: SetLocation, values: SetValues): void;
}

/** Connects the editor to its draft. Memoize it: a new object re-renders every exercise. */
export type DraftController = RecordController | WorkoutController;
