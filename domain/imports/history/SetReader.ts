import { z } from 'zod';
import type { RowProblem } from '@/domain/imports/rowProblem';
import { validateCell, type CellGetter } from '@/domain/imports/rows';
import type { LoggedSet } from '@/domain/train/schemas';
import type { HistoryField } from './columns';
import { readCount } from '@/domain/imports/quantities';
import {
  findSetType,
  getSetLabel,
  isAnnotationRow,
  readSetValues,
  type MeasureReaders,
} from './readSet';

const setCountSchema = z.int().min(1).max(50);

/** Reads the sets in the rows of one file. */
export class SetReader {
  /** The rows whose unknown set type was read as `normal`. */
  readonly adjustedRows: RowProblem[] = [];

  constructor(
    private readonly measureReaders: MeasureReaders,
    private readonly isOwnExport: boolean
  ) {}

  /** An annotation row holds no set, and a row with a set count holds several. */
  readSets(
    getCell: CellGetter<HistoryField>,
    rowNumber: number
  ): Omit<LoggedSet, 'exerciseIndex'>[] {
    const label = getSetLabel(getCell);
    if (this.isOwnExport && label.text === '') return [];

    const values = readSetValues(getCell, this.measureReaders, this.isOwnExport);
    const type = findSetType(label.text);
    if (!type) {
      if (isAnnotationRow(getCell, values)) return [];
      this.adjustedRows.push({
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
}
