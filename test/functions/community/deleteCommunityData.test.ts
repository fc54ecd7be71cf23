import { createAccounts } from '@/dev/fixtures/auth';
import {
  createFollows,
  createGroup,
  createPost,
  createStory,
  reportPost,
} from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import { userCollection } from '@/domain/auth/schemas';
import {
  addCommentContract,
  joinGroupContract,
  setLikeContract,
} from '@/domain/community/contracts';
import { groupCollection, postCollection } from '@/domain/community/schemas';
import { imageCollection } from '@/domain/images/schemas';
import { deleteCommunityData } from '@/functions/community/deleteCommunityData';
import { listCollectionsContaining } from '@/test/support/listCollectionsContaining';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let user, friend;

beforeEach(async () => {
  [user, friend] = await createAccounts(backend, 2);
});

async function createCommunityData() {
  await createStory(backend, user);
  await createFollows(backend, user, [friend.userId]);
  await createFollows(backend, friend, [user.userId]);

  const ownPost = await createPost(backend, user, { images: [buildImageUpload()] });
  const friendPost = await createPost(backend, friend);
  await reportPost(backend, friendPost.id, [user]);
  for (const postId of [ownPost.id, friendPost.id]) {
    for (const account of [user, friend]) {
      await backend.call(account, setLikeContract, { postId, isLiked: true });
      await backend.call(account, addCommentContract, { postId, text: 'Nice' });
    }
  }

  await createGroup(backend, user, { members: [friend] });
  const groupId = await createGroup(backend, friend, { visibility: 'private' });
  await backend.call(user, joinGroupContract, { groupId });
  return { friendPost };
}

test('only the profile still holds the user ID, and no image remains', async () => {
  await createCommunityData();

  await deleteCommunityData(backend, user.userId);

  expect(await listCollectionsContaining(backend, [user.userId])).toEqual([userCollection.name]);
  expect(await backend.listDocuments(imageCollection)).toEqual([]);
});

test("an interrupted deletion resumes, and corrects other posts' counters once", async () => {
  const { friendPost } = await createCommunityData();
  const runTransaction = backend.db.runTransaction.bind(backend.db);
  const transactionSpy = jest
    .spyOn(backend.db, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(deleteCommunityData(backend, user.userId)).rejects.toThrow('Connection lost');
  transactionSpy.mockRestore();

  await deleteCommunityData(backend, user.userId);

  expect(await listCollectionsContaining(backend, [user.userId])).toEqual([userCollection.name]);
  expect(await backend.listDocuments(postCollection)).toMatchObject([
    { id: friendPost.id, likeCount: 1, commentCount: 1 },
  ]);
});

test('a group passes to another member, or is deleted if it has none', async () => {
  const sharedGroupId = await createGroup(backend, user, { members: [friend] });
  await createGroup(backend, user);

  await deleteCommunityData(backend, user.userId);

  expect(await backend.listDocuments(groupCollection)).toMatchObject([
    { id: sharedGroupId, ownerId: friend.userId, memberCount: 1 },
  ]);
});

test('the unexpired token of a deleted account cannot post', async () => {
  await backend.db.collection(userCollection.name).doc(user.userId).delete();

  await expectRefusal(createPost(backend, user), 'unauthenticated');
});
