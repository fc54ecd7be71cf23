import type { DateOrder } from './dates';
import type { RowProblem } from './rowProblem';

export const WEIGHT_UNIT_ANSWERS = ['kg', 'lb'] as const;
export const DISTANCE_UNIT_ANSWERS = ['km', 'mi', 'm'] as const;

/** The user's values for the units and date order that a file does not specify. */
export interface ImportAnswers {
  weightUnit?: (typeof WEIGHT_UNIT_ANSWERS)[number];
  distanceUnit?: (typeof DISTANCE_UNIT_ANSWERS)[number];
  dateOrder?: DateOrder;
}

/** What a file does not specify. A result is provisional until each of these is answered. */
export interface ImportQuestions {
  needsWeightUnit: boolean;
  needsDistanceUnit: boolean;
  ambiguousDate: string | null;
}

export const NO_QUESTIONS: ImportQuestions = {
  needsWeightUnit: false,
  needsDistanceUnit: false,
  ambiguousDate: null,
};

/** What every reader returns. Each row of the file is in `records` or in `unreadableRows`. */
export interface ReadResult<ImportedRecord> {
  records: ImportedRecord[];
  unreadableRows: RowProblem[];
  /** Rows that were read with an assumption. */
  adjustedRows: RowProblem[];
  questions: ImportQuestions;
}

export function hasOpenQuestions(questions: ImportQuestions, answers: ImportAnswers): boolean {
  return (
    (questions.needsWeightUnit && !answers.weightUnit) ||
    (questions.needsDistanceUnit && !answers.distanceUnit) ||
    (questions.ambiguousDate !== null && !answers.dateOrder)
  );
}
