import { listUpcomingClosures } from './closures';

test('groups consecutive closed dates from today onward', () => {
  const closedDates = ['2027-09-01', '2027-08-30', '2027-08-31', '2027-08-29', '2027-12-25'];

  expect(listUpcomingClosures(closedDates, '2027-08-30')).toEqual([
    { from: '2027-08-30', to: '2027-09-01' },
    { from: '2027-12-25', to: '2027-12-25' },
  ]);
});
