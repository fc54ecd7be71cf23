import { createAccount } from '@/dev/fixtures/auth';
import { DAY_MS } from '@/domain/core/time';
import {
  answerInvitationContract,
  inviteStaffContract,
  leaveBusinessContract,
  revokeInvitationContract,
} from '@/domain/staff/contracts';
import { getStaffId, staffCollection } from '@/domain/staff/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);
const email = 'nora@example.com';
let invitee;

beforeEach(async () => {
  await club.call(inviteStaffContract, { email: ' Nora@Example.com ', role: 'manager' });
  invitee = await createAccount(backend, { email, displayName: 'Nora' });
});

function answerInvitation(isAccepted, caller = invitee) {
  return backend.call(caller, answerInvitationContract, { businessId: club.id, isAccepted });
}

function leaveBusiness() {
  return backend.call(invitee, leaveBusinessContract, { businessId: club.id });
}

test('the mail names the club and the role', () => {
  expect(backend.mails).toMatchObject([
    {
      to: email,
      subject: 'Join Sample Club on Rallyset',
      text: expect.stringContaining('Role: Manager'),
    },
  ]);
});

test('an invitation grants nothing until it is accepted', async () => {
  await expectRefusal(leaveBusiness(), 'forbidden');
});

test('an account that was created after the invitation can accept it', async () => {
  await answerInvitation(true);

  const member = await backend.findDocument(staffCollection, getStaffId(club.id, invitee.userId));
  expect(member).toMatchObject({ role: 'manager', status: 'active', displayName: 'Nora' });
});

test('an invitation works once', async () => {
  await answerInvitation(true);
  await leaveBusiness();

  await expectRefusal(answerInvitation(true), 'not_found');
});

test('an invitation expires after 7 days', async () => {
  backend.clock.advanceBy(7 * DAY_MS);

  await expectRefusal(answerInvitation(true), 'invitation_expired');
});

test('resending renews an expired invitation', async () => {
  backend.clock.advanceBy(8 * DAY_MS);

  await club.call(inviteStaffContract, { email, role: 'manager' });

  await expect(answerInvitation(true)).resolves.toBeNull();
});

test('a revoked invitation cannot be accepted', async () => {
  await club.call(revokeInvitationContract, { email });

  await expectRefusal(answerInvitation(true), 'not_found');
});

test('a declined invitation cannot be accepted', async () => {
  await answerInvitation(false);

  await expectRefusal(answerInvitation(true), 'not_found');
});

test('an account whose email is not verified cannot accept', async () => {
  const unverifiedCaller = { ...invitee, claims: { email_verified: false } };

  await expectRefusal(answerInvitation(true, unverifiedCaller), 'not_found');
});

test('active staff cannot be invited', async () => {
  const request = club.call(inviteStaffContract, { email: club.owner.email, role: 'instructor' });

  await expectRefusal(request, 'already_staff');
});
