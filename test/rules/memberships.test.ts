import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();
let club;
let membershipId;

beforeEach(async () => {
  club = await createMembershipScenario(backend);
  membershipId = await club.sellPlan();
});

function queryClubAs(account, collectionName) {
  return connectAs(account).collection(collectionName).where('businessId', '==', club.businessId);
}

test.each(['payments', 'revenueTotals'])('only the owner lists %s', async (collectionName) => {
  const manager = await createStaffAccount(backend, club.businessId, 'manager');

  await assertSucceeds(queryClubAs(club.owner, collectionName).get());
  await assertFails(queryClubAs(manager, collectionName).get());
});

test('a manager lists the refunds owed at the desk, and an instructor does not', async () => {
  async function listOwedRefundsAs(role) {
    const account = await createStaffAccount(backend, club.businessId, role);
    return queryClubAs(account, 'payments').where('settlement', '==', 'owed').get();
  }

  await assertSucceeds(listOwedRefundsAs('manager'));
  await assertFails(listOwedRefundsAs('instructor'));
});

test.each(['memberships', 'creditLedger'])('a member lists only their own %s', async (name) => {
  const query = queryClubAs(club.account, name);

  await assertSucceeds(query.where('userId', '==', club.account.userId).get());
  await assertFails(query.get());
});

test('neither the member nor the owner writes credits', async () => {
  for (const account of [club.account, club.owner]) {
    const membership = connectAs(account).doc(`memberships/${membershipId}`);
    await assertFails(membership.update({ creditsLeft: 99 }));
  }
});

test('the owner does not write payoutsEnabled', async () => {
  const business = connectAs(club.owner).doc(`businesses/${club.businessId}`);

  await assertFails(business.update({ payoutsEnabled: false }));
});
