import { sortBy } from 'es-toolkit/array';
import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createActivity, createFacility } from '@/dev/fixtures/catalogue';
import { publishClassContract, updateSessionContract } from '@/domain/catalogue/contracts';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { readSessionDetails } from '@/domain/catalogue/sessionEdits';
import { toTimestamp } from '@/domain/core/time';
import { rentSlot } from '@/test/support/bookings';

const TIME_ZONE = 'Europe/Madrid';

export const EVERY_TUESDAY = { weekdays: [2], lastDate: null };

/** Formats the start of a session in club time, such as "2027-03-02 09:00". */
export function formatStart(session) {
  const { date, startTime } = readSessionDetails(session, TIME_ZONE);
  return `${date} ${startTime}`;
}

/** Gives each test a club with a €15 activity and a free court that has 30-minute slots. */
export function setUpStudio(backend) {
  const studio = {
    callAsOwner(contract, input) {
      return backend.call(studio.owner, contract, { businessId: studio.business.id, ...input });
    },

    async listSessions(filters = {}) {
      return sortBy(await backend.listDocuments(sessionCollection, filters), ['startsAt']);
    },

    /** Publishes a class on Tuesday 2 March 2027 from 09:00 to 10:00, and lists all sessions. */
    async publishClass(overrides = {}) {
      await studio.callAsOwner(publishClassContract, {
        activityId: studio.activity.id,
        date: '2027-03-02',
        startTime: '09:00',
        durationMin: 60,
        capacity: 10,
        instructorId: null,
        facilityId: null,
        recurrence: null,
        ...overrides,
      });
      return studio.listSessions();
    },

    async updateSession(session, scope, changes) {
      const details = { ...readSessionDetails(session, TIME_ZONE), ...changes };
      await studio.callAsOwner(updateSessionContract, { ...details, sessionId: session.id, scope });
      return studio.listSessions();
    },

    async bookSeat(session) {
      return createBooking(backend, await createAccount(backend), session);
    },

    async rentSlot(facility, date, startTime, account) {
      const member = account ?? (await createAccount(backend));
      return rentSlot(backend, member, facility, toTimestamp(date, startTime, TIME_ZONE));
    },
  };

  beforeEach(async () => {
    Object.assign(studio, await createClub(backend));
    studio.activity = await createActivity(backend, studio.business.id, { priceCents: 1500 });
    studio.court = await createFacility(backend, studio.business.id, { slotMinutes: 30 });
  });

  return studio;
}
