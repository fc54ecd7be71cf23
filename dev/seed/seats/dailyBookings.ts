import { sortBy } from 'es-toolkit/array';
import { getPseudoRandom } from '@/dev/fixtures/pseudoRandom';
import { listSeedClientIds } from '@/dev/seed/clients';
import { MAIN_BUSINESS_ID } from '@/dev/seed/logins';
import { bookingCollection } from '@/domain/bookings/schemas';
import { businessCollection } from '@/domain/business/schemas';
import { buildRentalSession, listFacilitySlots } from '@/domain/catalogue/facilitySlots';
import { facilityCollection, sessionCollection, type Session } from '@/domain/catalogue/schemas';
import { clientCollection, type Client } from '@/domain/clients/schemas';
import { hasOverlap } from '@/domain/core/timeSpan';
import { chooseMembership } from '@/domain/memberships/chooseMembership';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { getBookingId } from '@/functions/bookings/queries';
import { createId, getCollection, listDocuments } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { bookSampleSeat, type SampleSeat } from './sampleSeat';

const ACTIVE_CLIENT_GROUPS = ['appRegulars', 'deskRegulars', 'newcomers'] as const;
const RENTAL_PROBABILITY = 0.12;
const DROP_IN_PROBABILITY = 0.2;
const MIN_CREDITS_LEFT = 2;

interface SampleClient extends Client {
  /** An earlier booking would predate the client, or put their credit ledger out of order. */
  earliestBookingAt: number;
}

export async function listSampleClients({ db }: Ports): Promise<SampleClient[]> {
  const clientIds = ACTIVE_CLIENT_GROUPS.flatMap(listSeedClientIds);
  const clients = await listDocuments(getCollection(db, clientCollection));
  const ledger = await listDocuments(getCollection(db, ledgerCollection));

  return clients
    .filter(({ id }) => clientIds.includes(id))
    .map((client) => {
      const records = [client, ...ledger.filter(({ clientId }) => clientId === client.id)];
      return {
        ...client,
        earliestBookingAt: Math.max(...records.map(({ createdAt }) => createdAt)),
      };
    });
}

async function createRentals(
  work: UnitOfWork,
  date: string,
  classes: Session[]
): Promise<Session[]> {
  const business = await work.get(businessCollection, MAIN_BUSINESS_ID);
  const facilities = await work.findWhere(facilityCollection, { businessId: business.id });

  return facilities.flatMap((facility) => {
    const lessons = classes.filter(({ facilityId }) => facilityId === facility.id);
    return listFacilitySlots(business, facility, date)
      .filter((slot) => !lessons.some((lesson) => hasOverlap(lesson, slot)))
      .filter((slot) => getPseudoRandom(facility.id, slot.startsAt) < RENTAL_PROBABILITY)
      .map((slot) => work.save(sessionCollection, buildRentalSession(createId(), facility, slot)));
  });
}

/** Fills each class to at most three quarters, with at most one seat a day for each client. */
async function assignSeats(
  work: UnitOfWork,
  sessions: Session[],
  clients: Client[]
): Promise<SampleSeat[]> {
  const activeMemberships = await work.findWhere(membershipCollection, { status: 'active' });
  const memberships = activeMemberships.filter(
    ({ creditsLeft }) => creditsLeft === null || creditsLeft > MIN_CREDITS_LEFT
  );
  const seats: SampleSeat[] = [];

  for (const session of sortBy(sessions, ['capacity'])) {
    const { id: sessionId, startsAt, capacity, priceCents } = session;
    const candidates = sortBy(clients, [({ id }) => getPseudoRandom('order', id, startsAt)])
      .filter((client) => !seats.some((seat) => seat.client === client))
      .map((client) => {
        const ownMemberships = memberships.filter(({ clientId }) => clientId === client.id);
        const { membership } = chooseMembership(ownMemberships, session, work.now);
        return { sessionId, client, membership, qrToken: createId() };
      })
      .filter(
        ({ client, membership }) =>
          membership ||
          priceCents === 0 ||
          getPseudoRandom(client.id, startsAt) < DROP_IN_PROBABILITY
      );
    const occupancy = 0.5 + 0.25 * getPseudoRandom(startsAt);
    seats.push(...candidates.slice(0, Math.max(1, Math.floor(capacity * occupancy))));
  }
  return seats;
}

export async function bookSampleDay(
  work: UnitOfWork,
  date: string,
  classes: Session[],
  clients: SampleClient[]
): Promise<void> {
  const sessions = [...classes, ...(await createRentals(work, date, classes))];
  const eligibleClients = clients.filter(({ earliestBookingAt }) => earliestBookingAt <= work.now);
  const seats = await assignSeats(work, sessions, eligibleClients);

  await work.prefetch(classes.map(({ id }) => [sessionCollection, id]));
  await work.prefetch(seats.map(({ qrToken }) => [bookingCollection, getBookingId(qrToken)]));
  for (const seat of seats) await bookSampleSeat(work, seat);
}
