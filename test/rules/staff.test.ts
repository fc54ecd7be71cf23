import { assertFails } from '@firebase/rules-unit-testing';
import { collection, getDocs, query, where } from 'firebase/firestore';
import { createAccount } from '@/dev/fixtures/auth';
import { inviteStaffContract } from '@/domain/staff/contracts';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const club = setUpClub(backend);
const connectAs = setUpRules();
let invitee;

beforeEach(async () => {
  invitee = await createAccount(backend);
  await club.call(inviteStaffContract, { email: invitee.email, role: 'manager' });
});

function listInvitationsAs(account) {
  const filters = [where('email', '==', invitee.email), where('status', '==', 'invited')];
  return getDocs(query(collection(connectAs(account), 'staff'), ...filters));
}

test('the invitee reads their invitation', async () => {
  expect((await listInvitationsAs(invitee)).size).toBe(1);
});

test('another account cannot read the invitation', async () => {
  await assertFails(listInvitationsAs(await createAccount(backend)));
});

test('an invited manager cannot read clients', async () => {
  const clients = collection(connectAs(invitee), 'clients');

  await assertFails(getDocs(query(clients, where('businessId', '==', club.id))));
});
