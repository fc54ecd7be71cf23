import fc from 'fast-check';
import { addToDate, toLocalTime, WEEKDAYS } from '@/domain/core/time';
import { findFacilitySlot, listFacilitySlots } from './facilitySlots';

const timeZone = 'Europe/Madrid';

function buildCalendar(opensAt, closesAt, closedDates = []) {
  const openingHours = WEEKDAYS.map((weekday) => ({ weekday, opensAt, closesAt }));
  return { timeZone, openingHours, closedDates };
}

function listStartTimes(calendar, slotMinutes, date) {
  return listFacilitySlots(calendar, { slotMinutes }, date).map((slot) =>
    toLocalTime(slot.startsAt, timeZone)
  );
}

test('offers only slots that end by closing time', () => {
  expect(listStartTimes(buildCalendar('09:00', '13:00'), 90, '2027-03-01')).toEqual([
    '09:00',
    '10:30',
  ]);
});

test('offers no slot on a closed date', () => {
  expect(listStartTimes(buildCalendar('09:00', '13:00', ['2027-03-01']), 60, '2027-03-01')).toEqual(
    []
  );
});

test('an overnight span skips the hour that the clock change removes', () => {
  expect(listStartTimes(buildCalendar('23:00', '04:00'), 60, '2027-03-27')).toEqual([
    '23:00',
    '00:00',
    '01:00',
    '03:00',
  ]);
});

test('finds no slot that starts between two slots', () => {
  const startsAt = Date.parse('2027-03-01T09:30+01:00');

  expect(
    findFacilitySlot(buildCalendar('09:00', '13:00'), { slotMinutes: 60 }, startsAt)
  ).toBeNull();
});

test('every listed slot is found by its start', () => {
  const times = fc.constantFrom('00:00', '01:30', '07:15', '14:00', '22:45');
  fc.assert(
    fc.property(
      times,
      times,
      fc.integer({ min: 45, max: 240 }),
      fc.nat(364),
      (opensAt, closesAt, slotMinutes, days) => {
        const calendar = buildCalendar(opensAt, closesAt);
        const slots = listFacilitySlots(
          calendar,
          { slotMinutes },
          addToDate('2027-01-01', { days })
        );

        expect(
          slots.map((slot) => findFacilitySlot(calendar, { slotMinutes }, slot.startsAt))
        ).toEqual(slots);
      }
    ),
    { seed: 1, numRuns: 50 }
  );
});
