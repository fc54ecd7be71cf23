import {
  createFollows,
  createGroup,
  createPost,
  createStory,
  reportPost,
} from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import {
  addCommentContract,
  joinGroupContract,
  setLikeContract,
} from '@/domain/community/contracts';

/** Gives `user` every kind of community document, with reactions to and from `friend`. */
export async function createCommunityData(backend, user, friend) {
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
