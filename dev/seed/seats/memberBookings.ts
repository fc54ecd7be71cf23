import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { freezeClock, invokeCallable } from '@/dev/invokeCallable';
import { SEED_MEMBERS } from '@/dev/seed/clients';
import { TEST_LOGINS } from '@/dev/seed/logins';
import { cancelSessionContract, joinWaitlistContract } from '@/domain/bookings/contracts';
import type { Session } from '@/domain/catalogue/schemas';
import { isRefusal } from '@/domain/core/refusal';
import { DAY_MS, HOUR_MS } from '@/domain/core/time';
import type { Ports } from '@/functions/core/ports';

const { member, manager } = TEST_LOGINS;

function getNextSession(sessions: Session[], activityId: string, earliestStart: number): Session {
  const session = sessions.find(
    (candidate) => candidate.activityId === activityId && candidate.startsAt > earliestStart
  );
  if (!session) throw new Error(`Activity ${activityId} has no session after ${earliestStart}`);
  return session;
}

/** Fills `session`, and puts one regular and then the member login on its waitlist. */
async function seedWaitlist(ports: Ports, session: Session): Promise<void> {
  const input = { sessionId: session.id };
  for (const account of SEED_MEMBERS) {
    try {
      await createBooking(ports, account, session);
    } catch (error) {
      if (!isRefusal(error, 'session_full')) throw error;
      await invokeCallable(ports, account, joinWaitlistContract, input);
      break;
    }
  }
  await invokeCallable(ports, member, joinWaitlistContract, input);
}

/** Gives the member login past and upcoming bookings, a waitlist entry and a cancelled class. */
export async function seedMemberBookings(ports: Ports, sessions: Session[]): Promise<void> {
  const now = ports.clock.now();
  const attendedSessions = sessions
    .filter(({ endsAt }) => endsAt < now)
    .reverse()
    .filter((_, index) => index % 9 === 0);
  for (const session of attendedSessions) {
    await createBooking(freezeClock(ports, session.startsAt - DAY_MS), member, session);
  }

  const tomorrow = now + DAY_MS;
  await createBooking(
    ports,
    member,
    getNextSession(sessions, 'seed-yoga', now + HOUR_MS),
    'credit'
  );
  await createBooking(ports, member, getNextSession(sessions, 'seed-padel-lesson', tomorrow));
  await seedWaitlist(ports, getNextSession(sessions, 'seed-pilates', tomorrow));

  const { id, businessId } = getNextSession(sessions, 'seed-run-club', now + 3 * DAY_MS);
  await requestSeat(ports, member, { id, businessId });
  await invokeCallable(ports, manager, cancelSessionContract, { businessId, sessionId: id });
}
