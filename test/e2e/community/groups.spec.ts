import { createAccounts } from '@/dev/fixtures/auth';
import { createGroup, createPost } from '@/dev/fixtures/community';
import { joinGroupContract } from '@/domain/community/contracts';
import { createId } from '@/functions/core/documents';
import { openApp } from '../support/app';
import { getButton, getField, getText } from '../support/locators';
import { chooseMenuAction } from '../support/menus';
import { expect, test } from '../support/test';
import { choosePostAction } from './support';

test("a group's posts are in the feed only while the user is a member", async ({
  page,
  backend,
}) => {
  const [reader, owner] = await createAccounts(backend, 2);
  const uniqueWord = createId().slice(0, 8);
  const groupId = await createGroup(backend, owner, { name: `Runners ${uniqueWord}` });
  const post = await createPost(backend, owner, { groupId });
  await openApp(page, reader, '/community/groups');

  await getField(page, 'Search groups').fill(uniqueWord);
  await getButton(page, new RegExp(uniqueWord)).click();
  await getButton(page, 'Join group').click();
  await expect(getText(page, '2 members')).toBeVisible();
  await page.goto('/community');
  await expect(getText(page, post.text)).toBeVisible();

  await getButton(page, new RegExp(uniqueWord)).click();
  await chooseMenuAction(page, `Runners ${uniqueWord}`, 'Leave group');
  await getButton(page, 'Leave').click();
  await expect(getText(page, 'Your feed starts here')).toBeVisible();
});

test('an owner creates a private group, accepts a request and removes a post', async ({
  page,
  backend,
}) => {
  const [owner, member] = await createAccounts(backend, 2);
  await openApp(page, owner, '/community/groups');
  await getButton(page, 'New group').click();
  await getField(page, 'Name').fill('Early Lifters');
  await page.getByRole('radio', { name: 'Private' }).click();
  await getButton(page, 'Create group').click();
  await page.waitForURL('**/community/groups/*');
  const groupId = page.url().split('/').at(-1);

  await backend.call(member, joinGroupContract, { groupId });
  await getButton(page, /Requests to join/).click();
  await getButton(page, `Accept ${member.displayName}`).click();
  await getButton(page, 'Back').click();
  await expect(getText(page, '2 members')).toBeVisible();

  await createPost(backend, member, { groupId });
  await choosePostAction(page, member, 'Remove post');
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'No posts yet')).toBeVisible();
});
