import { sortBy } from 'es-toolkit/array';
import type { ColumnMapping } from '@/domain/imports/columns';
import { createDateReader } from '@/domain/imports/dates';
import { mapWithYields } from '@/domain/imports/mapWithYields';
import { getGroupKey, listDistinctTexts, readRows, type CellGetter } from '@/domain/imports/rows';
import { parseTable, type Table } from '@/domain/imports/table';
import { inferHistoryColumns, type HistoryField } from './columns';
import type { ImportedLog } from './importedLog';
import { LogBuilder } from './LogBuilder';
import { MeasureReader } from './MeasureReader';
import { inferDecimalMark, KG_PER_UNIT, KM_PER_UNIT } from '@/domain/imports/quantities';
import type { ImportAnswers, ReadResult } from '@/domain/imports/readResult';
import { readLogFields } from './readLogFields';
import { SetReader } from './SetReader';

interface HistoryOptions {
  /** The zone of dates that have no UTC offset. */
  timeZone: string;
  now: number;
  answers: ImportAnswers;
}

export function parseHistoryTable(text: string): Promise<Table> {
  return parseTable(text, inferHistoryColumns);
}

export async function readHistory(
  table: Table,
  columns: ColumnMapping<HistoryField>,
  { timeZone, now, answers }: HistoryOptions
): Promise<ReadResult<ImportedLog>> {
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
  const setReader = new SetReader({ weights, distances }, isOwnExport);
  const builders = new Map<string, LogBuilder>();

  function readRow(getCell: CellGetter<HistoryField>, rowNumber: number): void {
    const startedAt = dates.readDate(getCell('startedAt')).toMillis();
    const keyCells = [getCell('logId'), getCell('workoutNumber'), getCell('workoutName')];
    const key = `${startedAt}\n${getGroupKey(keyCells)}`;

    const builder =
      builders.get(key) ?? new LogBuilder(readLogFields(getCell, dates, decimalMark, now));
    builder.addRow(getCell, setReader.readSets(getCell, rowNumber));
    builders.set(key, builder);
  }

  const minimumCellCount = Math.max(columns.weight ?? 0, columns.reps ?? 0) + 1;
  const unreadableRows = await readRows(table, columns, readRow, minimumCellCount);
  const logs = await mapWithYields([...builders.values()], (builder) => builder.buildLog());
  return {
    records: sortBy(logs, ['startedAt']),
    unreadableRows,
    adjustedRows: setReader.adjustedRows,
    questions: {
      needsWeightUnit: weights.isUnitMissing,
      needsDistanceUnit: distances.isUnitMissing,
      ambiguousDate: dates.ambiguousDate,
    },
  };
}
