import { createAccounts } from '@/dev/fixtures/auth';
import { createBooking } from '@/dev/fixtures/bookings';
import { createFacility, createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import {
  buildPost,
  createFollows,
  createGroup,
  createStory,
  reportPost,
} from '@/dev/fixtures/community';
import { createImage } from '@/dev/fixtures/images';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { createMembership } from '@/dev/fixtures/memberships';
import { freezeClock } from '@/dev/invokeCallable';
import { joinWaitlistContract } from '@/domain/bookings/contracts';
import { addClientNoteContract, saveClientContract } from '@/domain/clients/contracts';
import {
  addCommentContract,
  joinGroupContract,
  setLikeContract,
} from '@/domain/community/contracts';
import { postCollection } from '@/domain/community/schemas';
import { bookWalkInContract, cancelClientBookingContract } from '@/domain/desk/contracts';
import { offerOwnershipContract } from '@/domain/staff/contracts';
import { createId } from '@/functions/core/documents';
import { createPersonalData } from '@/test/support/createPersonalData';
import { SERVER_ONLY_COLLECTIONS } from './policy';

async function createClubRecords(backend, { callers, client, club }) {
  const { businessId, owner, instructor } = club;
  const clientScope = { businessId, clientId: client.id };
  const details = { ...client, tags: ['Pays late'] };
  await backend.call(owner, saveClientContract, { ...clientScope, details });
  await backend.call(owner, addClientNoteContract, { ...clientScope, text: 'Owes a towel.' });
  await backend.call(owner, offerOwnershipContract, { businessId, userId: instructor.userId });
  await createClient(backend, businessId, { email: callers.stranger.email });
  await createFacility(backend, businessId);
  await createMembership(backend, client);
}

/** Gives the member a paid booking and a waitlist entry, and another client an owed refund. */
async function createBookings(backend, { callers, club: { businessId, owner, instructor } }) {
  const terms = { instructorId: instructor.userId, capacity: 1, priceCents: 1500 };
  const bookedSession = await createSession(backend, businessId, terms);
  const fullSession = await createSession(backend, businessId, terms);
  const walkInClient = await createClient(backend, businessId);

  function bookWalkIn(session) {
    return backend.call(owner, bookWalkInContract, {
      businessId,
      clientId: walkInClient.id,
      target: { sessionId: session.id },
      payWith: 'cash',
      qrToken: createId(),
    });
  }

  const { id: bookingId } = await bookWalkIn(bookedSession);
  const cancellation = { businessId, bookingId, waivesLateLoss: false };
  await backend.call(owner, cancelClientBookingContract, cancellation);
  await createBooking(backend, callers.member, bookedSession);
  await bookWalkIn(fullSession);
  await backend.call(callers.member, joinWaitlistContract, { sessionId: fullSession.id });
}

async function createCommunityDocuments(backend, { callers: { member, stranger, owner }, club }) {
  const groupId = await createGroup(backend, member, { visibility: 'private' });
  await backend.call(stranger, joinGroupContract, { groupId });

  const common = { authorId: member.userId, createdAt: backend.clock.now() };
  const posts = [
    buildPost({ ...common, id: 'public-post' }),
    buildPost({ ...common, id: 'private-post', groupId, visibility: 'private' }),
    buildPost({ ...common, id: 'hidden-post' }),
  ];
  for (const post of posts) {
    await insertDocument(backend, postCollection, post);
    await backend.call(member, addCommentContract, { postId: post.id, text: 'Well done' });
    await createImage(backend, { parentType: 'post', parentId: post.id });
  }
  await reportPost(backend, 'hidden-post', await createAccounts(backend, 3));
  await backend.call(member, setLikeContract, { postId: 'public-post', isLiked: true });
  await createFollows(backend, member, [owner.userId]);

  // The rules compare `expiresAt` with the real clock.
  await createStory(freezeClock(backend, Date.now()), member);
  await createImage(backend, { parentType: 'user', parentId: member.userId });
  await createImage(backend, { parentType: 'business', parentId: club.businessId });
}

/** Most of these exist only during a call, so each gets a document with the usual owner fields. */
function createServerOnlyDocuments({ db }, { callers, club }) {
  const data = { id: 'sample', userId: callers.member.userId, businessId: club.businessId };
  return Promise.all(SERVER_ONLY_COLLECTIONS.map((name) => db.doc(`${name}/sample`).set(data)));
}

/** Creates a document for each row of the policy. `fixture` is the result of `createCallers`. */
export async function createDocuments(backend, fixture) {
  await createPersonalData(backend, fixture.callers.member);
  await createClubRecords(backend, fixture);
  await createBookings(backend, fixture);
  await createCommunityDocuments(backend, fixture);
  await createServerOnlyDocuments(backend, fixture);
}
