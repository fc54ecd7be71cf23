import { getDailyPlan, sortRoutines } from './dailyPlan';

const FRIDAY = '2027-03-05';

function buildOverview(name, weekdays, lastDate = null) {
  const lastLog = lastDate && { date: lastDate, startedAt: Date.parse(lastDate) };
  return { id: name, routine: { id: name, name, weekdays }, lastLog };
}

test.each([
  [
    'the routine of this weekday',
    [buildOverview('Push', [1]), buildOverview('Legs', [5])],
    { status: 'scheduled', routine: { name: 'Legs' } },
  ],
  [
    'the second routine of the day once the first is completed',
    [buildOverview('Legs', [5], FRIDAY), buildOverview('Core', [5])],
    { status: 'scheduled', routine: { name: 'Core' } },
  ],
  [
    'a routine that was completed today',
    [buildOverview('Legs', [5], FRIDAY)],
    { status: 'completed' },
  ],
  [
    'a rest day with the next scheduled routine',
    [buildOverview('Pull', [3]), buildOverview('Push', [1])],
    { status: 'restDay', routine: { name: 'Push' }, weekday: 1 },
  ],
  [
    'the least recently performed routine when none has weekdays',
    [buildOverview('Push', [], '2027-03-03'), buildOverview('Pull', [], '2027-03-01')],
    { status: 'suggested', routine: { name: 'Pull' } },
  ],
  ['empty without routines', [], { status: 'noRoutines' }],
])('the daily plan is %s', (_, overviews, expectedPlan) => {
  expect(getDailyPlan(overviews, FRIDAY)).toMatchObject(expectedPlan);
});

test('routines sort by weekday, with unscheduled ones last', () => {
  const overviews = [
    buildOverview('Arms', []),
    buildOverview('Legs', [5]),
    buildOverview('Push', [1]),
  ];

  const routines = sortRoutines(overviews.map(({ routine }) => routine));

  expect(routines.map(({ name }) => name)).toEqual(['Push', 'Legs', 'Arms']);
});
