import { omit } from 'es-toolkit/object';
import { buildLogTimes, getLogTimeZone, resolveEditedStart } from '@/domain/activity/logTimes';
import { sumCardioSets } from '@/domain/activity/totals';
import { toLocalTime, toTimestamp } from '@/domain/core/time';
import {
  createDraftSet,
  listSetFields,
  toExerciseEntry,
  toPlannedSet,
  type DraftExercise,
} from './draft';
import type { LogForm } from './forms';
import { listEntrySets } from './listEntrySets';
import type { WorkoutLog } from './schemas';
import { applySetDefaults } from './setDefaults';

export function createDraftFromLog(log: WorkoutLog): DraftExercise[] {
  return log.exercises.map((entry, key) => {
    const sets = listEntrySets(log, key).map((set, setKey) =>
      createDraftSet(setKey, { ...omit(set, ['exerciseIndex']), isCompleted: true })
    );
    return { ...entry, key, restSeconds: 0, fields: listSetFields(entry.kind, sets), sets };
  });
}

/** Marks the sets that were added to a finished workout as completed, with their defaults. */
export function completeAddedSets(exercise: DraftExercise): DraftExercise {
  const { sets } = applySetDefaults(exercise);
  return { ...exercise, sets: sets.map((set) => ({ ...set, isCompleted: true })) };
}

export function toLogContent(exercises: DraftExercise[]): Pick<WorkoutLog, 'exercises' | 'sets'> {
  return {
    exercises: exercises.map(toExerciseEntry),
    sets: exercises.flatMap(({ sets }, exerciseIndex) =>
      sets.map((set) => ({ ...toPlannedSet(set), exerciseIndex, rpe: set.rpe }))
    ),
  };
}

export function toLogForm(log: WorkoutLog): LogForm {
  return {
    name: log.name ?? '',
    note: log.note,
    date: log.date,
    time: toLocalTime(log.startedAt, getLogTimeZone(log)),
    durationSeconds: log.durationSeconds,
  };
}

export function applyLogEdits(
  log: WorkoutLog,
  form: LogForm,
  exercises: DraftExercise[]
): WorkoutLog {
  const timeZone = getLogTimeZone(log);
  const typedStart = toTimestamp(form.date, form.time, timeZone);
  const startedAt = resolveEditedStart(log.startedAt, typedStart);
  const content = toLogContent(exercises);
  // An imported run, ride or swim also holds the totals of its sets.
  const hasCardioTotals = log.distanceKm !== null || log.movingSeconds !== null;
  return {
    ...log,
    ...buildLogTimes(startedAt, form.durationSeconds, timeZone),
    ...content,
    ...(hasCardioTotals && sumCardioSets(content.sets)),
    name: form.name || null,
    note: form.note,
  };
}
