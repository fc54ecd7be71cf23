import { DAY_MS } from '@/domain/core/time';
import { getSeatState } from './seatState';

const NOW = 1000;
const business = { status: 'open' };
const span = { startsAt: DAY_MS, endsAt: 2 * DAY_MS };
const session = {
  id: 's',
  activityId: 'a',
  status: 'scheduled',
  capacity: 1,
  waitlistCount: 0,
  ...span,
};

test("the member's expired hold makes the last seat available before the server reclaims it", () => {
  const hold = {
    sessionId: 's',
    status: 'pending_payment',
    holdExpiresAt: NOW,
    createdAt: 0,
    ...span,
  };

  const state = getSeatState(
    { ...session, bookedCount: 1 },
    business,
    { bookings: [hold], entries: [] },
    NOW
  );

  expect(state).toEqual({ kind: 'available', seatCount: 1, hasExpiredHold: true });
});

test('an empty seat that is offered to the waitlist is not available to others', () => {
  const offeredSession = { ...session, bookedCount: 0, waitlistCount: 1 };

  const state = getSeatState(offeredSession, business, { bookings: [], entries: [] }, NOW);

  expect(state).toEqual({ kind: 'full' });
});
