import { groupBy } from 'es-toolkit/array';
import { MINUTE_MS } from '@/domain/core/time';
import type { RecordDraft } from '@/domain/sync/schemas';
import type { Exercise, Routine, WorkoutLog } from '@/domain/train/schemas';
import { ExerciseMatcher } from './ExerciseMatcher';
import type { ImportedLog } from './importedLog';

export interface TrainingRecords {
  userId: string;
  logs: WorkoutLog[];
  routines: Routine[];
  customExercises: Exercise[];
}

export interface HistoryImportPlan {
  newLogs: Omit<RecordDraft<WorkoutLog>, 'importId'>[];
  newExercises: Exercise[];
  knownLogCount: number;
}

/** An import is identified by the time at which it ran. */
export interface PastImport {
  importedAt: number;
  logs: WorkoutLog[];
}

function getImportedIdPrefix(userId: string): string {
  return `${userId}_import_`;
}

/** Strong and Hevy state a wall-clock time, whereas a GPX file states a time in UTC. */
function getStartKey({ startedAt, utcOffsetMinutes, exercises }: ImportedLog): string {
  const utcMinute = Math.floor(startedAt / MINUTE_MS);
  return exercises.length > 0 ? `workout_${utcMinute + utcOffsetMinutes}` : `activity_${utcMinute}`;
}

/**
 * Derives IDs from the minute of the start. The same workout therefore has the same ID
 * in a later export, after a rename, and on a device in another time zone.
 */
function assignLogIds(logs: ImportedLog[], userId: string): (ImportedLog & { id: string })[] {
  const countsByKey = new Map<string, number>();
  return logs.map((log) => {
    const key = getStartKey(log);
    const occurrence = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, occurrence);
    return { ...log, id: `${getImportedIdPrefix(userId)}${key}_${occurrence}` };
  });
}

/** Selects the logs that the history lacks, and resolves their exercises. */
export function planHistoryImport(
  importedLogs: ImportedLog[],
  { userId, logs, customExercises }: TrainingRecords
): HistoryImportPlan {
  const knownIds = new Set<string | null>(logs.map((log) => log.id));
  const matcher = new ExerciseMatcher(getImportedIdPrefix(userId), customExercises, importedLogs);

  const newLogs = assignLogIds(importedLogs, userId)
    .filter(({ id, sourceId }) => !knownIds.has(id) && !knownIds.has(sourceId))
    .map(({ sourceId, ...log }) => ({
      ...log,
      exercises: log.exercises.map((entry) => {
        const { id, name, kind } = matcher.matchExercise(entry);
        return { ...entry, exerciseId: id, name, kind: entry.kind ?? kind };
      }),
    }));

  return {
    newLogs,
    newExercises: matcher.createdExercises,
    knownLogCount: importedLogs.length - newLogs.length,
  };
}

export function listPastImports(logs: WorkoutLog[]): PastImport[] {
  const logsByImport = groupBy(
    logs.filter((log) => log.importId !== null),
    (log) => String(log.importId)
  );
  return Object.entries(logsByImport)
    .map(([importId, importedLogs]) => ({ importedAt: Number(importId), logs: importedLogs }))
    .sort((first, second) => second.importedAt - first.importedAt);
}

/** Lists the exercises that imports created and that nothing uses once `removedLogs` are gone. */
export function listOrphanedExerciseIds(
  removedLogs: WorkoutLog[],
  { userId, logs, routines, customExercises }: TrainingRecords
): string[] {
  const removedIds = new Set(removedLogs.map((log) => log.id));
  const remainingRecords = [...logs.filter((log) => !removedIds.has(log.id)), ...routines];
  const usedIds = new Set(
    remainingRecords.flatMap(({ exercises }) => exercises.map((entry) => entry.exerciseId))
  );
  return customExercises
    .map(({ id }) => id)
    .filter((id) => id.startsWith(getImportedIdPrefix(userId)) && !usedIds.has(id));
}
