import { createAccount } from '@/dev/fixtures/auth';
import { createBookingReceipt, requestSeat } from '@/dev/fixtures/bookings';
import { createFacility, createSession } from '@/dev/fixtures/catalogue';
import { createClient, createMember } from '@/dev/fixtures/clients';
import { askQuestion } from '@/dev/fixtures/coach';
import { createGroup, createPost, createStory } from '@/dev/fixtures/community';
import { createImage } from '@/dev/fixtures/images';
import { createMembership } from '@/dev/fixtures/memberships';
import { getScenario } from '@/dev/fixtures/scenarios';
import { createScenarioClub } from '@/dev/fixtures/scenarios/scenario';
import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { addCommentContract } from '@/domain/community/contracts';
import { createId } from '@/functions/core/documents';

/** Fields that may name any club's session, any group or any user, as `callable path`. */
export const UNSCOPED_FIELDS = [
  'joinWaitlist sessionId',
  'joinGroup groupId',
  'listDeletedAccounts userIds.0',
];

/** The outcomes that differ from the default of `getExpectedOutcome`. */
const SPECIFIC_OUTCOMES = {
  'answerInvitation businessId': 'not_found',
  'answerJoinRequest groupId': 'forbidden',
  'bookSession businessId': 'not_found',
  'bookSession qrToken': 'qr_token_used',
  'bookWalkIn qrToken': 'qr_token_used',
  'checkIn qrToken': 'unknown',
  'confirmBookingPayment receipt': 'invalid_receipt',
  'createPost groupId': 'not_group_member',
  'deleteComment commentId': 'forbidden',
  'deletePost postId': 'forbidden',
  'deleteStory storyId': 'forbidden',
  'leaveGroup groupId': 'not_group_member',
  'leaveWaitlist sessionId': 'not_on_waitlist',
  'publishClass instructorId': 'instructor_not_on_staff',
  'redeemReceipt receipt': 'invalid_receipt',
  'updateSession instructorId': 'instructor_not_on_staff',
};

/** Input that selects the branch of a union that a scenario does not use. */
export const BRANCH_INPUTS = {
  'target.facilityId': { target: { startsAt: Date.parse('2027-03-02T10:00+01:00') } },
  'change.planId': { change: { kind: 'changePlan' } },
};

export function getExpectedOutcome(callableName, path) {
  const defaultOutcome = path === 'businessId' ? 'forbidden' : 'not_found';
  return SPECIFIC_OUTCOMES[`${callableName} ${path}`] ?? defaultOutcome;
}

async function createForeignClubIds(backend) {
  const club = await createScenarioClub(backend);
  const { businessId, instructor } = club;

  async function prepareInput(callableName) {
    return (await getScenario(callableName).prepareRequest(backend, club)).input;
  }

  const session = await createSession(backend, businessId, { capacity: 1, priceCents: 1500 });
  const facility = await createFacility(backend, businessId);
  const member = await createMember(backend, businessId);
  const unlinkedClient = await createClient(backend, businessId, { email: 'carla@example.com' });
  const membership = await createMembership(backend, member.client);
  const booking = await requestSeat(backend, member.account, session, 'card');
  await backend.call(await createAccount(backend), joinWaitlistContract, { sessionId: session.id });

  return {
    businessId,
    userId: instructor.userId,
    instructorId: instructor.userId,
    substituteId: instructor.userId,
    sessionId: session.id,
    sessionIds: session.id,
    activityId: session.activityId,
    activityIds: session.activityId,
    'saveActivity id': session.activityId,
    facilityId: facility.id,
    facilityIds: facility.id,
    'saveFacility id': facility.id,
    clientId: unlinkedClient.id,
    duplicateId: unlinkedClient.id,
    planId: membership.planId,
    membershipId: membership.id,
    bookingId: booking.id,
    qrToken: booking.qrToken,
    'confirmBookingPayment receipt': createBookingReceipt(member.account, booking),
    'redeemReceipt receipt': (await prepareInput('redeemReceipt')).receipt,
    noteId: (await prepareInput('deleteClientNote')).noteId,
    refundId: (await prepareInput('settleDeskRefund')).refundId,
    photos: await createImage(backend, { parentType: 'business', parentId: businessId }),
  };
}

async function createForeignUserIds(backend) {
  const author = await createAccount(backend);
  const groupId = await createGroup(backend, author, { visibility: 'private' });
  const { id: postId } = await createPost(backend, author, { groupId });
  const { commentId } = await backend.call(author, addCommentContract, { postId, text: 'Hello' });
  const { id: storyId } = await createStory(backend, author);
  const messageId = createId();
  await askQuestion(backend, author, { messageId });
  return { groupId, postId, commentId, storyId, messageId };
}

/** Creates another club and another user, and returns a function that gives their ID for a field. */
export async function createForeignIds(backend) {
  const ids = {
    ...(await createForeignClubIds(backend)),
    ...(await createForeignUserIds(backend)),
  };

  return function getForeignId(callableName, path) {
    const fieldName = path.split('.').findLast((key) => key !== '0');
    const id = ids[`${callableName} ${path}`] ?? ids[fieldName];
    if (!id) throw new Error(`No foreign ID is defined for ${path} of ${callableName}`);
    return id;
  };
}
