import Papa from 'papaparse';

const DEFAULT_CHUNK_LENGTH = 250_000;

export interface CsvRow {
  cells: string[];
  errorCodes: Papa.ParseError['code'][];
}

/** Drops the errors of a row that the chunk cuts off, since the next chunk parses it again. */
function listChunkRows({ data, errors }: Papa.ParseResult<string[]>): CsvRow[] {
  const rows = data.map((cells): CsvRow => ({ cells, errorCodes: [] }));
  for (const { row: rowIndex = 0, code } of errors) rows[rowIndex]?.errorCodes.push(code);
  return rows;
}

/** Parses `text`, whose lines end in LF, and yields to the event loop after each chunk. */
export function parseCsv(
  text: string,
  delimiter: string,
  chunkLength = DEFAULT_CHUNK_LENGTH
): Promise<CsvRow[]> {
  const chunks: CsvRow[][] = [];
  return new Promise((resolve) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: chunkLength,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        chunks.push(listChunkRows(result));
        parser.pause();
        setTimeout(() => parser.resume(), 0);
      },
      complete: () => resolve(chunks.flat()),
    });
  });
}
