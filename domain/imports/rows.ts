import { memoize } from 'es-toolkit/function';
import type { z } from 'zod';
import { unescapeCsvCell } from '@/domain/core/csv';
import { normalizeTitle, type ColumnMapping } from './columns';
import { mapWithYields } from './mapWithYields';
import { RowError, type RowProblem } from './rowProblem';
import type { Table, TableRow } from './table';

export interface Cell {
  /** The column's title, for messages. */
  column: string;
  text: string;
}

/** Returns a row's cell for a field, with empty text if the file has no such column. */
export type CellGetter<Field extends string> = (field: Field) => Cell;

function getCell(table: Table, row: TableRow, index: number | undefined): Cell {
  if (index === undefined) return { column: '', text: '' };
  return {
    column: table.header[index] ?? '',
    text: unescapeCsvCell(row.cells[index]?.trim() ?? ''),
  };
}

const normalizeCellText = memoize((text: string) => normalizeTitle(text.toLowerCase()));

/** Returns a key that is equal for rows whose `cells` differ only in spelling. */
export function getGroupKey(cells: Cell[]): string {
  return cells.map((cell) => normalizeCellText(cell.text)).join('\n');
}

export function listDistinctTexts(table: Table, columnIndexes: (number | undefined)[]): string[] {
  const texts = new Set<string>();
  for (const index of columnIndexes) {
    if (index !== undefined) table.rows.forEach((row) => texts.add(row.cells[index] ?? ''));
  }
  return [...texts].map((text) => text.trim());
}

/** Returns `value` if `schema` accepts it, and otherwise rejects the row because of `cell`. */
export function validateCell<T>(cell: Cell, schema: z.ZodType<T>, value: unknown = cell.text): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const code = result.error.issues[0]?.code;
  if (cell.text === '') throw new RowError('missing_value', cell);
  if (code !== 'too_big' && code !== 'too_small') throw new RowError('invalid_value', cell);
  throw new RowError(typeof value === 'string' ? 'too_long' : 'out_of_range', cell);
}

/** Calls `readRow` for each row, and returns the rows that are malformed or that it rejected. */
export async function readRows<Field extends string>(
  table: Table,
  columns: ColumnMapping<Field>,
  readRow: (getCell: CellGetter<Field>, rowNumber: number) => void,
  minimumCellCount = 0
): Promise<RowProblem[]> {
  const columnCount = table.header.findLastIndex(Boolean) + 1;
  const problems = await mapWithYields(table.rows, (row) => {
    try {
      if (row.hasMisplacedQuote) throw new RowError('misplaced_quote');
      if (row.cells.length < minimumCellCount) throw new RowError('cut_off');
      // An unquoted delimiter inside a value shifts every later value to the wrong column.
      if (row.cells.slice(columnCount).some((cell) => cell.trim())) {
        throw new RowError('column_count');
      }
      readRow((field) => getCell(table, row, columns[field]), row.rowNumber);
      return null;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return { rowNumber: row.rowNumber, ...error.problem };
    }
  });
  return problems.filter((problem) => problem !== null);
}
