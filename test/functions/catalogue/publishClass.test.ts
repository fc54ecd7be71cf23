import { createAccount } from '@/dev/fixtures/auth';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { businessCollection } from '@/domain/business/schemas';
import { extendSeries } from '@/functions/catalogue/extendSeries';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { EVERY_TUESDAY, formatStart, setUpStudio } from './setUpStudio';

const backend = setUpBackend();
const studio = setUpStudio(backend);

async function runJobAt(time) {
  backend.clock.setTime(time);
  await extendSeries.run(backend);
  return studio.listSessions();
}

test('a series on Mondays from 1 to 29 March has 5 sessions', async () => {
  const recurrence = { weekdays: [1], lastDate: '2027-03-29' };

  expect(
    await studio.publishClass({ date: '2027-03-01', startTime: '18:00', recurrence })
  ).toHaveLength(5);
});

test('a retried request publishes once', async () => {
  await studio.publishClass({ requestId: 'request' });

  expect(await studio.publishClass({ requestId: 'request' })).toHaveLength(1);
});

test.each([
  ['start_in_past', { date: '2027-03-01', startTime: '08:59' }],
  ['start_too_far_ahead', { date: '2028-03-01' }],
  ['series_empty', { recurrence: { weekdays: [5], lastDate: '2027-03-04' } }],
])('refuses with %s', async (code, overrides) => {
  await expectRefusal(studio.publishClass(overrides), code);
});

test('refuses a single class on a closed date', async () => {
  await insertDocument(backend, businessCollection, {
    ...studio.business,
    closedDates: ['2027-03-02'],
  });

  await expectRefusal(studio.publishClass(), 'closed_on_date');
});

test('refuses an instructor who is not on the staff', async () => {
  const { userId } = await createAccount(backend);

  await expectRefusal(studio.publishClass({ instructorId: userId }), 'instructor_not_on_staff');
});

describe('extendSeries', () => {
  test('keeps an endless series 12 weeks ahead, also when it runs twice', async () => {
    await studio.publishClass({ recurrence: EVERY_TUESDAY });

    await runJobAt('2027-03-16T12:00Z');
    const sessions = await runJobAt('2027-03-16T13:00Z');

    expect(sessions.slice(12).map(formatStart)).toEqual([
      '2027-05-25 09:00',
      '2027-06-01 09:00',
      '2027-06-08 09:00',
    ]);
  });

  test('stops at the last date of a series', async () => {
    await studio.publishClass({ recurrence: { weekdays: [2], lastDate: '2027-06-01' } });

    const sessions = await runJobAt('2027-05-01T12:00Z');

    expect(formatStart(sessions.at(-1))).toBe('2027-06-01 09:00');
  });

  test('adds nothing for a closed business', async () => {
    const initialSessions = await studio.publishClass({ recurrence: EVERY_TUESDAY });
    await insertDocument(backend, businessCollection, { ...studio.business, status: 'closed' });

    expect(await runJobAt('2027-05-01T12:00Z')).toEqual(initialSessions);
  });
});
