import { range } from 'es-toolkit/math';
import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient, createMember } from '@/dev/fixtures/clients';
import { insertDocument, insertDocuments } from '@/dev/fixtures/insertDocuments';
import { createMembership } from '@/dev/fixtures/memberships';
import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { addClientNoteContract, mergeClientsContract } from '@/domain/clients/contracts';
import {
  clientCollection,
  clientNoteCollection,
  linkOfferCollection,
} from '@/domain/clients/schemas';
import { ledgerCollection, membershipCollection } from '@/domain/memberships/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { MERGE_BATCH_SIZE, resumeClientMerges } from '@/functions/clients/mergeClients';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);

function mergeClients(client, duplicate) {
  const input = { requestId: duplicate.id, clientId: client.id, duplicateId: duplicate.id };
  return club.call(mergeClientsContract, input);
}

test('every record of the duplicate moves to the client that stays', async () => {
  const client = await createClient(backend, club.id);
  const { account, client: duplicate } = await createMember(backend, club.id);
  const session = await createSession(backend, club.id, { priceCents: 1500 });
  const booking = await createBooking(backend, account, session);
  const waitlistFields = { position: 1, status: 'waiting', expiresAt: session.startsAt };
  await insertDocument(backend, waitlistCollection, { ...booking, ...waitlistFields });
  await createMembership(backend, duplicate);
  await club.call(addClientNoteContract, { clientId: duplicate.id, text: 'Pays cash' });

  await mergeClients(client, duplicate);

  const expected = { clientId: client.id, clientName: client.name, userId: account.userId };
  for (const collection of [
    bookingCollection,
    waitlistCollection,
    membershipCollection,
    paymentCollection,
  ]) {
    expect(await backend.listDocuments(collection)).toMatchObject([expected]);
  }
  for (const collection of [ledgerCollection, clientNoteCollection]) {
    expect(await backend.listDocuments(collection)).toMatchObject([{ clientId: client.id }]);
  }
});

test('details, visits and plan are combined once, also when the request is repeated', async () => {
  const client = await createClient(backend, club.id, {
    tags: ['A'],
    visitCount: 3,
    lastVisitAt: 1000,
  });
  const duplicate = await createClient(backend, club.id, {
    name: 'C. Client',
    phone: '600123456',
    tags: ['B'],
    visitCount: 4,
    lastVisitAt: 2000,
  });
  await createMembership(backend, duplicate);

  await mergeClients(client, duplicate);
  await mergeClients(client, duplicate);

  expect(await backend.listDocuments(clientCollection)).toMatchObject([
    {
      name: client.name,
      phone: '600123456',
      tags: ['A', 'B'],
      visitCount: 7,
      lastVisitAt: 2000,
      planStatus: 'active',
    },
  ]);
});

test("the duplicate's account takes over the client that stays", async () => {
  const client = await createClient(backend, club.id, { email: 'old@example.com' });
  await createMembership(backend, client);
  const { account, client: duplicate } = await createMember(backend, club.id);

  await mergeClients(client, duplicate);

  expect(await backend.listDocuments(membershipCollection)).toMatchObject([
    { userId: account.userId },
  ]);
  expect(await backend.listDocuments(linkOfferCollection)).toEqual([]);
});

test('clients of different accounts cannot be merged', async () => {
  const first = await createMember(backend, club.id);
  const second = await createMember(backend, club.id);

  await expectRefusal(mergeClients(first.client, second.client), 'merge_different_accounts');
});

test('clients who both hold a seat in an upcoming session cannot be merged', async () => {
  const { account, client } = await createMember(backend, club.id);
  const duplicate = await createClient(backend, club.id);
  const booking = await createBooking(backend, account, await createSession(backend, club.id));
  await insertDocument(backend, bookingCollection, {
    ...booking,
    id: 'walk-in',
    clientId: duplicate.id,
    userId: null,
  });

  await expectRefusal(mergeClients(client, duplicate), 'merge_booking_conflict');
});

describe('an interrupted merge', () => {
  const noteCount = MERGE_BATCH_SIZE + 5;
  let client;

  beforeEach(async () => {
    client = await createClient(backend, club.id, { visitCount: 1 });
    const duplicate = await createClient(backend, club.id, { visitCount: 2 });
    const note = {
      businessId: club.id,
      clientId: duplicate.id,
      authorId: null,
      authorName: '',
      text: 'Note',
      createdAt: 0,
    };
    await insertDocuments(
      backend,
      clientNoteCollection,
      range(noteCount).map((index) => ({ ...note, id: `note-${index}` }))
    );
    await interruptAfterCommits(backend, 1, () => mergeClients(client, duplicate));
  });

  test('is completed by the job', async () => {
    expect(await backend.listDocuments(clientCollection)).toHaveLength(2);

    await resumeClientMerges.run(backend);

    expect(await backend.listDocuments(clientCollection)).toMatchObject([{ visitCount: 3 }]);
    expect(await backend.listDocuments(clientNoteCollection, { clientId: client.id })).toHaveLength(
      noteCount
    );
  });

  test('follows a later merge of its target', async () => {
    const finalClient = await createClient(backend, club.id);
    await mergeClients(finalClient, client);

    await resumeClientMerges.run(backend);

    expect(
      await backend.listDocuments(clientNoteCollection, { clientId: finalClient.id })
    ).toHaveLength(noteCount);
  });
});
