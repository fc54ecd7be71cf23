import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText, openTab } from './support/locators';
import { auditScreen, auditSheet } from './support/screenAudit';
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

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the sidebar stays beside the screen that it opens', async ({ page, backend }) => {
    const { business, owner } = await createClub(backend);
    await openApp(page, owner, '/business/menu', business.id);
    await openTab(page, 'Plans');
    await expect(page.getByRole('tab', { name: 'Plans', selected: true })).toBeVisible();
    await auditScreen(page, 'the sidebar');

    await openTab(page, 'Clients');

    await expect(getText(page, 'Add your first client')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Clients', selected: true })).toBeVisible();
  });

  test('the sidebar asks before it discards edits', async ({ page, backend }) => {
    const { business, owner } = await createClub(backend);
    await openApp(page, owner, '/business/client-editor', business.id);
    await getField(page, 'Full name').fill('Noé Nuevo');

    await openTab(page, 'Plans');
    await getButton(page, 'Discard').click();

    await expect(getText(page, 'Create your first plan')).toBeVisible();
  });
});
