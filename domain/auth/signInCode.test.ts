import { parseCodeInput } from './signInCode';

test.each([
  ['a typed digit is appended', '12', '123', '123'],
  ['a deleted digit is removed', '123', '12', '12'],
  ['a letter is ignored', '12', '12a', '12'],
  ['a seventh digit is ignored', '123456', '1234567', '123456'],
  ['spaces in a pasted code are removed', '', ' 123 456 ', '123456'],
  ['a pasted code replaces typed digits', '99', '99123456', '123456'],
  ['a pasted mail gives its code', '', 'Your code: 123456. It lasts 10 minutes.', '123456'],
])('%s', (_, previousCode, text, expected) => {
  expect(parseCodeInput(previousCode, text)).toBe(expected);
});
