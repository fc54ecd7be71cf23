import { createAccount } from '@/dev/fixtures/auth';
import { createBooking, requestSeat } from '@/dev/fixtures/bookings';
import { createClub } from '@/dev/fixtures/business';
import { createActivity, createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { buildImageUpload } from '@/dev/fixtures/images';
import { createPlan } from '@/dev/fixtures/memberships';
import { createReceipt } from '@/dev/fixtures/payments';
import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { publishClassContract } from '@/domain/catalogue/contracts';
import {
  addClientNoteContract,
  answerLinkOfferContract,
  inviteClientContract,
  mergeClientsContract,
} from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { MINUTE_MS } from '@/domain/core/time';
import { bookWalkInContract } from '@/domain/desk/contracts';
import { setAvatarContract } from '@/domain/images/contracts';
import { importClientsContract } from '@/domain/imports/contracts';
import {
  changeClientMembershipContract,
  redeemReceiptContract,
} from '@/domain/memberships/contracts';
import {
  answerInvitationContract,
  closeBusinessContract,
  inviteStaffContract,
  leaveBusinessContract,
  offerOwnershipContract,
} from '@/domain/staff/contracts';
import { createId } from '@/functions/core/documents';
import { createCommunityData } from '@/test/support/createCommunityData';
import { createPersonalData } from '@/test/support/createPersonalData';
import { requestCode } from '@/test/support/signInCodes';

/** `callAsOwner` supplies the club's `businessId`. */
async function createOwnedClub(backend, ownerAccount) {
  const { business, owner } = await createClub(backend, {}, ownerAccount);
  const businessId = business.id;
  const callAsOwner = (contract, input) => backend.call(owner, contract, { businessId, ...input });
  return { businessId, callAsOwner };
}

function createDeletionMarker({ db }, { userId }) {
  const marker = { id: 'deleted-log', userId, updatedAt: 1, syncedAt: new Date(), deleted: true };
  return db.doc(`workoutLogs/${marker.id}`).set(marker);
}

/** Returns the client's ID. Every free text of staff contains the user's name. */
async function linkImportedClient(backend, account, { businessId, callAsOwner }) {
  const { displayName: name, email, phone } = account;
  const noPlan = { planId: null, planName: null, creditsLeft: null, expiryDate: null };
  await callAsOwner(importClientsContract, {
    rows: [{ ...noPlan, name, email, phone, tags: [name], note: name }],
  });
  const [{ id: clientId }] = await backend.listDocuments(clientCollection, { businessId });
  await callAsOwner(inviteClientContract, { clientId });
  await backend.call(account, answerLinkOfferContract, { clientId, isAccepted: true });

  const plan = await createPlan(backend, businessId);
  const receipt = createReceipt(account, { kind: 'plan', id: plan.id }, plan.priceCents);
  const { membershipId } = await backend.call(account, redeemReceiptContract, { receipt });
  const change = { kind: 'adjustCredits', direction: 'add', creditCount: 1, reason: name };
  await callAsOwner(changeClientMembershipContract, { membershipId, change });
  return clientId;
}

async function createClientData(backend, account, friend) {
  const club = await createOwnedClub(backend);
  const clientId = await linkImportedClient(backend, account, club);
  const createClass = (overrides) =>
    createSession(backend, club.businessId, { priceCents: 1500, ...overrides });

  await createBooking(backend, account, await createClass(), 'card');
  await createBooking(backend, account, await createClass(), 'credit');
  await requestSeat(backend, account, await createClass(), 'card');
  const fullClass = await createClass({ capacity: 1 });
  await createBooking(backend, friend, fullClass);
  await backend.call(account, joinWaitlistContract, { sessionId: fullClass.id });

  const duplicate = await createClient(backend, club.businessId, { name: account.displayName });
  const { id: sessionId } = await createClass({ startsAt: backend.clock.now() + MINUTE_MS });
  const walkIn = { target: { sessionId }, payWith: 'cash', qrToken: createId() };
  await club.callAsOwner(bookWalkInContract, { ...walkIn, clientId: duplicate.id });
  await club.callAsOwner(mergeClientsContract, { clientId, duplicateId: duplicate.id });
}

async function joinStaff(backend, account) {
  const { userId, email, displayName } = account;
  const club = await createOwnedClub(backend);
  const { businessId, callAsOwner } = club;
  await callAsOwner(inviteStaffContract, { email, role: 'manager' });
  await backend.call(account, answerInvitationContract, { businessId, isAccepted: true });

  const pastClass = { startsAt: 0, instructorId: userId, instructorName: displayName };
  await createSession(backend, businessId, pastClass);
  await callAsOwner(publishClassContract, {
    activityId: (await createActivity(backend, businessId)).id,
    date: '2027-03-02',
    startTime: '18:00',
    durationMin: 60,
    capacity: 10,
    instructorId: userId,
    facilityId: null,
    recurrence: { weekdays: [2], lastDate: null },
  });
  const { id: clientId } = await createClient(backend, businessId);
  await backend.call(account, addClientNoteContract, { businessId, clientId, text: 'Beginner' });
  return club;
}

async function createStaffData(backend, account) {
  const { userId, email } = account;
  const currentClub = await joinStaff(backend, account);
  await currentClub.callAsOwner(offerOwnershipContract, { userId });

  const formerClub = await joinStaff(backend, account);
  await backend.call(account, leaveBusinessContract, { businessId: formerClub.businessId });
  await formerClub.callAsOwner(inviteStaffContract, { email, role: 'instructor' });
  await createClient(backend, formerClub.businessId, { email });

  const ownClub = await createOwnedClub(backend, account);
  await ownClub.callAsOwner(inviteStaffContract, { email: 'eva@example.com', role: 'manager' });
  await ownClub.callAsOwner(closeBusinessContract, { confirmedName: 'Sample Club' });
}

/** Stores data of `account` through every feature. Its mail stays in the outbox. */
export async function createAccountData(backend, account) {
  const friend = await createAccount(backend);
  await requestCode(backend, account.email);
  backend.isMailFailing = true;
  await backend.call(account, setAvatarContract, { image: buildImageUpload() });
  await createPersonalData(backend, account);
  await createDeletionMarker(backend, account);
  await createCommunityData(backend, account, friend);
  await createClientData(backend, account, friend);
  await createStaffData(backend, account);
}
