import { createStaffAccount } from '@/dev/fixtures/staff';
import { DAY_MS } from '@/domain/core/time';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

let club;
let manager;

test.beforeEach(async ({ backend }) => {
  club = await createMembershipScenario(backend);
  manager = await createStaffAccount(backend, club.businessId, 'manager');
});

test('a manager creates a class pack and sells it to a client', async ({ page }) => {
  await openApp(page, manager, '/business/plans', club.businessId);
  await getButton(page, 'New plan').click();
  await page.getByRole('radio', { name: 'Class pack' }).click();
  await getField(page, 'Name').fill('Five Classes');
  await getField(page, 'Price').fill('42,50');
  await getField(page, 'Credits').fill('5');
  await getButton(page, 'Save').click();
  await expect(getText(page, '5 credits to use in 90 days')).toBeVisible();

  await page.goto(`/business/clients/${club.client.id}`);
  await getButton(page, 'Sell a plan').click();
  await getButton(page, /Five Classes/).click();
  await page.getByRole('radio', { name: 'Card terminal' }).click();
  await auditSheet(page, club.client.name);
  await getButton(page, 'Record €42.50').click();

  await expect(page.getByRole('heading', { name: 'Memberships' })).toBeVisible();
  await expect(getText(page, '5 credits left')).toBeVisible();
  expect(await club.listPayments()).toMatchObject([{ method: 'terminal', amountCents: 4250 }]);
});

test('a manager sees which booking a pause releases before confirming it', async ({ page }) => {
  const id = await club.sellPlan();
  const bookingInPause = await club.bookClass(Date.now() + 2 * DAY_MS);
  await club.bookClass(Date.now() + 12 * DAY_MS);
  await openApp(page, manager, `/memberships/${id}`, club.businessId);

  await getButton(page, 'Pause').click();
  await expect(getText(getSheet(page, 'Pause'), 'This releases 1 booking')).toBeVisible();
  await auditSheet(page, 'Pause');
  await getButton(page, 'Pause membership').click();

  await expect(getText(page, '7 credits left')).toBeVisible();
  expect(await club.getBookingStatus(bookingInPause)).toBe('cancelled');
});

test('a credit adjustment needs a reason, which the statement shows', async ({ page }) => {
  await openApp(page, manager, `/memberships/${await club.sellPlan()}`, club.businessId);
  await getButton(page, 'Adjust credits').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Fill this in')).toBeVisible();
  await auditSheet(page, 'Adjust credits');

  await getField(page, 'Reason').fill('Cold showers on Monday');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Balance 9')).toBeVisible();
  await expect(getText(page, 'Cold showers on Monday')).toBeVisible();
});

test('the refund of an ended membership is owed until it is handed over', async ({ page }) => {
  await openApp(page, manager, `/memberships/${await club.sellPlan()}`, club.businessId);
  await getButton(page, 'End now').click();
  await page.getByRole('switch', { name: /Refund the unused/ }).click();
  await getButton(page, 'End membership').click();
  await expect(getSheet(page, 'End now')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getText(page, '1 refund is owed at the desk')).toBeVisible();

  await getButton(page, 'View').click();
  await getButton(page, /^Hand over/).click();
  await getButton(page, 'Mark as handed over').click();

  await expect(getText(page, 'No refunds are owed')).toBeVisible();
});
