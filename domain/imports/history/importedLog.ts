import { sumBy } from 'es-toolkit/math';
import type { DateRange } from '@/domain/core/time';
import type { RecordDraft } from '@/domain/sync/schemas';
import type { ExerciseEntry, ExerciseKind, WorkoutLog } from '@/domain/train/schemas';

/** An exercise as the file names it. Only Rallyset's own export has an ID and a kind. */
export interface ImportedExercise extends Omit<ExerciseEntry, 'exerciseId' | 'kind'> {
  exerciseId: string | null;
  kind: ExerciseKind | null;
}

/** A log as read from a file, before it is matched with an account's history and exercises. */
export interface ImportedLog extends Omit<
  RecordDraft<WorkoutLog>,
  'id' | 'importId' | 'exercises'
> {
  /** The log's ID in Rallyset's own export. */
  sourceId: string | null;
  exercises: ImportedExercise[];
}

export function countSets(logs: Pick<WorkoutLog, 'sets'>[]): number {
  return sumBy(logs, (log) => log.sets.length);
}

export function getDateRange(logs: Pick<WorkoutLog, 'date'>[]): DateRange | null {
  const dates = logs.map((log) => log.date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}
