import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** Also matches text that already starts with apostrophes, so that escaping is reversible. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

export type CsvCell = string | number | null;

/** Writes CSV that a spreadsheet reads as UTF-8, and in which no text runs as a formula. */
export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PREFIX });
}

/** Reverses the formula escaping of `formatCsv`. */
export function unescapeCsvCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
}
