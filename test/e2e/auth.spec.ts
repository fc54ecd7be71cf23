import { createAccount, createEmailAddress } from '@/dev/fixtures/auth';
import { userCollection } from '@/domain/auth/schemas';
import { getIncorrectCode } from '@/test/support/signInCodes';
import { getButton, getField, getText } from './support/locators';
import { fetchLatestCode, requestMailedCode, signInWithMailedCode } from './support/signIn';
import { expect, test } from './support/test';

test('a new user signs up with a mailed code and stays signed in', async ({ page, backend }) => {
  const email = createEmailAddress();
  await page.goto('/');

  await signInWithMailedCode(page, email);
  await getField(page, 'Display name').fill(' Ángela Ruiz ');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Hi, Ángela')).toBeVisible();
  await page.reload();

  await expect(getText(page, 'Hi, Ángela')).toBeVisible();
  const { uid } = await backend.auth.getUserByEmail(email);
  expect(await backend.findDocument(userCollection, uid)).toMatchObject({
    displayName: 'Ángela Ruiz',
    units: 'imperial',
  });
});

test('after an incorrect code, a resent code signs in', async ({ page, backend }) => {
  const { email } = await createAccount(backend);
  await page.clock.install();
  await page.goto('/');
  const firstCode = await requestMailedCode(page, email);

  await getField(page, '6-digit code').fill(getIncorrectCode(firstCode));
  await expect(getText(page, /That code isn't right/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 61_000);
  await getButton(page, 'Send a new code').click();
  await expect(getText(page, /We sent a new code/)).toBeVisible();
  await getField(page, '6-digit code').pressSequentially(await fetchLatestCode(email));

  await expect(getText(page, 'Hi, Sam')).toBeVisible();
});
