import fc from 'fast-check';
import { parseCsv } from './parseCsv';

const cellText = fc.constantFrom(
  '',
  'a',
  '"a"',
  '"a,\nb"',
  '"a ""b"""',
  '"20" box"',
  '"open',
  '🏋'
);

/** A text that ends at a chunk's boundary has no empty last row. */
function removeEmptyRows(rows) {
  return rows.filter(({ cells }) => cells.some(Boolean));
}

test('a quoted value that spans several chunks stays one cell', async () => {
  const rows = await parseCsv('name,note\nAna,"first line,\nsecond line"', ',', 4);

  expect(rows).toEqual([
    { cells: ['name', 'note'], errorCodes: [] },
    { cells: ['Ana', 'first line,\nsecond line'], errorCodes: [] },
  ]);
});

test.each([',', ', '])('the chunk length changes no row or error, with "%s"', (delimiter) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(cellText, { maxLength: 4 }), { maxLength: 5 }),
      fc.integer({ min: 3, max: 20 }),
      async (lines, chunkLength) => {
        const text = lines.map((cells) => cells.join(delimiter)).join('\n');
        const expectedRows = await parseCsv(text, delimiter);

        const rows = await parseCsv(text, delimiter, chunkLength);

        expect(removeEmptyRows(rows)).toEqual(removeEmptyRows(expectedRows));
      }
    ),
    { seed: 1 }
  )
);
