import { readClientsText, readFixture } from '@/test/support/importFiles';

test('a Spanish spreadsheet with a title and a shared email has three clients', async () => {
  const { records } = await readClientsText(readFixture('clients-spreadsheet.csv'));

  expect(records).toMatchObject([
    {
      name: 'Íñigo Ejemplo Uno',
      email: 'familia@example.com',
      planName: 'Bono 10',
      creditsLeft: 4,
      expiryDate: '2027-02-28',
    },
    {
      name: 'Begoña Ejemplo Dos',
      email: 'familia@example.com',
      planName: 'Mensual',
      creditsLeft: 8,
      expiryDate: '2027-02-03',
    },
    { name: 'Noé Ejemplo Tres', email: null, phone: '0034600000003', planName: null },
  ]);
});

test('a tab-separated export keeps leading zeros and ignores the username', async () => {
  const { records } = await readClientsText(readFixture('clients-tabs.csv'));

  expect(records).toMatchObject([
    { name: 'Jürgen Beispiel', phone: '0351 000001' },
    { name: "Zoë O'Sample", phone: null },
  ]);
});

test('a list of names alone is enough', async () => {
  expect((await readClientsText('Name\nAna\nLuis')).records).toHaveLength(2);
});

test('a separator line in a list of names is reported, and is no client', async () => {
  const { records, unreadableRows } = await readClientsText('Name\nAna\n*****\n李明');

  expect(records.map(({ name }) => name)).toEqual(['Ana', '李明']);
  expect(unreadableRows).toMatchObject([{ rowNumber: 3, reason: 'invalid_value' }]);
});

test.each([
  ['JSON', '[{"name": "Ana"}]', 'import_not_csv'],
  ['binary data', 'Name\nA\0n\0a', 'import_not_text'],
  ['only a header', 'Name,Email', 'import_empty'],
])('a file that holds %s is refused with its cause', async (_, text, code) => {
  await expect(readClientsText(text)).rejects.toMatchObject({ code });
});

test("an emergency contact is not taken for the client's own", async () => {
  const { records } = await readClientsText('Emergency phone,Name\n600000001,Ana');

  expect(records).toMatchObject([{ name: 'Ana', phone: null }]);
});

test.each([
  [',luis@example.com,,', 'missing_value'],
  ['Luis,luis@,,', 'invalid_value'],
  ['Luis,,3.46E+10,', 'invalid_value'],
  ['Luis,,,-2', 'out_of_range'],
  ['Total,,,12', 'total_row'],
  ['ANA ,,,', 'duplicate_row'],
])('the row %j is reported as %s', async (row, reason) => {
  const { unreadableRows } = await readClientsText(`Name,Email,Phone,Credits\nAna,,,\n${row}`);

  expect(unreadableRows).toMatchObject([{ rowNumber: 3, reason }]);
});

test('namesakes who share a phone number are reported as one client', async () => {
  const { adjustedRows } = await readClientsText(
    'Name,Email,Phone\nLuis,padre@example.com,600000001\nLuis,hijo@example.com,600000001'
  );

  expect(adjustedRows).toMatchObject([{ rowNumber: 3, reason: 'merged_row' }]);
});
