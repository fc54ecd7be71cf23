import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { businessCollection } from '@/domain/business/schemas';
import { sessionCollection } from '@/domain/catalogue/schemas';
import { toLocalDate } from '@/domain/core/time';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText, openTab } from './support/locators';
import { auditScreen, auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

test('the wizard resumes its draft after a restart and ends in the new workspace', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  await openApp(page, account, '/new-business');
  await getField(page, 'Business name').fill('Harbour Yoga');
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await auditScreen(page, 'the about step');
  await getButton(page, 'Continue').click();
  await getField(page, 'Street address').fill('Calle del Puerto 3');

  await page.reload();
  await getField(page, 'City').fill('Málaga');
  await getField(page, 'Map pin').fill('36,7202° N, 4,4203° O');
  await expect(getText(page, 'In the centre of Málaga, Spain')).toBeVisible();
  await auditScreen(page, 'the location step');
  await getButton(page, 'Continue').click();
  await getButton(page, /^Friday/).click();
  await auditScreen(page, 'the hours step');
  await getButton(page, 'Create business').click();
  await getButton(page, 'Go to my club').click();

  await expect(page.getByRole('tab', { name: 'Timetable' })).toBeVisible();
  expect(
    await backend.listDocuments(businessCollection, { ownerId: account.userId })
  ).toMatchObject([
    { name: 'Harbour Yoga', address: 'Calle del Puerto 3', lat: 36.7202, lng: -4.4203 },
  ]);
});

test('edited opening hours appear on the public page', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  await openApp(page, owner, '/business/menu', business.id);

  await getButton(page, 'Business profile').click();
  await getButton(page, /^Friday/).click();
  await getField(page, 'Closes').fill('01:00');
  await getButton(page, 'Save').click();
  await getButton(page, 'Business profile').click();
  await getButton(page, 'See your public page').click();

  await expect(page.getByRole('heading', { name: business.name })).toBeVisible();
  await expect(getText(page, '07:00 – 01:00')).toBeVisible();
});

test('closing a date offers to cancel its sessions', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const session = await createSession(backend, business.id);
  await openApp(page, owner, '/business/closed-dates', business.id);

  await getButton(page, 'Add closed dates').click();
  await getField(page, 'First day').fill(toLocalDate(session.startsAt, business.timeZone));
  await auditSheet(page, 'Add closed dates');
  await getButton(page, 'Save').click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Cancel session').click();

  await expect(getText(page, 'Session cancelled')).toBeVisible();
  expect(await backend.findDocument(sessionCollection, session.id)).toMatchObject({
    status: 'cancelled',
  });
});

test('a court is created, archived and restored', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend, { sports: ['padel'] });
  await openApp(page, owner, '/business/timetable', business.id);
  await openTab(page, 'Menu');
  await getButton(page, 'Catalogue').click();

  await getButton(page, 'New facility').click();
  await getField(page, 'Name').fill('Court 1');
  await getField(page, 'Price per slot').fill('22,50');
  await getButton(page, 'Save').click();
  await getButton(page, /^Court 1/).click();
  await getButton(page, 'Archive').click();
  await getButton(getSheet(page, 'Archive Court 1?'), 'Archive').click();
  await getButton(page, 'Show archived (1)').click();
  await getButton(page, /^Court 1.*Archived$/).click();
  await getButton(page, 'Restore').click();

  await expect(getButton(page, /^Court 1.*€22\.50$/)).toBeVisible();
});
