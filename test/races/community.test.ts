import { createAccounts } from '@/dev/fixtures/auth';
import { createPost } from '@/dev/fixtures/community';
import { reportPostContract, setLikeContract } from '@/domain/community/contracts';
import { postCollection } from '@/domain/community/schemas';
import { setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();

test('simultaneous likes count each person once', async () => {
  const [author, reader] = await createAccounts(backend, 2);
  const { id: postId } = await createPost(backend, author);

  await Promise.all(
    [author, reader, reader].map((account) =>
      backend.call(account, setLikeContract, { postId, isLiked: true })
    )
  );

  expect(await backend.findDocument(postCollection, postId)).toMatchObject({ likeCount: 2 });
});

test('three simultaneous reports hide the post', async () => {
  const [author, ...reporters] = await createAccounts(backend, 4);
  const { id: postId } = await createPost(backend, author);

  await Promise.all(
    reporters.map((reporter) =>
      backend.call(reporter, reportPostContract, { postId, reason: 'spam' })
    )
  );

  expect(await backend.findDocument(postCollection, postId)).toMatchObject({ hidden: true });
});
