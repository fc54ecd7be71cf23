import { isOpenAt, listOverlappingSpans, splitAtBreak } from './openingHours';

function buildSpan(weekday, opensAt, closesAt) {
  return { weekday, opensAt, closesAt };
}

const calendar = {
  timeZone: 'Europe/Madrid',
  openingHours: [buildSpan(5, '09:00', '14:00'), buildSpan(5, '17:00', '02:00')],
  closedDates: [],
};

describe('isOpenAt', () => {
  test.each([
    ['at opening time', '2027-03-05T09:00+01:00', true],
    ['at closing time', '2027-03-05T14:00+01:00', false],
    ['between two spans', '2027-03-05T15:30+01:00', false],
    ['after midnight in an overnight span', '2027-03-06T01:59+01:00', true],
    ['after an overnight span', '2027-03-06T02:00+01:00', false],
    ['on a weekday without hours', '2027-03-04T10:00+01:00', false],
  ])('%s', (_, time, expected) => {
    expect(isOpenAt(calendar, Date.parse(time))).toBe(expected);
  });

  test('uses the time zone of the club', () => {
    const canaryCalendar = { ...calendar, timeZone: 'Atlantic/Canary' };

    expect(isOpenAt(canaryCalendar, Date.parse('2027-03-05T09:30+01:00'))).toBe(false);
  });

  test('a closed date also closes its overnight hours', () => {
    const closedOnFriday = { ...calendar, closedDates: ['2027-03-05'] };

    expect(isOpenAt(closedOnFriday, Date.parse('2027-03-06T01:00+01:00'))).toBe(false);
  });

  test('a closed date does not shorten the night before', () => {
    const closedOnSaturday = { ...calendar, closedDates: ['2027-03-06'] };

    expect(isOpenAt(closedOnSaturday, Date.parse('2027-03-06T01:00+01:00'))).toBe(true);
  });
});

describe('listOverlappingSpans', () => {
  test.each([
    ['on one day', buildSpan(1, '09:00', '14:00'), buildSpan(1, '13:00', '20:00')],
    ['past midnight', buildSpan(1, '20:00', '08:30'), buildSpan(2, '08:00', '20:00')],
    ['from Sunday into Monday', buildSpan(7, '20:00', '08:30'), buildSpan(1, '08:00', '20:00')],
  ])('finds an overlap %s', (_, ...spans) => {
    expect(listOverlappingSpans(spans)).toEqual(spans);
  });

  test('accepts consecutive 24-hour days', () => {
    const spans = [buildSpan(7, '00:00', '00:00'), buildSpan(1, '00:00', '00:00')];

    expect(listOverlappingSpans(spans)).toEqual([]);
  });
});

describe('splitAtBreak', () => {
  test('puts the break of an overnight span before midnight', () => {
    expect(splitAtBreak(buildSpan(1, '18:00', '06:00'))).toEqual([
      buildSpan(1, '18:00', '21:00'),
      buildSpan(1, '22:00', '06:00'),
    ]);
  });

  test('returns null for a span without room for a break', () => {
    expect(splitAtBreak(buildSpan(1, '09:00', '11:00'))).toBeNull();
  });
});
