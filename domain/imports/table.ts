import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { Refusal } from '@/domain/core/refusal';
import type { ColumnMapping } from './columns';
import { parseCsv, type CsvRow } from './parseCsv';
import { escapeInnerQuotes } from './unescapedQuotes';

/** XML, JSON or PDF. */
const OTHER_FILE_FORMAT = /^\s*([<{]|\[\s*[{"[]|%PDF)/;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;
const MAX_HEADER_LENGTH = 10_000;

export interface TableRow {
  rowNumber: number;
  cells: string[];
  /** A misplaced quote joined several values or lines of this row. */
  hasMisplacedQuote: boolean;
}

export interface Table {
  header: string[];
  rows: TableRow[];
}

interface HeaderLocation {
  lineIndex: number;
  delimiter: string;
  score: number;
}

type InferColumns = (header: string[]) => ColumnMapping<string>;

/** A quote opens a field only directly after the delimiter, which may therefore include a space. */
function listDelimiters(sample: string): string[] {
  return DELIMITERS.flatMap((delimiter) => {
    const isSpaced = sample.includes(`${delimiter} "`) && !sample.includes(`${delimiter}"`);
    return isSpaced ? [`${delimiter} `, delimiter] : [delimiter];
  });
}

function scoreHeader(line: string, delimiter: string, inferColumns: InferColumns): number {
  const [cells = []] = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
  const knownColumnCount = Object.keys(inferColumns(cells)).length;
  // The fraction prefers a real header to a title that happens to contain a known word.
  const hasSeveralCells = cells.filter(Boolean).length > 1;
  return knownColumnCount + (hasSeveralCells ? 0.5 : 0);
}

function locateHeader(lines: string[], inferColumns: InferColumns): HeaderLocation | undefined {
  const delimiters = listDelimiters(lines.join('\n'));
  const candidates = lines.flatMap((line, lineIndex) =>
    delimiters.map((delimiter) => ({
      lineIndex,
      delimiter,
      score: scoreHeader(line, delimiter, inferColumns),
    }))
  );
  return maxBy(candidates, ({ score }) => score);
}

async function parseWithQuoteRepair(text: string, delimiter: string): Promise<CsvRow[]> {
  const rows = await parseCsv(text, delimiter);
  if (rows.every(({ errorCodes }) => errorCodes.length === 0)) return rows;
  return parseCsv(await escapeInnerQuotes(text, delimiter), delimiter);
}

async function parseRows(
  text: string,
  { lineIndex, delimiter }: HeaderLocation
): Promise<TableRow[]> {
  const rows = await parseWithQuoteRepair(text, delimiter);
  const columnCount = rows[0]?.cells.length;

  return rows.map(({ cells, errorCodes }, index) => {
    const rowNumber = lineIndex + index + 1;
    if (errorCodes.includes('MissingQuotes')) {
      throw new Refusal('import_unclosed_quote', { rowNumber });
    }
    const hasMisplacedQuote =
      errorCodes.length > 0 &&
      (cells.length !== columnCount || cells.some((cell) => cell.includes('\n')));
    return { rowNumber, cells, hasMisplacedQuote };
  });
}

/** Parses delimited text from its most recognizable header on. */
export async function parseTable(fileText: string, inferColumns: InferColumns): Promise<Table> {
  if (fileText.includes('\0')) throw new Refusal('import_not_text');

  const text = fileText.replace(/\r*\n|\r/g, '\n');
  const firstLines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const location = locateHeader(firstLines, inferColumns);
  if (!location || OTHER_FILE_FORMAT.test(text)) throw new Refusal('import_not_csv');

  const headerOffset = firstLines.slice(0, location.lineIndex).join('').length + location.lineIndex;
  const [headerRow, ...rows] = await parseRows(text.slice(headerOffset), location);
  const header = (headerRow?.cells ?? []).map((cell) => cell.trim());

  function isDataRow({ cells }: TableRow): boolean {
    const isBlank = cells.every((cell) => cell.trim() === '');
    const repeatsHeader = header.every((title, index) => cells[index]?.trim() === title);
    return !isBlank && !repeatsHeader;
  }

  const dataRows = rows.filter(isDataRow);
  if (dataRows.length === 0) throw new Refusal('import_empty');
  return { header, rows: dataRows };
}
