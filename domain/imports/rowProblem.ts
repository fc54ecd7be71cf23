type ProblemReason =
  | 'column_count'
  | 'cut_off'
  | 'misplaced_quote'
  | 'missing_value'
  | 'invalid_value'
  | 'invalid_number'
  | 'ambiguous_number'
  | 'invalid_date'
  | 'future_date'
  | 'unknown_unit'
  | 'out_of_range'
  | 'too_long'
  | 'workout_too_large'
  | 'duplicate_row'
  | 'merged_row'
  | 'total_row'
  | 'unknown_set_type';

/** Why a row was left out, or was read with an assumption. */
export interface RowProblem {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  reason: ProblemReason;
  column: string;
  value: string;
}

/** Thrown while reading a row. The row is reported, and reading continues with the next. */
export class RowError extends Error {
  readonly problem: Omit<RowProblem, 'rowNumber'>;

  constructor(reason: ProblemReason, cell = { column: '', text: '' }) {
    super(`Row rejected with reason ${reason}`);
    this.problem = { reason, column: cell.column, value: cell.text.slice(0, 60) };
  }
}
