import { resolveMonthNames } from './monthNames';

test.each([
  ['ene', 1],
  ['cvc', 7],
  ['dezember', 12],
  ['listopada', 11],
  ['maaliskuuta', 3],
])('"%s" is month %i without formatToParts, which Hermes on iOS gets wrong', (word, month) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);

  expect(resolveMonthNames([word]).get(word)).toBe(month);
});
