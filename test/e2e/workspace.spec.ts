import { createClub } from '@/dev/fixtures/business';
import { openApp } from './support/app';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

test('the chosen workspace survives a restart', async ({ page, backend }) => {
  const { owner } = await createClub(backend, { name: 'Riverside Studio' });
  await openApp(page, owner);

  await getButton(page, /Account and workspaces/).click();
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
