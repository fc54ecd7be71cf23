import { sortBy } from 'es-toolkit/array';
import { DateTime } from 'luxon';
import { getLogTimeZone } from '@/domain/activity/logTimes';
import { formatCsv, type CsvCell } from '@/domain/core/csv';
import { listEntrySets } from '@/domain/train/listEntrySets';
import type { WorkoutLog } from '@/domain/train/schemas';

const HEADER = [
  'Date',
  'Workout Name',
  'Sport',
  'Duration (sec)',
  'Moving Time (sec)',
  'Total Distance (km)',
  'Calories',
  'Exercise #',
  'Exercise Name',
  'Set Type',
  'Weight (kg)',
  'Reps',
  'Distance (km)',
  'Seconds',
  'RPE',
  'Superset',
  'Notes',
  'Workout Notes',
  'Exercise Kind',
  'Exercise ID',
  'Routine ID',
  'Route Outline',
  'Rallyset ID',
] as const;

type ExportRow = Partial<Record<(typeof HEADER)[number], CsvCell>>;

function listExerciseRows(log: WorkoutLog): ExportRow[] {
  return log.exercises.flatMap((exercise, index) => {
    const exerciseRow: ExportRow = {
      'Exercise #': index + 1,
      'Exercise Name': exercise.name,
      'Exercise Kind': exercise.kind,
      'Exercise ID': exercise.exerciseId,
      Superset: exercise.supersetId,
      Notes: exercise.note,
    };
    const setRows = listEntrySets(log, index).map((set) => ({
      ...exerciseRow,
      'Set Type': set.type,
      'Weight (kg)': set.weightKg,
      Reps: set.reps,
      'Distance (km)': set.distanceKm,
      Seconds: set.seconds,
      RPE: set.rpe,
    }));
    return setRows.length > 0 ? setRows : [exerciseRow];
  });
}

function listLogRows(log: WorkoutLog): ExportRow[] {
  const start = DateTime.fromMillis(log.startedAt, { zone: getLogTimeZone(log) });
  const logRow: ExportRow = {
    Date: start.toISO({ suppressMilliseconds: true }),
    'Workout Name': log.name,
    Sport: log.sportType,
    'Duration (sec)': log.durationSeconds,
    'Moving Time (sec)': log.movingSeconds,
    'Total Distance (km)': log.distanceKm,
    Calories: log.kcal,
    'Workout Notes': log.note,
    'Routine ID': log.routineId,
    'Route Outline': log.routeOutline,
    'Rallyset ID': log.id,
  };
  const exerciseRows = listExerciseRows(log).map((row) => ({ ...logRow, ...row }));
  return exerciseRows.length > 0 ? exerciseRows : [logRow];
}

/** Writes one row for each set, or one for an activity, in unrounded metric units. */
export function exportHistory(logs: WorkoutLog[]): string {
  const rows = sortBy(logs, ['startedAt']).flatMap(listLogRows);
  return formatCsv(
    [...HEADER],
    rows.map((row) => HEADER.map((title) => row[title] ?? null))
  );
}
