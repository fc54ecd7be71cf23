import { createFacility } from '@/dev/fixtures/catalogue';
import { cancelSessionContract } from '@/domain/bookings/contracts';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { EVERY_TUESDAY, formatStart, setUpStudio } from './setUpStudio';

const backend = setUpBackend();
const studio = setUpStudio(backend);

const DISTANT_TUESDAY = '2027-09-07';

function publishLesson(overrides = {}) {
  return studio.publishClass({ facilityId: studio.court.id, ...overrides });
}

describe('a lesson on Court 1 from 09:00 to 10:00', () => {
  let lesson;

  beforeEach(async () => {
    [lesson] = await publishLesson();
  });

  test('blocks a rental at 09:30', async () => {
    await expectRefusal(studio.rentSlot(studio.court, '2027-03-02', '09:30'), 'facility_occupied');
  });

  test('allows a rental at 10:00', async () => {
    expect(await studio.rentSlot(studio.court, '2027-03-02', '10:00')).toMatchObject({
      status: 'confirmed',
      endsAt: Date.parse('2027-03-02T10:30+01:00'),
    });
  });

  test('allows a rental of Court 2 at 09:30', async () => {
    const otherCourt = await createFacility(backend, studio.business.id, {
      name: 'Court 2',
      slotMinutes: 30,
    });

    expect(await studio.rentSlot(otherCourt, '2027-03-02', '09:30')).toMatchObject({
      status: 'confirmed',
    });
  });

  test('blocks extending an earlier class into it', async () => {
    const [earlierLesson] = await publishLesson({ startTime: '08:00' });

    await expectRefusal(
      studio.updateSession(earlierLesson, 'single', { durationMin: 61 }),
      'facility_occupied'
    );
  });

  test('frees the court when it is cancelled', async () => {
    await studio.callAsOwner(cancelSessionContract, { sessionId: lesson.id });

    expect(await studio.rentSlot(studio.court, '2027-03-02', '09:30')).toMatchObject({
      status: 'confirmed',
    });
  });
});

test('a rental blocks a whole series that would overlap it', async () => {
  await studio.rentSlot(studio.court, '2027-03-16', '09:30');

  await expectRefusal(publishLesson({ recurrence: EVERY_TUESDAY }), 'facility_occupied');
  expect(await studio.listSessions({ activityId: studio.activity.id })).toEqual([]);
});

test('an endless series reserves the court beyond its created sessions', async () => {
  await publishLesson({ recurrence: EVERY_TUESDAY });

  await expectRefusal(publishLesson({ date: DISTANT_TUESDAY }), 'facility_occupied');
});

test('a distant class blocks an endless series that would reach it', async () => {
  await publishLesson({ date: DISTANT_TUESDAY });

  await expectRefusal(publishLesson({ recurrence: EVERY_TUESDAY }), 'facility_occupied');
});

test('a distant class blocks moving an endless series onto it', async () => {
  await publishLesson({ date: DISTANT_TUESDAY, startTime: '11:00' });
  const [first] = await publishLesson({ recurrence: EVERY_TUESDAY });

  await expectRefusal(
    studio.updateSession(first, 'following', { startTime: '11:00' }),
    'facility_occupied'
  );
});

test.each(['2027-03-02', '2027-03-09', '2027-03-16'])(
  'a series that moves to %s does not conflict with itself',
  async (date) => {
    const [first] = await publishLesson({ date: '2027-03-09', recurrence: EVERY_TUESDAY });

    const [moved] = await studio.updateSession(first, 'following', { date, startTime: '09:30' });

    expect(formatStart(moved)).toBe(`${date} 09:30`);
  }
);

test('a rental beyond the reach of series checks is refused', async () => {
  await expectRefusal(studio.rentSlot(studio.court, '2029-03-06', '09:00'), 'start_too_far_ahead');
});
