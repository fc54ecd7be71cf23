import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { createClient, createMember } from '@/dev/fixtures/clients';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const club = setUpClub(backend);
const connectAs = setUpRules();

function listOffers(account, email) {
  return getDocs(query(collection(connectAs(account), 'linkOffers'), where('email', '==', email)));
}

test('a member cannot read their own client record', async () => {
  const { account, client } = await createMember(backend, club.id);

  await assertFails(getDoc(doc(connectAs(account), 'clients', client.id)));
});

test('a link offer shows the holder of the email no tags or phone number', async () => {
  const account = await createAccount(backend);
  const { email } = account;
  const { id, name } = await createClient(backend, club.id, {
    email,
    phone: '600123456',
    tags: ['Late payer'],
  });

  const { docs } = await listOffers(account, email);

  expect(docs.map((offer) => offer.data())).toEqual([
    { id, businessId: club.id, clientId: id, clientName: name, email },
  ]);
});

test('link offers cannot be read with an unverified email', async () => {
  const account = await createAccount(backend);

  await assertFails(listOffers({ ...account, claims: { email_verified: false } }, account.email));
});

test("another address's link offers cannot be read", async () => {
  await assertFails(listOffers(await createAccount(backend), 'other@example.com'));
});
