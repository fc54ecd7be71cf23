import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import {
  createFollows,
  createGroup,
  createPost,
  createStory,
  reportPost,
} from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import { freezeClock } from '@/dev/invokeCallable';
import {
  addCommentContract,
  joinGroupContract,
  leaveGroupContract,
} from '@/domain/community/contracts';
import { buildFollow } from '@/domain/community/schemas';
import { HOUR_MS } from '@/domain/core/time';
import { setUpBackend } from '@/test/support/setUpBackend';
import { setUpRules } from '@/test/support/setUpRules';

const backend = setUpBackend();
const connectAs = setUpRules();
const ALL_READS = ['post', 'postQuery', 'comment', 'commentQuery', 'image'];
let author, reader, moderator;

beforeEach(async () => {
  [author, reader] = await createAccounts(backend, 2);
  moderator = await createAccount(backend, { claims: { moderator: true } });
});

function runQuery(account, collectionName, filters) {
  let query = connectAs(account).collection(collectionName);
  for (const [field, value] of Object.entries(filters)) {
    query = query.where(field, Array.isArray(value) ? 'in' : '==', value);
  }
  return query.get();
}

async function createThread(groupId = null) {
  const post = await createPost(backend, author, { groupId, images: [buildImageUpload()] });
  const { commentId } = await backend.call(author, addCommentContract, {
    postId: post.id,
    text: 'Nice',
  });
  return { ...post, commentId };
}

/** Tries every way to read a post and its children, and returns the names of those permitted. */
async function listPermittedReads(
  account,
  { id, groupId, visibility, hidden, imageUrls, commentId }
) {
  const db = connectAs(account);
  const outcomes = await Promise.allSettled([
    db.doc(`posts/${id}`).get(),
    runQuery(account, 'posts', { groupId, visibility, hidden }),
    db.doc(`comments/${commentId}`).get(),
    runQuery(account, 'comments', { postId: id }),
    db.doc(imageUrls[0]).get(),
  ]);
  return ALL_READS.filter((_, index) => outcomes[index].status === 'fulfilled');
}

describe('a public post', () => {
  test('is readable by any signed-in user', async () => {
    expect(await listPermittedReads(reader, await createThread())).toEqual(ALL_READS);
  });

  test('is not readable when signed out', async () => {
    expect(await listPermittedReads(null, await createThread())).toEqual([]);
  });

  test.each([{ likeCount: 99 }, { commentCount: 99 }, { hidden: true }])(
    'cannot be given %o by its author',
    async (changes) => {
      const post = await createPost(backend, author);

      await assertFails(connectAs(author).doc(`posts/${post.id}`).update(changes));
    }
  );
});

describe("a private group's post", () => {
  let member, groupId, thread;

  beforeEach(async () => {
    member = await createAccount(backend);
    groupId = await createGroup(backend, author, { visibility: 'private', members: [member] });
    thread = await createThread(groupId);
  });

  test('is readable by a member', async () => {
    expect(await listPermittedReads(member, thread)).toEqual(ALL_READS);
  });

  test('is not readable by a non-member, even a moderator', async () => {
    expect(await listPermittedReads(reader, thread)).toEqual([]);
    expect(await listPermittedReads(moderator, thread)).toEqual([]);
  });

  test('is not readable by someone who has only asked to join', async () => {
    await backend.call(reader, joinGroupContract, { groupId });

    expect(await listPermittedReads(reader, thread)).toEqual([]);
  });

  test('is not readable by a former member', async () => {
    await backend.call(member, leaveGroupContract, { groupId });

    expect(await listPermittedReads(member, thread)).toEqual([]);
  });

  test('is not reachable through a followed author', async () => {
    await createFollows(backend, reader, [author.userId]);
    const filters = { authorId: [author.userId], hidden: false };

    await assertFails(runQuery(reader, 'posts', filters));
    await assertFails(runQuery(reader, 'posts', { ...filters, visibility: 'private' }));
    expect((await runQuery(reader, 'posts', { ...filters, visibility: 'public' })).size).toBe(0);
  });

  test("is not reachable in one query with the reader's own group", async () => {
    const ownGroupId = await createGroup(backend, reader, { visibility: 'private' });
    const filters = { groupId: [ownGroupId, groupId], visibility: 'private', hidden: false };

    await assertFails(runQuery(reader, 'posts', filters));
  });
});

describe('a hidden post', () => {
  let thread;

  beforeEach(async () => {
    thread = { ...(await createThread()), hidden: true };
    await reportPost(backend, thread.id, await createAccounts(backend, 3));
  });

  test('is not readable by an ordinary reader', async () => {
    expect(await listPermittedReads(reader, thread)).toEqual([]);
  });

  test('is not reachable by a query without the hidden filter', async () => {
    await assertFails(runQuery(reader, 'posts', { visibility: 'public' }));
  });

  test('is readable by a moderator', async () => {
    expect(await listPermittedReads(moderator, thread)).toEqual(ALL_READS);
  });

  test('shows its reports to a moderator, and not to its author', async () => {
    await assertSucceeds(runQuery(moderator, 'reports', { targetId: thread.id }));
    await assertFails(runQuery(author, 'reports', { targetId: thread.id }));
  });
});

test("only the owner lists a group's requests", async () => {
  const groupId = await createGroup(backend, author, { visibility: 'private', members: [reader] });

  await assertSucceeds(runQuery(author, 'groupMembers', { groupId, status: 'requested' }));
  await assertFails(runQuery(reader, 'groupMembers', { groupId, status: 'requested' }));
});

test("a story's image is readable only until the story expires", async () => {
  const currentStory = await createStory(freezeClock(backend, Date.now() - 23 * HOUR_MS), author);
  const expiredStory = await createStory(freezeClock(backend, Date.now() - 25 * HOUR_MS), author);

  await assertSucceeds(connectAs(reader).doc(currentStory.imageUrl).get());
  await assertFails(connectAs(reader).doc(expiredStory.imageUrl).get());
});

describe('follows', () => {
  test('following and unfollowing are safe to repeat', async () => {
    const follow = buildFollow(reader.userId, author.userId);
    const reference = connectAs(reader).doc(`follows/${follow.id}`);

    await assertSucceeds(reference.set(follow));
    await assertSucceeds(reference.set(follow));
    await assertSucceeds(reference.delete());
    await assertSucceeds(reference.delete());
  });

  test.each([
    ['on behalf of someone else', () => buildFollow(author.userId, reader.userId)],
    ['of oneself', () => buildFollow(reader.userId, reader.userId)],
    ['of an unknown user', () => buildFollow(reader.userId, 'unknown')],
    ['with an extra field', () => ({ ...buildFollow(reader.userId, author.userId), note: 'x' })],
  ])('a follow %s is refused', async (_, buildInvalidFollow) => {
    const follow = buildInvalidFollow();

    await assertFails(connectAs(reader).doc(`follows/${follow.id}`).set(follow));
  });

  test("a deletion does not reveal that someone else's follow is absent", async () => {
    const { id } = buildFollow(reader.userId, author.userId);

    await assertFails(connectAs(author).doc(`follows/${id}`).delete());
  });
});
