import { createBooking } from '@/dev/fixtures/bookings';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient, createMember } from '@/dev/fixtures/clients';
import { createMembership } from '@/dev/fixtures/memberships';
import { bookingCollection } from '@/domain/bookings/schemas';
import { saveClientContract, setClientArchivedContract } from '@/domain/clients/contracts';
import {
  clientCollection,
  clientTagCollection,
  linkOfferCollection,
} from '@/domain/clients/schemas';
import { membershipCollection } from '@/domain/memberships/schemas';
import { resumeClientSyncs } from '@/functions/clients/syncRecords';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
const DETAILS = { name: 'Ana Soto', email: null, phone: null, tags: [] };

function saveClient(clientId, details) {
  return club.call(saveClientContract, { clientId, details: { ...DETAILS, ...details } });
}

test('a repeated request creates one client', async () => {
  const input = { requestId: 'request-1', clientId: null, details: DETAILS };

  await club.call(saveClientContract, input);
  await club.call(saveClientContract, input);

  expect(await backend.listDocuments(clientCollection)).toHaveLength(1);
});

test('a rename reaches the bookings and memberships of the client', async () => {
  const { account, client } = await createMember(backend, club.id);
  await createMembership(backend, client);
  await createBooking(backend, account, await createSession(backend, club.id));

  await saveClient(client.id, { name: 'Samuel Sample' });

  for (const collection of [bookingCollection, membershipCollection]) {
    expect(await backend.listDocuments(collection)).toMatchObject([
      { clientName: 'Samuel Sample' },
    ]);
  }
});

test('the job completes an interrupted rename', async () => {
  const client = await createClient(backend, club.id, { name: 'New Name', hasStaleRecords: true });
  await createMembership(backend, { ...client, name: 'Old Name' });

  await resumeClientSyncs.run(backend);

  expect(await backend.listDocuments(membershipCollection)).toMatchObject([
    { clientName: 'New Name' },
  ]);
  expect(await backend.listDocuments(clientCollection, { hasStaleRecords: true })).toEqual([]);
});

test('correcting an email moves the link offer to the new address', async () => {
  const client = await saveClient(null, { email: 'typo@example.com' });

  await saveClient(client.id, { email: 'ana@example.com' });

  expect(await backend.listDocuments(linkOfferCollection)).toMatchObject([
    { email: 'ana@example.com' },
  ]);
});

test('a tag takes the spelling that is already in use', async () => {
  await saveClient(null, { tags: ['Pádel'] });

  const client = await saveClient(null, { tags: ['padel', 'PADEL'] });

  expect(client.tags).toEqual(['Pádel']);
});

test('a tag is unlisted when its last client loses it', async () => {
  await saveClient(null, { tags: ['Shared'] });
  const client = await saveClient(null, { tags: ['Shared', 'Unique'] });

  await saveClient(client.id, { tags: [] });

  expect(await backend.listDocuments(clientTagCollection)).toMatchObject([{ name: 'Shared' }]);
});

test('a client whose plan still renews cannot be archived', async () => {
  const client = await createClient(backend, club.id);
  await createMembership(backend, client);

  const request = club.call(setClientArchivedContract, { clientId: client.id, archived: true });

  await expectRefusal(request, 'client_plan_renews');
});
