import { sumCardioSets } from '@/domain/activity/totals';
import { RowError } from '@/domain/imports/rowProblem';
import { getGroupKey, validateCell, type Cell, type CellGetter } from '@/domain/imports/rows';
import {
  exerciseEntrySchema,
  MAX_EXERCISE_COUNT,
  MAX_SET_COUNT,
  workoutLogSchema,
  type LoggedSet,
} from '@/domain/train/schemas';
import type { HistoryField } from './columns';
import type { ImportedExercise, ImportedLog } from './importedLog';
import { readCount } from '@/domain/imports/quantities';
import { inferSport } from './sportNames';

const { shape } = exerciseEntrySchema;
const optionalKindSchema = shape.kind.nullable();
const cardioTotalsSchema = workoutLogSchema.pick({ distanceKm: true, movingSeconds: true });

/** Exports repeat a note on every row, or write it on only one. */
function mergeNote(note: string, cell: Cell): string {
  if (note.includes(cell.text)) return note;
  return validateCell(cell, shape.note, `${note}\n${cell.text}`);
}

/** Strong and Hevy write a line break in a note as a backslash and an n. */
function restoreLineBreaks<T extends { note: string }>(record: T): T {
  return { ...record, note: record.note.replaceAll('\\n', '\n').trim() };
}

function readExercise(getCell: CellGetter<HistoryField>): ImportedExercise {
  const kind = getCell('exerciseKind');
  const superset = getCell('supersetId');
  return {
    name: validateCell(getCell('exerciseName'), shape.name).replace(/\s+/g, ' '),
    exerciseId: getCell('exerciseId').text || null,
    kind: validateCell(kind, optionalKindSchema, kind.text || null),
    supersetId: validateCell(superset, shape.supersetId, readCount(superset)),
    note: '',
  };
}

/** Turns a workout that is only a run, ride or swim into an activity of that sport. */
function applyCardioSport(log: ImportedLog): ImportedLog {
  const [sport, ...otherSports] = new Set(log.exercises.map(({ name }) => inferSport(name)));
  const isCardio = log.sets.length > 0 && log.sets.every((set) => !set.reps);
  if (!sport || otherSports.length > 0 || !isCardio) return log;

  const totals = cardioTotalsSchema.safeParse(sumCardioSets(log.sets)).data;
  return { ...log, ...totals, sportType: sport };
}

/** Collects the rows of one workout. A rejected row changes nothing. */
export class LogBuilder {
  private readonly exerciseIndexesByKey = new Map<string, number>();

  constructor(private readonly log: ImportedLog) {}

  addRow(getCell: CellGetter<HistoryField>, sets: Omit<LoggedSet, 'exerciseIndex'>[]): void {
    const note = mergeNote(this.log.note, getCell('workoutNote'));
    if (sets.length > 0 || getCell('exerciseName').text !== '') this.addExerciseRow(getCell, sets);
    this.log.note = note;
  }

  buildLog(): ImportedLog {
    if (this.log.sourceId !== null) return this.log;
    const sets = [...this.log.sets].sort(
      (first, second) => first.exerciseIndex - second.exerciseIndex
    );
    const exercises = this.log.exercises.map(restoreLineBreaks);
    return applyCardioSport({ ...restoreLineBreaks(this.log), exercises, sets });
  }

  private addExerciseRow(
    getCell: CellGetter<HistoryField>,
    sets: Omit<LoggedSet, 'exerciseIndex'>[]
  ): void {
    const { exercises } = this.log;
    const keyCells = [getCell('exerciseNumber'), getCell('exerciseName'), getCell('supersetId')];
    const key = getGroupKey(keyCells);
    const exerciseIndex = this.exerciseIndexesByKey.get(key) ?? exercises.length;
    if (exerciseIndex >= MAX_EXERCISE_COUNT || this.log.sets.length + sets.length > MAX_SET_COUNT) {
      throw new RowError('workout_too_large');
    }

    const exercise = exercises[exerciseIndex] ?? readExercise(getCell);
    exercise.note = mergeNote(exercise.note, getCell('exerciseNote'));
    exercises[exerciseIndex] = exercise;
    this.exerciseIndexesByKey.set(key, exerciseIndex);
    this.log.sets.push(...sets.map((set) => ({ exerciseIndex, ...set })));
  }
}
