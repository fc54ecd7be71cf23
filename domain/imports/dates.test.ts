import { createDateReader } from './dates';

function readDate(text, otherTexts = [], order = undefined) {
  const reader = createDateReader([text, ...otherTexts], 'utc', order);
  return reader.readDate({ column: 'Date', text }).toFormat('yyyy-MM-dd HH:mm');
}

test.each([
  '2026-03-14 18:05:00',
  '2026-03-14T18:05:00+05:30',
  '2026/3/14 18:05',
  '46095.7534722222',
  '2026-03-14 6:05:00 p. m.',
  '14.03.2026 18:05',
  '14/03/26 18:05',
  '3/14/2026 6:05 PM',
  '14 Mar 2026, 18:05',
  'March 14, 2026 at 6:05 pm',
  '14 mars 2026, 18:05',
  '14. Mär. 2026, 18:05',
  '14 mrt 2026, 18:05',
  '14 марта 2026, 18:05',
  '2026年3月14日 18:05',
  '14 3월 2026, 18:05',
  '2026-03-14 晚上6:05:00',
  '2026-03-14 6:05:00 nachm.',
  '2026-03-14 6:05:00 μ.μ.',
  '2026-03-14 18.05.00',
  '14.3.2026 klo 18.05',
])('%j is 14 March 2026 at 18:05', (text) => {
  expect(readDate(text)).toBe('2026-03-14 18:05');
});

test('another date in the file settles whether the month comes first', () => {
  expect(readDate('03/02/2027', ['02/28/2027'])).toBe('2027-03-02 00:00');
});

test('a date that nothing settles is reported as ambiguous', () => {
  expect(createDateReader(['02/02/2027', '03/02/2027'], 'utc').ambiguousDate).toBe('03/02/2027');
});

test('a date with a marked month is not ambiguous', () => {
  expect(createDateReader(['3 2月 2027, 18:05'], 'utc').ambiguousDate).toBeNull();
});

test('the answer settles an ambiguous date', () => {
  expect(readDate('03/02/2027', [], 'monthFirst')).toBe('2027-03-02 00:00');
});

test.each(['31/02/2027', 'yesterday', '123', '2026-03-14 25:00'])('%j is rejected', (text) => {
  expect(() => readDate(text)).toThrow('invalid_date');
});
