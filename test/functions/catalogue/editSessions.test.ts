import { createStaffAccount } from '@/dev/fixtures/staff';
import { bookingCollection } from '@/domain/bookings/schemas';
import { cancelSeriesContract, cancelSessionBatchContract } from '@/domain/catalogue/contracts';
import { noticeCollection } from '@/domain/notices/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { extendSeries } from '@/functions/catalogue/extendSeries';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { EVERY_TUESDAY, formatStart, setUpStudio } from './setUpStudio';

const backend = setUpBackend();
const studio = setUpStudio(backend);

const THREE_TUESDAYS = { weekdays: [2], lastDate: '2027-03-16' };

describe('editing a series', () => {
  test('"this one" changes a single session', async () => {
    const [, second] = await studio.publishClass({ recurrence: THREE_TUESDAYS });

    const sessions = await studio.updateSession(second, 'single', { capacity: 4 });

    expect(sessions.map(({ capacity }) => capacity)).toEqual([10, 4, 10]);
  });

  test('"this and following" moves the later sessions to the new weekday and time', async () => {
    const [, second] = await studio.publishClass({ recurrence: THREE_TUESDAYS });

    const sessions = await studio.updateSession(second, 'following', {
      date: '2027-03-11',
      startTime: '18:00',
    });

    expect(sessions.map(formatStart)).toEqual([
      '2027-03-02 09:00',
      '2027-03-11 18:00',
      '2027-03-18 18:00',
    ]);
  });

  test('"this and following" also applies to sessions that are created later', async () => {
    const [first] = await studio.publishClass({ recurrence: EVERY_TUESDAY });
    await studio.updateSession(first, 'following', { date: '2027-03-03', startTime: '18:00' });

    backend.clock.setTime('2027-03-10T12:00Z');
    await extendSeries.run(backend);

    const sessions = await studio.listSessions();
    expect(sessions.slice(-2).map(formatStart)).toEqual(['2027-05-26 18:00', '2027-06-02 18:00']);
  });

  test('a substitute for one week survives a change of time', async () => {
    const [first, second] = await studio.publishClass({ recurrence: THREE_TUESDAYS });
    const substitute = await createStaffAccount(backend, studio.business.id, 'instructor');
    await studio.updateSession(second, 'single', { instructorId: substitute.userId });

    const sessions = await studio.updateSession(first, 'following', { startTime: '18:00' });

    expect(sessions.map(({ instructorName }) => instructorName)).toEqual([
      null,
      substitute.displayName,
      null,
    ]);
  });
});

describe('editing a booked session', () => {
  test('capacity cannot drop below the seats taken in any affected session', async () => {
    const [first, second] = await studio.publishClass({ recurrence: THREE_TUESDAYS });
    await studio.bookSeat(second);
    await studio.bookSeat(second);

    await expectRefusal(
      studio.updateSession(first, 'following', { capacity: 1 }),
      'capacity_below_booked'
    );
  });

  test('capacity can drop to the seats taken', async () => {
    const [session] = await studio.publishClass();
    await studio.bookSeat(session);

    expect(await studio.updateSession(session, 'single', { capacity: 1 })).toMatchObject([
      { capacity: 1, bookedCount: 1 },
    ]);
  });

  test('a move carries its bookings along', async () => {
    const [session] = await studio.publishClass();
    const booking = await studio.bookSeat(session);

    const [{ startsAt }] = await studio.updateSession(session, 'single', { startTime: '11:00' });

    expect(await backend.findDocument(bookingCollection, booking.id)).toMatchObject({
      startsAt,
      wasMoved: true,
    });
  });

  test('a retried move notifies the member once', async () => {
    const [session] = await studio.publishClass();
    await studio.bookSeat(session);

    await studio.updateSession(session, 'single', { startTime: '11:00' });
    await studio.updateSession(session, 'single', { startTime: '11:00' });

    expect(await backend.listDocuments(noticeCollection, { type: 'session_moved' })).toHaveLength(
      1
    );
  });
});

describe('a session that has started', () => {
  let session;

  beforeEach(async () => {
    [session] = await studio.publishClass();
    backend.clock.setTime(session.startsAt);
  });

  test('cannot be moved', async () => {
    await expectRefusal(
      studio.updateSession(session, 'single', { startTime: '11:00' }),
      'session_started'
    );
  });

  test('can get another seat', async () => {
    expect(await studio.updateSession(session, 'single', { capacity: 11 })).toMatchObject([
      { capacity: 11 },
    ]);
  });

  test('cannot be edited after its end', async () => {
    backend.clock.setTime(session.endsAt);

    await expectRefusal(
      studio.updateSession(session, 'single', { capacity: 11 }),
      'session_not_editable'
    );
  });
});

describe('cancelling', () => {
  test('"this and following" ends the series and keeps its earlier sessions', async () => {
    const [first, second] = await studio.publishClass({ recurrence: EVERY_TUESDAY });

    await studio.callAsOwner(cancelSeriesContract, { sessionId: second.id });
    backend.clock.setTime('2027-04-01T12:00Z');
    await extendSeries.run(backend);

    expect(await studio.listSessions({ status: 'scheduled' })).toEqual([first]);
  });

  test('a series twice refunds a later booking once', async () => {
    const [first, , third] = await studio.publishClass({ recurrence: THREE_TUESDAYS });
    await studio.bookSeat(third);

    await studio.callAsOwner(cancelSeriesContract, { sessionId: first.id });
    await studio.callAsOwner(cancelSeriesContract, { sessionId: first.id });

    expect(await backend.listDocuments(paymentCollection, { type: 'refund' })).toHaveLength(1);
  });

  test('a batch leaves a session that has ended', async () => {
    const [first, second, third] = await studio.publishClass({ recurrence: THREE_TUESDAYS });
    backend.clock.setTime(first.endsAt);

    await studio.callAsOwner(cancelSessionBatchContract, { sessionIds: [first.id, second.id] });

    expect(await studio.listSessions({ status: 'scheduled' })).toEqual([first, third]);
  });
});
