import { createStaffAccount } from '@/dev/fixtures/staff';
import { businessCollection } from '@/domain/business/schemas';
import { DAY_MS } from '@/domain/core/time';
import {
  answerOwnershipOfferContract,
  offerOwnershipContract,
  removeStaffContract,
} from '@/domain/staff/contracts';
import { ownershipOfferCollection, staffCollection } from '@/domain/staff/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
let recipient;

beforeEach(async () => {
  recipient = await createStaffAccount(backend, club.id, 'instructor');
  await club.call(offerOwnershipContract, { userId: recipient.userId });
});

function acceptOffer(caller = recipient) {
  return backend.call(caller, answerOwnershipOfferContract, {
    businessId: club.id,
    isAccepted: true,
  });
}

async function listUserIds(role) {
  const members = await backend.listDocuments(staffCollection, { role });
  return members.map((member) => member.userId);
}

test('an offer alone does not change the owner', async () => {
  expect(await listUserIds('owner')).toEqual([club.owner.userId]);
});

test('accepting makes the recipient the only owner, and the previous owner a manager', async () => {
  await acceptOffer();

  expect(await listUserIds('owner')).toEqual([recipient.userId]);
  expect(await listUserIds('manager')).toEqual([club.owner.userId]);
});

test('a transfer disconnects payouts', async () => {
  await acceptOffer();

  expect(await backend.findDocument(businessCollection, club.id)).toMatchObject({
    ownerId: recipient.userId,
    payoutsEnabled: false,
  });
});

test('other staff cannot accept', async () => {
  const manager = await createStaffAccount(backend, club.id, 'manager');

  await expectRefusal(acceptOffer(manager), 'not_found');
});

test('a withdrawn offer cannot be accepted', async () => {
  await club.call(offerOwnershipContract, { userId: null });

  await expectRefusal(acceptOffer(), 'not_found');
});

test('an offer expires after 7 days', async () => {
  backend.clock.advanceBy(7 * DAY_MS);

  await expectRefusal(acceptOffer(), 'invitation_expired');
});

test('removing the recipient withdraws the offer', async () => {
  await club.call(removeStaffContract, { userId: recipient.userId, substituteId: null });

  expect(await backend.listDocuments(ownershipOfferCollection)).toEqual([]);
});
