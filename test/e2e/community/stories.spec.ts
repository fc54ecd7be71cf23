import { createAccount } from '@/dev/fixtures/auth';
import { createFollows, createStory } from '@/dev/fixtures/community';
import { freezeClock } from '@/dev/invokeCallable';
import { HOUR_MS } from '@/domain/core/time';
import { openApp } from '../support/app';
import { getButton, getField, getText, openTab } from '../support/locators';
import { expect, test } from '../support/test';
import { attachPhotos } from './support';

test(
  'a story posted 25 hours ago is not shown',
  { tag: '@acceptance-10' },
  async ({ page, backend }) => {
    const reader = await createAccount(backend);
    const expiredAuthor = await createAccount(backend, { displayName: 'Eva Expired' });
    const recentAuthor = await createAccount(backend, { displayName: 'Rosa Recent' });
    await createFollows(backend, reader, [expiredAuthor.userId, recentAuthor.userId]);
    await createStory(freezeClock(backend, Date.now() - 25 * HOUR_MS), expiredAuthor);
    await createStory(freezeClock(backend, Date.now() - 23 * HOUR_MS), recentAuthor);

    await openApp(page, reader);
    await openTab(page, 'Community');

    await expect(getButton(page, 'New story from Rosa Recent')).toBeVisible();
    await expect(getButton(page, /story from/i)).toHaveCount(1);
  }
);

test('a shared story opens in the viewer with its caption', async ({ page, backend }) => {
  const author = await createAccount(backend);
  await openApp(page, author, '/community');

  await getButton(page, 'Add story').click();
  await attachPhotos(page);
  await getField(page, 'Caption (optional)').fill('Sunrise run');
  await getButton(page, 'Share story').click();
  await getButton(page, `New story from ${author.displayName}`).click();

  await expect(getText(page, 'Sunrise run')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});
