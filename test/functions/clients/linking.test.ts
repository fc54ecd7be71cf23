import { createAccount } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { createMembership } from '@/dev/fixtures/memberships';
import { answerLinkOfferContract, inviteClientContract } from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
const email = 'carmen@example.com';
let account;

beforeEach(async () => {
  account = await createAccount(backend, { email, displayName: 'Carmen' });
});

async function bookClass(payWith = 'card') {
  const session = await createSession(backend, club.id, { priceCents: 1500 });
  return createBooking(backend, account, session, payWith);
}

function answerOffer(client, isAccepted, caller = account) {
  return backend.call(caller, answerLinkOfferContract, { clientId: client.id, isAccepted });
}

test('a first booking creates the client from the profile and verified email', async () => {
  await bookClass();

  expect(await backend.listDocuments(clientCollection)).toMatchObject([
    { name: 'Carmen', email, userId: account.userId },
  ]);
});

test('a booking restores an archived client', async () => {
  await createClient(backend, club.id, { userId: account.userId, archived: true });

  await bookClass();

  expect(await backend.listDocuments(clientCollection)).toMatchObject([{ archived: false }]);
});

test('a first booking is refused while a link offer is unanswered', async () => {
  await createClient(backend, club.id, { email });

  await expectRefusal(bookClass(), 'client_link_pending');
});

test('after declining, a booking creates a separate client', async () => {
  const client = await createClient(backend, club.id, { email });
  await answerOffer(client, false);

  const booking = await bookClass();

  expect(booking.clientId).not.toBe(client.id);
});

test('a retried acceptance gives the account the memberships and ledger of the client', async () => {
  const client = await createClient(backend, club.id, { email });
  await createMembership(backend, client);
  const input = { requestId: 'request', clientId: client.id, isAccepted: true };

  await backend.call(account, answerLinkOfferContract, input);
  await backend.call(account, answerLinkOfferContract, input);

  for (const collection of [clientCollection, membershipCollection, ledgerCollection]) {
    expect(await backend.listDocuments(collection)).toMatchObject([{ userId: account.userId }]);
  }
});

test.each([
  ['accept', true],
  ['decline', false],
])('an account with another email cannot %s', async (_, isAccepted) => {
  const client = await createClient(backend, club.id, { email });

  await expectRefusal(answerOffer(client, isAccepted, await createAccount(backend)), 'not_found');
});

test('an account whose email is not verified cannot accept', async () => {
  const client = await createClient(backend, club.id, { email });
  const unverifiedCaller = { ...account, claims: { email_verified: false } };

  await expectRefusal(answerOffer(client, true, unverifiedCaller), 'not_found');
});

test('an invitation offers a declined record again', async () => {
  const client = await createClient(backend, club.id, { email });
  await answerOffer(client, false);

  await club.call(inviteClientContract, { clientId: client.id });

  await expect(answerOffer(client, true)).resolves.toBeNull();
});

test('a sender can mail one address three invitations an hour', async () => {
  const client = await createClient(backend, club.id, { email });
  const sendInvitation = () => club.call(inviteClientContract, { clientId: client.id });
  for (let count = 0; count < 3; count++) await sendInvitation();

  await expectRefusal(sendInvitation(), 'rate_limited');
  expect(backend.mails).toHaveLength(3);
});

describe('a mother and her son who share an email', () => {
  let mother;
  let son;

  beforeEach(async () => {
    mother = await createClient(backend, club.id, { name: 'Carmen Ruiz', email });
    son = await createClient(backend, club.id, { name: 'Pablo Ruiz', email });
    await createMembership(backend, mother, { creditsLeft: 3 });
    await createMembership(backend, son, { creditsLeft: 5 });
    await answerOffer(mother, true);
  });

  test('keep separate credits and history', async () => {
    const booking = await bookClass('credit');

    expect(booking.clientId).toBe(mother.id);
    expect(
      await backend.listDocuments(membershipCollection, { clientId: mother.id })
    ).toMatchObject([{ creditsLeft: 2 }]);
    expect(await backend.listDocuments(membershipCollection, { clientId: son.id })).toMatchObject([
      { creditsLeft: 5, userId: null },
    ]);
  });

  test('cannot both be linked to her account', async () => {
    await expectRefusal(answerOffer(son, true), 'not_found');
  });

  test('need a second address before he can be invited', async () => {
    await expectRefusal(
      club.call(inviteClientContract, { clientId: son.id }),
      'client_email_in_use'
    );
  });
});
