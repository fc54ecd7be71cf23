import { createAccounts } from '@/dev/fixtures/auth';
import { createGroup, createPost, createStory } from '@/dev/fixtures/community';
import { buildImageUpload } from '@/dev/fixtures/images';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import {
  addCommentContract,
  deleteCommentContract,
  deletePostContract,
  deleteStoryContract,
  setLikeContract,
} from '@/domain/community/contracts';
import {
  commentCollection,
  likeCollection,
  postCollection,
  storyCollection,
} from '@/domain/community/schemas';
import { HOUR_MS } from '@/domain/core/time';
import { imageCollection } from '@/domain/images/schemas';
import { cascadeCollection, retryPendingCascades } from '@/functions/community/cascade';
import { removeExpiredStories } from '@/functions/community/stories';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let author, reader;

beforeEach(async () => {
  [author, reader] = await createAccounts(backend, 2);
});

async function createPostWithReactions() {
  const { id: postId } = await createPost(backend, author, { images: [buildImageUpload()] });
  await backend.call(reader, setLikeContract, { postId, isLiked: true });
  const { commentId } = await backend.call(reader, addCommentContract, { postId, text: 'Nice' });
  return { postId, commentId };
}

describe('posts', () => {
  test('a repeated request creates one post and one image', async () => {
    const input = { requestId: 'request-1', images: [buildImageUpload()] };

    await createPost(backend, author, input);
    await createPost(backend, author, input);

    expect(await backend.listDocuments(postCollection)).toHaveLength(1);
    expect(await backend.listDocuments(imageCollection)).toHaveLength(1);
  });

  test('a post may have 2,000 characters and 4 images', async () => {
    const input = { text: 'a'.repeat(2000), images: Array(4).fill(buildImageUpload()) };

    expect((await createPost(backend, author, input)).imageUrls).toHaveLength(4);
  });

  test.each([
    ['only whitespace', { text: ' \n ' }],
    ['2,001 characters', { text: 'a'.repeat(2001) }],
    ['5 images', { images: Array(5).fill(buildImageUpload()) }],
    ['a reference to a stored image', { images: ['images/other'] }],
  ])('a post with %s is refused', async (_, input) => {
    await expectRefusal(createPost(backend, author, input), 'invalid_input');
  });

  test('deleting a post deletes its images, likes and comments', async () => {
    const { postId } = await createPostWithReactions();

    await backend.call(author, deletePostContract, { postId });

    for (const collection of [postCollection, imageCollection, likeCollection, commentCollection]) {
      expect(await backend.listDocuments(collection)).toEqual([]);
    }
  });

  test('the job finishes a deletion that stopped after its transaction', async () => {
    const { postId } = await createPostWithReactions();
    await backend.db.collection(postCollection.name).doc(postId).delete();
    await insertDocument(backend, cascadeCollection, { id: postId, parentType: 'post' });

    await retryPendingCascades.run(backend);

    for (const collection of [likeCollection, commentCollection, cascadeCollection]) {
      expect(await backend.listDocuments(collection)).toEqual([]);
    }
  });
});

describe('likes and comments', () => {
  test.each([
    [true, 1],
    [false, 0],
  ])('repeating isLiked=%s leaves likeCount at %i', async (isLiked, likeCount) => {
    const { postId } = await createPostWithReactions();

    await backend.call(reader, setLikeContract, { postId, isLiked });
    await backend.call(reader, setLikeContract, { postId, isLiked });

    expect(await backend.findDocument(postCollection, postId)).toMatchObject({ likeCount });
  });

  test('a repeated comment request counts once', async () => {
    const { id: postId } = await createPost(backend, author);
    const input = { requestId: 'request-1', postId, text: 'Nice' };

    await backend.call(reader, addCommentContract, input);
    await backend.call(reader, addCommentContract, input);

    expect(await backend.findDocument(postCollection, postId)).toMatchObject({ commentCount: 1 });
  });

  test('deleting a comment twice subtracts once', async () => {
    const { postId, commentId } = await createPostWithReactions();

    await backend.call(reader, deleteCommentContract, { commentId });
    await backend.call(reader, deleteCommentContract, { commentId });

    expect(await backend.findDocument(postCollection, postId)).toMatchObject({ commentCount: 0 });
  });

  test('only its author deletes a comment', async () => {
    const { commentId } = await createPostWithReactions();

    await expectRefusal(backend.call(author, deleteCommentContract, { commentId }), 'forbidden');
  });

  test.each([
    ['like', setLikeContract, { isLiked: true }],
    ['comment on', addCommentContract, { text: 'Nice' }],
  ])("a non-member cannot %s a private group's post", async (_, contract, input) => {
    const groupId = await createGroup(backend, author, { visibility: 'private' });
    const { id: postId } = await createPost(backend, author, { groupId });

    await expectRefusal(backend.call(reader, contract, { ...input, postId }), 'not_found');
  });
});

describe('stories', () => {
  test('the job removes a story and its image after 24 hours, and keeps a newer one', async () => {
    await createStory(backend, author);
    backend.clock.advanceBy(1);
    const newerStory = await createStory(backend, author);
    backend.clock.advanceBy(24 * HOUR_MS - 1);

    await removeExpiredStories.run(backend);

    expect(await backend.listDocuments(storyCollection)).toEqual([newerStory]);
    expect(await backend.listDocuments(imageCollection)).toMatchObject([
      { parentId: newerStory.id },
    ]);
  });

  test('an author deletes their story', async () => {
    const { id: storyId } = await createStory(backend, author);

    await backend.call(author, deleteStoryContract, { storyId });

    expect(await backend.listDocuments(storyCollection)).toEqual([]);
  });
});
