import { toTimestamp, WEEKDAYS } from '@/domain/core/time';
import { getFirstRentalDate } from './rentalDates';

const timeZone = 'Europe/Madrid';

test.each([
  ['12:00', '23:00', '2027-03-02'],
  ['22:30', '23:00', '2027-03-03'],
  ['00:30', '02:00', '2027-03-01'],
])('at %s on 2 March, a club that closes at %s offers %s first', (time, closesAt, expectedDate) => {
  const openingHours = WEEKDAYS.map((weekday) => ({ weekday, opensAt: '07:00', closesAt }));
  const business = { timeZone, openingHours, closedDates: [] };
  const now = toTimestamp('2027-03-02', time, timeZone);

  expect(getFirstRentalDate(business, { slotMinutes: 60 }, now)).toBe(expectedDate);
});
