import { formatClock, formatDuration, maskClockText, parseClock } from './duration';

test.each([
  [45, '0:45'],
  [1477, '24:37'],
  [3723, '1:02:03'],
  [299.6, '5:00'],
])('formatClock(%d) is %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [45, '45 s'],
  [1477, '25 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['5', '0:05'],
  ['0:130', '1:30'],
  ['10203', '1:02:03'],
  ['0:0', ''],
])('typing %s shows "%s"', (text, expected) => {
  expect(maskClockText(text)).toBe(expected);
});

test.each([
  ['0:90', 90],
  ['1:02:03', 3723],
  ['', null],
])('parseClock("%s") is %s', (text, expected) => {
  expect(parseClock(text)).toBe(expected);
});
