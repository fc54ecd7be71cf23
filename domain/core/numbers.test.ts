import fc from 'fast-check';
import { parseCents, parseDecimal, parseGroupedNumber } from './numbers';

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' ,5 ', 0.5],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['21.097', 21.097],
  ['', null],
  ['1.2.3', NaN],
  ['1e3', NaN],
])('parseDecimal reads %j as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['2,500', '2.500', '2 500'])('parseGroupedNumber reads %j as 2500', (text) => {
  expect(parseGroupedNumber(text)).toBe(2500);
});

test('parseCents rejects a fraction of a cent', () => {
  expect(parseCents('0.125')).toBeNaN();
});

test('parseCents reads every amount exactly with either decimal mark', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.constantFrom('.', ','), (cents, decimalMark) => {
      expect(parseCents((cents / 100).toFixed(2).replace('.', decimalMark))).toBe(cents);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
