import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createPost, reportPost } from '@/dev/fixtures/community';
import { addCommentContract, reviewPostContract } from '@/domain/community/contracts';
import { postCollection, reportCollection } from '@/domain/community/schemas';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let author, reporters, moderator, postId;

beforeEach(async () => {
  [author, ...reporters] = await createAccounts(backend, 4);
  moderator = await createAccount(backend, { claims: { moderator: true } });
  postId = (await createPost(backend, author)).id;
});

async function isPostHidden() {
  return (await backend.findDocument(postCollection, postId)).hidden;
}

function reviewPost(decision) {
  return backend.call(moderator, reviewPostContract, { requestId: 'request', postId, decision });
}

test('reports from three different people hide a post', async () => {
  await reportPost(backend, postId, reporters);

  expect(await isPostHidden()).toBe(true);
});

test('three reports from two people do not hide a post', async () => {
  await reportPost(backend, postId, [reporters[0], reporters[1], reporters[0]]);

  expect(await isPostHidden()).toBe(false);
});

test('an author cannot report their own post', async () => {
  await expectRefusal(reportPost(backend, postId, [author]), 'forbidden');
});

test.each(['restore', 'remove'])('a moderator cannot %s a post that is not hidden', (decision) =>
  expectRefusal(reviewPost(decision), 'not_found')
);

describe('a hidden post', () => {
  beforeEach(() => reportPost(backend, postId, reporters));

  test('accepts no comment', async () => {
    await expectRefusal(
      backend.call(author, addCommentContract, { postId, text: 'Why?' }),
      'not_found'
    );
  });

  test.each(['restore', 'remove'])(
    'has its reports resolved by the decision to %s',
    async (decision) => {
      await reviewPost(decision);

      expect(await backend.listDocuments(reportCollection, { status: 'resolved' })).toHaveLength(3);
    }
  );

  test.each(['restore', 'remove'])('accepts a retry of the decision to %s', async (decision) => {
    await reviewPost(decision);

    await expect(reviewPost(decision)).resolves.toBeNull();
  });

  test('is deleted by a removal', async () => {
    await reviewPost('remove');

    expect(await backend.findDocument(postCollection, postId)).toBeNull();
  });

  test('once restored, is not hidden again by the same reporters', async () => {
    await reviewPost('restore');

    await reportPost(backend, postId, reporters);

    expect(await isPostHidden()).toBe(false);
  });

  test('once restored, is hidden again by three new reporters', async () => {
    await reviewPost('restore');

    await reportPost(backend, postId, await createAccounts(backend, 3));

    expect(await isPostHidden()).toBe(true);
  });
});
