import { escapeRegExp } from 'es-toolkit/string';
import Papa from 'papaparse';
import { mapWithYields } from './mapWithYields';

/**
 * Escapes the quotes that an exporter left unescaped inside a value, as in `"20" box"`. A line is
 * changed only if it is malformed, and then has as many cells as the first line.
 */
export async function escapeInnerQuotes(text: string, delimiter: string): Promise<string> {
  const delimiterPattern = escapeRegExp(delimiter);
  // A delimiter that is followed by a space is punctuation inside the value.
  const quotedValue = new RegExp(
    `(^|${delimiterPattern})"(.*?)"(?=${delimiterPattern}(?! )|$)`,
    'g'
  );

  /** Returns null for a line with malformed quotes. */
  function countCells(line: string): number | null {
    const { data, errors } = Papa.parse<string[]>(line, { delimiter });
    return errors.length > 0 ? null : (data[0]?.length ?? 0);
  }

  const lines = text.split('\n');
  const columnCount = countCells(lines[0] ?? '');

  function escapeLine(line: string): string {
    const escapedLine = line.replace(
      quotedValue,
      (_match, prefix: string, value: string) => `${prefix}"${value.replace(/\\?"/g, '""')}"`
    );
    const isRepaired =
      escapedLine !== line && countCells(line) === null && countCells(escapedLine) === columnCount;
    return isRepaired ? escapedLine : line;
  }

  const escapedLines = await mapWithYields(lines, escapeLine);
  return escapedLines.join('\n');
}
