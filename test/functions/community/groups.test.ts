import { createAccounts } from '@/dev/fixtures/auth';
import { createGroup, createPost } from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import { insertDocuments } from '@/dev/fixtures/insertDocuments';
import {
  answerJoinRequestContract,
  deletePostContract,
  joinGroupContract,
  leaveGroupContract,
} from '@/domain/community/contracts';
import { groupCollection, groupMemberCollection, postCollection } from '@/domain/community/schemas';
import { imageCollection } from '@/domain/images/schemas';
import { listNoticeTypes } from '@/test/support/notices';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let owner, member, outsider;

beforeEach(async () => {
  [owner, member, outsider] = await createAccounts(backend, 3);
});

async function getMemberCount(groupId) {
  return (await backend.findDocument(groupCollection, groupId)).memberCount;
}

test.each([
  ['joining', joinGroupContract, 2],
  ['leaving', leaveGroupContract, 1],
])('%s with a repeated request counts once', async (_, contract, expectedCount) => {
  const groupId = await createGroup(backend, owner, { members: [member] });

  await backend.call(member, contract, { requestId: 'request', groupId });
  await backend.call(member, contract, { requestId: 'request', groupId });

  expect(await getMemberCount(groupId)).toBe(expectedCount);
});

describe('a request to join a private group', () => {
  let groupId;

  beforeEach(async () => {
    groupId = await createGroup(backend, owner, { visibility: 'private' });
    await backend.call(outsider, joinGroupContract, { groupId });
  });

  function answerRequest(caller, isAccepted) {
    return backend.call(caller, answerJoinRequestContract, {
      requestId: 'request',
      groupId,
      userId: outsider.userId,
      isAccepted,
    });
  }

  test('notifies the owner once', async () => {
    await backend.call(outsider, joinGroupContract, { groupId });

    expect(await listNoticeTypes(backend, owner)).toEqual(['group_join_requested']);
  });

  test("shares one notice with another person's request", async () => {
    const [otherRequester] = await createAccounts(backend, 1);

    await backend.call(otherRequester, joinGroupContract, { groupId });

    expect(await listNoticeTypes(backend, owner)).toEqual(['group_join_requested']);
  });

  test('does not allow posting', async () => {
    await expectRefusal(createPost(backend, outsider, { groupId }), 'not_group_member');
  });

  test('cannot be accepted by the requester', async () => {
    await expectRefusal(answerRequest(outsider, true), 'forbidden');
  });

  test('adds and notifies one member when the acceptance is retried', async () => {
    await answerRequest(owner, true);
    await answerRequest(owner, true);

    expect(await getMemberCount(groupId)).toBe(2);
    expect(await listNoticeTypes(backend, outsider)).toEqual(['group_join_accepted']);
  });

  test('cannot be accepted once withdrawn', async () => {
    await backend.call(outsider, leaveGroupContract, { groupId });

    await expectRefusal(answerRequest(owner, true), 'not_found');
  });

  test('is deleted when declined', async () => {
    await answerRequest(owner, false);

    expect(await backend.listDocuments(groupMemberCollection)).toMatchObject([
      { userId: owner.userId },
    ]);
  });

  test('does not change the member count when withdrawn', async () => {
    await backend.call(outsider, leaveGroupContract, { groupId });

    expect(await getMemberCount(groupId)).toBe(1);
  });
});

test("the owner removes a member's post, and its author is notified", async () => {
  const groupId = await createGroup(backend, owner, { members: [member] });
  const { id: postId } = await createPost(backend, member, { groupId });

  await backend.call(owner, deletePostContract, { postId });

  expect(await backend.findDocument(postCollection, postId)).toBeNull();
  expect(await listNoticeTypes(backend, member)).toEqual(['post_removed']);
});

test("a member cannot remove another member's post", async () => {
  const groupId = await createGroup(backend, owner, { members: [member] });
  const { id: postId } = await createPost(backend, owner, { groupId });

  await expectRefusal(backend.call(member, deletePostContract, { postId }), 'forbidden');
});

test('the longest-standing member becomes the owner when the owner leaves', async () => {
  const groupId = await createGroup(backend, owner, { members: [member] });
  backend.clock.advanceBy(1);
  await backend.call(outsider, joinGroupContract, { groupId });

  await backend.call(owner, leaveGroupContract, { groupId });

  expect(await backend.findDocument(groupCollection, groupId)).toMatchObject({
    ownerId: member.userId,
    memberCount: 2,
  });
});

test('a group is deleted with its posts and requests when its last member leaves', async () => {
  const groupId = await createGroup(backend, owner, { visibility: 'private' });
  await createPost(backend, owner, { groupId, images: [buildImageUpload()] });
  await backend.call(outsider, joinGroupContract, { groupId });

  await backend.call(owner, leaveGroupContract, { groupId });

  for (const collection of [
    groupCollection,
    groupMemberCollection,
    postCollection,
    imageCollection,
  ]) {
    expect(await backend.listDocuments(collection)).toEqual([]);
  }
});

test('a user cannot be in a 51st group', async () => {
  await createGroup(backend, member);
  const [record] = await backend.listDocuments(groupMemberCollection);
  const otherRecords = Array.from({ length: 49 }, (_, index) => ({
    ...record,
    id: `copy-${index}`,
  }));
  await insertDocuments(backend, groupMemberCollection, otherRecords);
  const groupId = await createGroup(backend, owner);

  await expectRefusal(backend.call(member, joinGroupContract, { groupId }), 'limit_reached');
});
