import { createAccount } from '@/dev/fixtures/auth';
import { buildPost, createFollows, createGroup, createPost } from '@/dev/fixtures/community';
import { insertDocuments } from '@/dev/fixtures/insertDocuments';
import { postCollection } from '@/domain/community/schemas';
import { createId } from '@/functions/core/documents';
import { openApp } from '../support/app';
import { getButton, getField, getText } from '../support/locators';
import { expect, test } from '../support/test';

test('following someone adds their posts to the feed, live', async ({ page, backend }) => {
  const surname = createId().slice(0, 8);
  const author = await createAccount(backend, { displayName: `Íñigo ${surname}` });
  await createPost(backend, author, { text: 'Earlier post' });
  await openApp(page, await createAccount(backend), '/community');

  await getButton(page, 'People').click();
  await getField(page, 'Search by name').fill(` INIGO ${surname}`);
  await getButton(page, `Follow ${author.displayName}`).click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Earlier post')).toBeVisible();
  await createPost(backend, author, { text: 'Later post' });

  await expect(getText(page, 'Later post')).toBeVisible();
});

test('the feed pages through 35 followed people and 31 private groups', async ({
  page,
  backend,
}) => {
  const reader = await createAccount(backend);
  const authorIds = Array.from({ length: 35 }, () => createId());
  await createFollows(backend, reader, authorIds);
  const sources = authorIds.map((authorId) => ({ authorId }));
  for (let groupCount = 0; groupCount < 31; groupCount++) {
    const groupId = await createGroup(backend, reader, { visibility: 'private' });
    sources.push({ authorId: createId(), groupId, visibility: 'private' });
  }
  const posts = sources.map((source, index) =>
    buildPost({ ...source, text: `Post ${index}`, createdAt: index })
  );
  await insertDocuments(backend, postCollection, posts);
  await openApp(page, reader, '/community');
  await getText(page, 'Post 65').hover();

  for (const post of posts.toReversed()) {
    await getText(page, post.text).evaluate((element) => element.scrollIntoView());
  }

  await expect(getText(page, 'Post 0')).toBeInViewport();
});
