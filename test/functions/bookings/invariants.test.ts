import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { createAccounts } from '@/dev/fixtures/auth';
import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { joinWaitlistContract, leaveWaitlistContract } from '@/domain/bookings/contracts';
import { bookingCollection } from '@/domain/bookings/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { paymentCollection } from '@/domain/payments/schemas';
import {
  cancelBooking,
  createClubWithSession,
  createCreditHolder,
  getCreditsLeft,
} from '@/test/support/bookings';
import { expectConsistentSession } from '@/test/support/invariants';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
const PRICE_CENTS = 1500;
const INITIAL_CREDITS = 2;

const COMMANDS = {
  hold: (account, session) => requestSeat(backend, account, session, 'card'),
  payByCard: (account, session) => createBooking(backend, account, session, 'card'),
  payByCredit: (account, session) => createBooking(backend, account, session, 'credit'),
  join: (account, { id }) => backend.call(account, joinWaitlistContract, { sessionId: id }),
  leave: (account, { id }) => backend.call(account, leaveWaitlistContract, { sessionId: id }),
  advanceClock: async () => backend.clock.advanceBy(400 * MINUTE_MS),
  async cancel(account) {
    const bookings = await backend.listDocuments(bookingCollection, { userId: account.userId });
    for (const booking of bookings) await cancelBooking(backend, account, booking);
  },
};

const stepArbitrary = fc.record({
  command: fc.constantFrom(...Object.keys(COMMANDS)),
  accountIndex: fc.nat(2),
});

async function expectBalancedAccounts(businessId, creditHolder) {
  const bookings = await backend.listDocuments(bookingCollection, { businessId });
  const chargedBookings = bookings.filter((booking) => !booking.isRefunded);
  const payments = await backend.listDocuments(paymentCollection, { businessId });

  const netCents = sumBy(payments, (row) => row.amountCents * (row.type === 'refund' ? -1 : 1));
  expect(netCents).toBe(chargedBookings.filter(({ paymentId }) => paymentId).length * PRICE_CENTS);
  const spentCredits = chargedBookings.filter(({ paidWith }) => paidWith === 'credit').length;
  expect(await getCreditsLeft(backend, creditHolder)).toBe(INITIAL_CREDITS - spentCredits);
}

test('seats, money and credits balance after any sequence of calls', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 16 }),
    async (steps) => {
      const { business, session } = await createClubWithSession(backend, {
        capacity: 1,
        priceCents: PRICE_CENTS,
      });
      const creditHolder = await createCreditHolder(backend, business.id, INITIAL_CREDITS);
      const accounts = [creditHolder, ...(await createAccounts(backend, 2))];

      for (const { command, accountIndex } of steps) {
        await COMMANDS[command](accounts[accountIndex], session).catch((error) => {
          if (error.name !== 'Refusal' || error.code === 'unexpected') throw error;
        });
      }

      await expectConsistentSession(backend, session);
      await expectBalancedAccounts(business.id, creditHolder);
    }
  );

  await fc.assert(property, { seed: 1, numRuns: 6 });
});
