import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { ColumnMapping } from '@/domain/imports/columns';
import { createDateReader } from '@/domain/imports/dates';
import type { ImportAnswers, Reading } from '@/domain/imports/reading';
import type { RowProblem } from '@/domain/imports/rowProblem';
import {
  getGroupKey,
  listDistinctTexts,
  readRows,
  validateCell,
  type CellGetter,
} from '@/domain/imports/rows';
import { parseTable, type Table } from '@/domain/imports/table';
import type { LoggedSet } from '@/domain/train/schemas';
import { guessHistoryColumns, type HistoryField } from './columns';
import type { ImportedLog } from './importedLog';
import { LogBuilder } from './LogBuilder';
import { MeasureReader } from './MeasureReader';
import { inferDecimalMark, KG_PER_UNIT, KM_PER_UNIT, readCount } from '@/domain/imports/quantities';
import { readLogFields } from './readLogFields';
import { findSetType, getSetLabel, isAnnotationRow, readSetValues } from './readSet';

const setCountSchema = z.int().min(1).max(50);

interface HistoryOptions {
  /** The zone of dates that have no UTC offset. */
  timeZone: string;
  now: number;
  answers: ImportAnswers;
}

export function parseHistoryTable(text: string): Table {
  return parseTable(text, guessHistoryColumns);
}

export async function readHistory(
  table: Table,
  columns: ColumnMapping<HistoryField>,
  { timeZone, now, answers }: HistoryOptions
): Promise<Reading<ImportedLog>> {
  const dateTexts = listDistinctTexts(table, [columns.startedAt, columns.endedAt]);
  const dates = createDateReader(dateTexts, timeZone, answers.dateOrder);
  const numberColumns = [
    columns.weight,
    columns.distance,
    columns.totalDistanceKm,
    columns.reps,
    columns.rpe,
  ];
  const decimalMark = inferDecimalMark(listDistinctTexts(table, numberColumns));
  const weights = new MeasureReader(KG_PER_UNIT, decimalMark, answers.weightUnit ?? 'kg');
  const distances = new MeasureReader(KM_PER_UNIT, decimalMark, answers.distanceUnit ?? 'km');
  const isOwnExport = columns.logId !== undefined;

  const builders = new Map<string, LogBuilder>();
  const adjustedRows: RowProblem[] = [];

  function readSets(
    getCell: CellGetter<HistoryField>,
    rowNumber: number
  ): Omit<LoggedSet, 'exerciseIndex'>[] {
    const label = getSetLabel(getCell);
    if (isOwnExport && label.text === '') return [];

    const values = readSetValues(getCell, { weights, distances }, isOwnExport);
    const type = findSetType(label.text);
    if (!type) {
      if (isAnnotationRow(getCell, values)) return [];
      adjustedRows.push({
        rowNumber,
        reason: 'unknown_set_type',
        column: label.column,
        value: label.text,
      });
    }
    const countCell = getCell('setCount');
    const length = validateCell(countCell, setCountSchema, readCount(countCell) ?? 1);
    return Array.from({ length }, () => ({ type: type ?? 'normal', ...values }));
  }

  function readRow(getCell: CellGetter<HistoryField>, rowNumber: number): void {
    const startedAt = dates.readDate(getCell('startedAt')).toMillis();
    const keyCells = [getCell('logId'), getCell('workoutNumber'), getCell('workoutName')];
    const key = `${startedAt}\n${getGroupKey(keyCells)}`;

    const builder =
      builders.get(key) ?? new LogBuilder(readLogFields(getCell, dates, decimalMark, now));
    builder.addRow(getCell, readSets(getCell, rowNumber));
    builders.set(key, builder);
  }

  const minimumCellCount = Math.max(columns.weight ?? 0, columns.reps ?? 0) + 1;
  const unreadableRows = await readRows(table, columns, readRow, minimumCellCount);
  return {
    records: sortBy(
      [...builders.values()].map((builder) => builder.buildLog()),
      ['startedAt']
    ),
    unreadableRows,
    adjustedRows,
    questions: {
      needsWeightUnit: weights.isUnitMissing,
      needsDistanceUnit: distances.isUnitMissing,
      ambiguousDate: dates.ambiguousDate,
    },
  };
}
