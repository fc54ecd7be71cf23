import { memoize } from 'es-toolkit/function';
import { normalizeTitle } from '@/domain/imports/columns';
import { validateCell, type Cell, type CellGetter } from '@/domain/imports/rows';
import { loggedSetSchema, type LoggedSet, type SetType } from '@/domain/train/schemas';
import type { HistoryField } from './columns';
import { readDuration } from './durations';
import type { MeasureReader } from './MeasureReader';
import { readCount } from '@/domain/imports/quantities';

const SET_TYPE_PATTERNS: [SetType, RegExp][] = [
  ['normal', /^([\d ]*|normal|regular|working( set)?)$/],
  ['warmup', /^(w|warm ?up( set)?)$/],
  ['drop', /^(d|drop ?(set)?)$/],
  ['failure', /^(f|failure( set)?)$/],
];

type SetValues = Omit<LoggedSet, 'exerciseIndex' | 'type'>;

export interface MeasureReaders {
  weights: MeasureReader;
  distances: MeasureReader;
}

export const findSetType = memoize((label: string): SetType | undefined => {
  const normalizedLabel = normalizeTitle(label.toLowerCase());
  return SET_TYPE_PATTERNS.find(([, pattern]) => pattern.test(normalizedLabel))?.[0];
});

/** Hevy has a column for the type; Strong writes it in place of the set's number. */
export function getSetLabel(getCell: CellGetter<HistoryField>): Cell {
  const typeCell = getCell('setType');
  return typeCell.text === '' ? getCell('setOrder') : typeCell;
}

/** Other apps write 0 for a value that does not apply; `keepsZeros` is for our own export. */
export function readSetValues(
  getCell: CellGetter<HistoryField>,
  { weights, distances }: MeasureReaders,
  keepsZeros: boolean
): SetValues {
  function readValue(
    field: HistoryField,
    property: keyof SetValues,
    readCell: (cell: Cell) => number | null
  ): number | null {
    const cell = getCell(field);
    if (cell.text === '') return null;
    const value = readCell(cell);
    return validateCell(cell, loggedSetSchema.shape[property], keepsZeros ? value : value || null);
  }

  const values = {
    weightKg: readValue('weight', 'weightKg', (cell) =>
      weights.readMeasure(cell, getCell('weightUnit'))
    ),
    reps: readValue('reps', 'reps', readCount),
    distanceKm: readValue('distance', 'distanceKm', (cell) =>
      distances.readMeasure(cell, getCell('distanceUnit'))
    ),
    seconds: readValue('seconds', 'seconds', readDuration),
    rpe: readValue('rpe', 'rpe', readCount),
  };
  const hasResult = Boolean(values.reps || values.distanceKm || values.seconds);
  // Without another result, 0 reps is a failed attempt.
  return hasResult ? values : { ...values, reps: readCount(getCell('reps')) };
}

/** Strong writes rest timers and notes as rows with no load, and a translated word as set number. */
export function isAnnotationRow(getCell: CellGetter<HistoryField>, values: SetValues): boolean {
  const isWord = /^\D{2,}$/.test(getCell('setOrder').text);
  return isWord && !values.weightKg && !values.reps && !values.distanceKm;
}
