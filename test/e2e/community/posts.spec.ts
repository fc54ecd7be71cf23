import { createHash } from 'node:crypto';
import { decode, encode } from 'jpeg-js';
import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { createFollows, createPost, reportPost } from '@/dev/fixtures/community';
import { drawPicture } from '@/dev/fixtures/drawPicture';
import { postCollection } from '@/domain/community/schemas';
import { imageCollection } from '@/domain/images/schemas';
import { openApp } from '../support/app';
import { getButton, getField, getText } from '../support/locators';
import { auditSheet } from '../support/screenAudit';
import { expect, test } from '../support/test';
import { attachPhotos, choosePostAction } from './support';

const LOCATION_METADATA = 'GPSLatitude 40.4168';

/** Pseudo-random pixels, which compress worse than any photograph. */
function buildLargePhoto() {
  const [width, height] = [1600, 1200];
  const data = createHash('shake256', { outputLength: width * height * 4 }).digest();
  return encode({ width, height, data, exifBuffer: Buffer.from(LOCATION_METADATA) }, 90).data;
}

test('a post written offline is kept over a restart and then published', async ({
  page,
  context,
  backend,
}) => {
  await openApp(page, await createAccount(backend), '/community');
  await getButton(page, 'New post').click();
  await context.setOffline(true);
  await getField(page, 'Your post').fill('Hill repeats done');
  await attachPhotos(page, Array(5).fill(drawPicture(0, 0.1)));
  await expect(getButton(page, /Remove photo/)).toHaveCount(4);
  await expect(getText(page, /Needs connection/)).toBeVisible();
  await expect(getButton(page, 'Post')).toBeDisabled();

  await context.setOffline(false);
  await page.goto('/community');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Post').click();

  await expect(getButton(page, 'Hill repeats done')).toBeVisible();
  await expect(getButton(page, /^Photo \d of 4$/).locator('img')).toHaveCount(4);
  await expect(getText(page, 'You have an unsent post.')).toBeHidden();
});

test('a large photo is stored within 256 KB and without its metadata', async ({
  page,
  backend,
}) => {
  const author = await createAccount(backend);
  const photo = buildLargePhoto();
  expect(photo.includes(LOCATION_METADATA)).toBe(true);
  await openApp(page, author, '/community');
  await getButton(page, 'New post').click();

  await attachPhotos(page, [photo]);
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();

  const [post] = await backend.listDocuments(postCollection, { authorId: author.userId });
  const [{ data }] = await backend.listDocuments(imageCollection, { parentId: post.id });
  const { width, height } = decode(data);
  expect(data.length).toBeLessThanOrEqual(256 * 1024);
  expect(data.includes(LOCATION_METADATA)).toBe(false);
  expect(width / height).toBeCloseTo(4 / 3);
});

test('a reader likes and comments on a post', async ({ page, backend }) => {
  const [reader, author] = await createAccounts(backend, 2);
  await createFollows(backend, reader, [author.userId]);
  await createPost(backend, author);
  await openApp(page, reader, '/community');

  await page.getByRole('checkbox', { name: 'Like' }).click();
  await expect(page.getByRole('checkbox', { name: '1 like' })).toBeEnabled();
  await getButton(page, 'Comment').click();
  await getField(page, 'Write a comment').fill('Strong work');
  await getButton(page, 'Send comment').click();

  await expect(page.getByRole('heading', { name: '1 comment' })).toBeVisible();
  await expect(getField(page, 'Write a comment')).toHaveValue('');
  await expect(getText(page, 'Strong work')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '1 like' })).toBeChecked();
});

test('an author deletes their post', async ({ page, backend }) => {
  const author = await createAccount(backend);
  const post = await createPost(backend, author);
  await openApp(page, author, '/community');
  await getButton(page, post.text).click();

  await choosePostAction(page, author, 'Delete post');
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Your feed starts here')).toBeVisible();
});

test('the third report hides a post until a moderator restores it', async ({ page, backend }) => {
  const moderator = await createAccount(backend, { claims: { moderator: true } });
  const [author, ...reporters] = await createAccounts(backend, 3);
  const post = await createPost(backend, author, { text: `Reported post of ${author.userId}` });
  await createFollows(backend, moderator, [author.userId]);
  await reportPost(backend, post.id, reporters);
  await openApp(page, moderator, '/community');

  await choosePostAction(page, author, 'Report post');
  await page.getByRole('radio', { name: 'Dangerous advice' }).click();
  await auditSheet(page, 'Report post');
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Your feed starts here')).toBeVisible();

  await getButton(page, 'Reported posts').click();
  await getButton(getText(page, post.text).locator('..'), 'Restore').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, post.text)).toBeVisible();
});
