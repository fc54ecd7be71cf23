import { createAccounts } from '@/dev/fixtures/auth';
import { createGroup } from '@/dev/fixtures/community';
import { userCollection } from '@/domain/auth/schemas';
import { groupCollection, postCollection } from '@/domain/community/schemas';
import { imageCollection } from '@/domain/images/schemas';
import { deleteCommunityData } from '@/functions/community/deleteCommunityData';
import { createCommunityData } from '@/test/support/createCommunityData';
import { interruptAfterCommits } from '@/test/support/interruptAfterCommits';
import { listCollectionsContaining } from '@/test/support/listCollectionsContaining';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let user, friend;

beforeEach(async () => {
  [user, friend] = await createAccounts(backend, 2);
});

test('only the profile still holds the user ID, and no image remains', async () => {
  await createCommunityData(backend, user, friend);

  await deleteCommunityData(backend, user.userId);

  expect(await listCollectionsContaining(backend, [user.userId])).toEqual([userCollection.name]);
  expect(await backend.listDocuments(imageCollection)).toEqual([]);
});

test("an interrupted deletion resumes, and corrects other posts' counters once", async () => {
  const { friendPost } = await createCommunityData(backend, user, friend);
  const runDeletion = () => deleteCommunityData(backend, user.userId);
  expect(await interruptAfterCommits(backend, 5, runDeletion)).toBe(true);

  await runDeletion();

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
