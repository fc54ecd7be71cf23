import { createAccount } from '@/dev/fixtures/auth';
import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createMember } from '@/dev/fixtures/clients';
import { createMembership } from '@/dev/fixtures/memberships';
import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { unlinkClientContract } from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
let account;
let client;

beforeEach(async () => {
  ({ account, client } = await createMember(backend, club.id));
});

function unlinkClient(clientId = client.id) {
  return club.call(unlinkClientContract, { clientId });
}

test('unlinking removes the account from every record of the client', async () => {
  await createMembership(backend, client);
  await createBooking(backend, account, await createSession(backend, club.id));

  await unlinkClient();

  const collections = [clientCollection, membershipCollection, ledgerCollection, bookingCollection];
  for (const collection of collections) {
    expect(await backend.listDocuments(collection)).toMatchObject([{ userId: null }]);
  }
});

test("a membership no longer renews on the unlinked account's card", async () => {
  await createMembership(backend, client, { cardChargeId: 'charge-1' });

  await unlinkClient();

  expect(await backend.listDocuments(membershipCollection)).toMatchObject([
    { status: 'active', cardChargeId: null },
  ]);
});

test('unlinking removes the client from waitlists', async () => {
  const session = await createSession(backend, club.id, { capacity: 1 });
  await createBooking(backend, await createAccount(backend), session);
  await backend.call(account, joinWaitlistContract, { sessionId: session.id });

  await unlinkClient();

  expect(await backend.listDocuments(waitlistCollection)).toEqual([]);
});

test("the account's next booking creates a separate client", async () => {
  await unlinkClient();

  const booking = await createBooking(backend, account, await createSession(backend, club.id));

  expect(booking.clientId).not.toBe(client.id);
});

test('unlinking is refused while the account is paying for a seat', async () => {
  const session = await createSession(backend, club.id, { priceCents: 1500 });
  await requestSeat(backend, account, session, 'card');

  await expectRefusal(unlinkClient(), 'client_payment_in_progress');
});

test('a client that the account created cannot be unlinked', async () => {
  const session = await createSession(backend, club.id);
  const booking = await createBooking(backend, await createAccount(backend), session);

  await expectRefusal(unlinkClient(booking.clientId), 'client_created_by_account');
});
