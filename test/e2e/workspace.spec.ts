import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { openApp } from './support/app';
import { getButton, getSheet } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

test('the chosen workspace survives a restart', async ({ page, backend }) => {
  const { owner } = await createClub(backend, { name: 'Riverside Studio' });
  await openApp(page, owner);

  await getButton(page, /Account and workspaces/).click();
  await auditSheet(page, 'Your account');
  await page.getByRole('radio', { name: 'Riverside Studio' }).click();
  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
});

test('a link to a tab opens that tab', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);

  await openApp(page, owner, '/business/clients', business.id);

  await expect(page.getByRole('tab', { name: 'Clients', selected: true })).toBeVisible();
});

test('a sheet takes the keyboard focus, and returns it on Escape', async ({ page, backend }) => {
  await openApp(page, await createAccount(backend));
  const accountButton = getButton(page, /Account and workspaces/);
  await accountButton.press('Enter');
  await expect(getSheet(page, 'Your account')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(accountButton).toBeFocused();
});
