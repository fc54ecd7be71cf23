import { createAccount, createAccounts } from '@/dev/fixtures/auth';
import { userCollection } from '@/domain/auth/schemas';
import { weightEntryCollection } from '@/domain/nutrition/schemas';
import { preferencesCollection } from '@/domain/settings/schemas';
import { openApp, readStorage } from './support/app';
import { getButton, getField, getSheet, getText } from './support/locators';
import { signInWithMailedCode } from './support/signIn';
import { expect, test } from './support/test';

async function signOutFromSettings(page, expectedMessage) {
  await getButton(page, 'Sign out').click();
  const sheet = getSheet(page, 'Sign out?');
  await expect(sheet).toContainText(expectedMessage);
  await getButton(sheet, 'Sign out').click();
  await expect(getButton(page, 'Get started')).toBeVisible();
}

async function openSettings(page) {
  await getButton(page, /Account and workspaces/).click();
  await getButton(page, 'Settings').click();
}

test('name, units and language are saved to the profile', async ({ page, backend }) => {
  const account = await createAccount(backend);
  await openApp(page, account, '/settings');

  await getButton(page, 'Edit profile').click();
  await getField(page, 'Display name').fill('Íñigo Pérez');
  await getButton(page, 'Save').click();
  await getButton(page, /^Units/).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(getText(page, 'Libras y millas')).toBeVisible();
  expect(await backend.findDocument(userCollection, account.userId)).toMatchObject({
    displayName: 'Íñigo Pérez',
    searchName: 'inigo perez',
    units: 'imperial',
    locale: 'es',
  });
});

test('two notification switches changed in succession are both saved', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await openApp(page, account, '/settings/notifications');

  await page.getByRole('switch', { name: 'Rest timer' }).click();
  await page.getByRole('switch', { name: 'Urgent updates by email' }).click();

  await expect
    .poll(() => backend.findDocument(preferencesCollection, account.userId))
    .toMatchObject({ restTimerAlerts: false, noticeEmails: false, bookingReminders: true });
});

test("signing out removes the account's synchronized data from the device", async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await openApp(page, account, '/settings');

  await signOutFromSettings(page, 'safe in your account');

  await expect.poll(() => readStorage(page)).not.toContain(account.userId);
});

test('a pending change survives sign-out, for its own account only', async ({
  page,
  context,
  backend,
}) => {
  const [account, nextAccount] = await createAccounts(backend, 2);
  await openApp(page, account, '/goals');
  await getButton(page, 'Log weight').click();
  await context.setOffline(true);
  await getField(page, 'Weight').fill('71.5');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openSettings(page);
  await signOutFromSettings(page, "1 change hasn't reached your account yet");
  await context.setOffline(false);

  await signInWithMailedCode(page, nextAccount.email);
  await openSettings(page);
  await getButton(page, 'Goals').click();
  await expect(getText(page, 'No weight logged yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await signOutFromSettings(page, 'safe in your account');
  await signInWithMailedCode(page, account.email);

  await expect
    .poll(() => backend.listDocuments(weightEntryCollection, { userId: account.userId }))
    .toMatchObject([{ kg: 71.5 }]);
});
