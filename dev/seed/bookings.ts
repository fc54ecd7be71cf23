import { groupBy } from 'es-toolkit/array';
import { freezeClock } from '@/dev/invokeCallable';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { DAY_MS, toLocalDate, toTimestamp } from '@/domain/core/time';
import { getCollection, getDocument, listDocuments } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import { MAIN_BUSINESS_ID } from './logins';
import { seedAttendance } from './seats/attendance';
import { bookSampleDay, listSampleClients } from './seats/dailyBookings';
import { seedMemberBookings } from './seats/memberBookings';

const BOOKING_LEAD_MS = 3 * DAY_MS;
const HORIZON_DAYS = 5;

export async function seedBookings(ports: Ports): Promise<void> {
  const now = ports.clock.now();
  const { timeZone } = await getDocument(ports.db, businessCollection, MAIN_BUSINESS_ID);
  const sessions = await listDocuments(
    getCollection(ports.db, sessionCollection)
      .where('businessId', '==', MAIN_BUSINESS_ID)
      .orderBy('startsAt')
  );
  const sessionsByDate = groupBy(sessions, ({ startsAt }) => toLocalDate(startsAt, timeZone));
  const lastDate = toLocalDate(now + HORIZON_DAYS * DAY_MS, timeZone);

  const clients = await listSampleClients(ports);
  for (const [date, daySessions] of Object.entries(sessionsByDate)) {
    if (date > lastDate) break;
    const bookedAt = Math.min(now, toTimestamp(date, '12:00', timeZone) - BOOKING_LEAD_MS);
    await runUnitOfWork(freezeClock(ports, bookedAt), (work) =>
      bookSampleDay(work, date, daySessions, clients)
    );
  }
  await seedMemberBookings(ports, sessions);
  await runUnitOfWork(ports, seedAttendance);
}
