import type { RowProblem } from '@/domain/imports/rowProblem';
import { i18n } from '@/locales/i18n';

export function describeRowProblem({ rowNumber, reason, column, value }: RowProblem): string {
  const description = i18n.t(`imports.problems.${reason}`, { column, value });
  return i18n.t('imports.preview.rowProblem', { rowNumber, description });
}
