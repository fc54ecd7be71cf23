import { layOutDay, listVisibleHours } from './dayLayout';

function layOutTimes(...times) {
  const sessions = times.map(([start, end]) => ({
    startsAt: Date.parse(`2027-03-01T${start}+01:00`),
    endsAt: Date.parse(`2027-03-01T${end}+01:00`),
  }));
  return layOutDay(sessions, 'Europe/Madrid');
}

test('consecutive sessions each use the whole column', () => {
  const blocks = layOutTimes(['09:00', '10:00'], ['10:00', '11:00']);

  expect(blocks.map((block) => block.laneCount)).toEqual([1, 1]);
});

test('overlapping sessions share the column and reuse a free lane', () => {
  const blocks = layOutTimes(['09:00', '10:00'], ['09:30', '11:00'], ['10:00', '11:00']);

  expect(blocks).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 2 },
  ]);
});

test('the visible hours contain every session', () => {
  expect(listVisibleHours(layOutTimes(['08:30', '09:30'], ['10:00', '11:15']))).toEqual([
    8, 9, 10, 11,
  ]);
});
