import Papa from 'papaparse';
import { formatCsv, unescapeCsvCell } from './csv';

function exportCell(text) {
  return Papa.parse(formatCsv(['a', 'b'], [[text, 1]])).data[1][0];
}

test.each(['=1+1', '+34 600 000 001', '@cmd', '=A1\nsecond line'])(
  '%j is exported as text',
  (text) => {
    expect(exportCell(text)).toBe(`'${text}`);
  }
);

test.each(['=1+1', "'=1+1", "'t Hooft", 'Íñigo, "Ñ"'])('%j is read back unchanged', (text) => {
  expect(unescapeCsvCell(exportCell(text))).toBe(text);
});
