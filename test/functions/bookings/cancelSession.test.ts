import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { getSessionImpactContract, joinWaitlistContract } from '@/domain/bookings/contracts';
import { waitlistCollection } from '@/domain/bookings/schemas';
import { HOUR_MS } from '@/domain/core/time';
import { noticeCollection } from '@/domain/notices/schemas';
import { resumeSessionCancellations } from '@/functions/bookings/cancelSessions';
import {
  cancelBooking,
  cancelSession,
  createClubWithSession,
  createCreditHolder,
  getBookedCount,
  getCreditsLeft,
  listRefunds,
} from '@/test/support/bookings';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { listNoticeTypes } from '@/test/support/notices';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

function interruptCancellation(owner, session) {
  return interruptAfterCommits(backend, 1, () => cancelSession(backend, owner, session));
}

test('cancelling twice refunds 3 cards and 2 credits once, with 5 notices', async () => {
  const { business, owner, session } = await createClubWithSession(backend, { priceCents: 1500 });
  const creditHolders = [
    await createCreditHolder(backend, business.id),
    await createCreditHolder(backend, business.id),
  ];
  for (const account of creditHolders) await createBooking(backend, account, session, 'credit');
  for (const account of await createAccounts(backend, 3)) {
    await createBooking(backend, account, session);
  }

  await cancelSession(backend, owner, session);
  await cancelSession(backend, owner, session);

  const refunds = await listRefunds(backend, session);
  expect(refunds.map((refund) => refund.amountCents)).toEqual([1500, 1500, 1500]);
  expect(backend.gateway.refunds.size).toBe(3);
  for (const account of creditHolders) expect(await getCreditsLeft(backend, account)).toBe(1);
  expect(await backend.listDocuments(noticeCollection)).toHaveLength(5);
  expect(backend.mails).toHaveLength(5);
});

test('the job completes an interrupted cancellation that spans several transactions', async () => {
  const { owner, session } = await createClubWithSession(backend, { capacity: 30 });
  const accounts = await createAccounts(backend, 26);
  await Promise.all(accounts.map((account) => createBooking(backend, account, session)));
  await interruptCancellation(owner, session);

  await resumeSessionCancellations.run(backend);
  await resumeSessionCancellations.run(backend);

  expect(await getBookedCount(backend, session)).toBe(0);
  expect(await backend.listDocuments(noticeCollection)).toHaveLength(26);
});

test('a late cancellation during an interrupted session cancellation is refunded', async () => {
  const { owner, session } = await createClubWithSession(backend, { priceCents: 1500 });
  const account = await createAccount(backend);
  const booking = await createBooking(backend, account, session);
  backend.clock.setTime(session.startsAt - HOUR_MS);
  await interruptCancellation(owner, session);

  await cancelBooking(backend, account, booking);

  expect(await listRefunds(backend, session)).toHaveLength(1);
});

test('the waitlist of a cancelled class is notified and not promoted', async () => {
  const { owner, session } = await createClubWithSession(backend, { capacity: 1 });
  const [bookedAccount, waitingAccount] = await createAccounts(backend, 2);
  await createBooking(backend, bookedAccount, session);
  await backend.call(waitingAccount, joinWaitlistContract, { sessionId: session.id });

  await cancelSession(backend, owner, session);

  expect(await listNoticeTypes(backend, waitingAccount)).toEqual(['session_cancelled']);
  expect(await backend.listDocuments(waitlistCollection)).toEqual([]);
});

test('a session that has ended cannot be cancelled', async () => {
  const { owner, session } = await createClubWithSession(backend);
  backend.clock.setTime(session.endsAt);

  await expectRefusal(cancelSession(backend, owner, session), 'session_already_over');
});

test('the impact preview names each client and refund', async () => {
  const { business, owner, session } = await createClubWithSession(backend, { priceCents: 1500 });
  await createBooking(backend, await createAccount(backend, { displayName: 'Ana Ruiz' }), session);

  const { bookings } = await backend.call(owner, getSessionImpactContract, {
    businessId: business.id,
    sessionIds: [session.id],
  });

  expect(bookings).toMatchObject([
    { clientName: 'Ana Ruiz', refundKind: 'card', priceCents: 1500 },
  ]);
});
