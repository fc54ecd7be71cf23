import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createClient } from '@/dev/fixtures/clients';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { removeStaffContract } from '@/domain/staff/contracts';
import { openApp } from './support/app';
import { getButton, getField, getText } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

test('an invited manager accepts on Home and enters the business', async ({
  page,
  backend,
  openDevice,
}) => {
  const { business, owner } = await createClub(backend);
  const invitee = await createAccount(backend, { displayName: 'Nora Vidal' });
  await openApp(page, owner, '/business/staff', business.id);
  await getButton(page, 'Invite staff').click();
  await getField(page, 'Email').fill(invitee.email);
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await getButton(page, 'Send invitation').click();
  await getButton(page, `Options for ${invitee.email}`).click();
  await auditSheet(page, invitee.email);
  await getButton(page, 'Close').click();

  const inviteePage = await openDevice();
  await openApp(inviteePage, invitee);
  await getButton(inviteePage, 'Accept').click();

  await expect(inviteePage.getByRole('tab', { name: 'Clients' })).toBeVisible();
  await expect(getButton(page, /Nora Vidal.*Manager/)).toBeVisible();
});

test('removal closes the screen that the person has open', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const manager = await createStaffAccount(backend, business.id, 'manager');
  const client = await createClient(backend, business.id);
  await openApp(page, manager, `/business/clients/${client.id}`, business.id);
  await expect(getText(page, client.name)).toBeVisible();

  await backend.call(owner, removeStaffContract, {
    businessId: business.id,
    userId: manager.userId,
    substituteId: null,
  });

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByText(client.name)).toHaveCount(0);
});

test("the owner reassigns an instructor's sessions while removing them", async ({
  page,
  backend,
}) => {
  const { business, owner } = await createClub(backend);
  const { userId, displayName } = await createStaffAccount(backend, business.id, 'instructor');
  await createSession(backend, business.id, { instructorId: userId, instructorName: displayName });
  await openApp(page, owner, '/business/staff', business.id);

  await getButton(page, /Sample instructor/).click();
  await getButton(page, 'Options for Sample instructor').click();
  await getButton(page, 'Remove from staff').click();
  await getButton(page, /Give their sessions to/).click();
  await page.getByRole('radio', { name: 'Sample owner' }).click();
  await getButton(page, 'Remove Sample instructor').click();
  await getButton(page, /Sample owner.*Owner/).click();

  await expect(getButton(page, /Morning Yoga/)).toBeVisible();
});

test('a role change appears in the change log', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const instructor = await createStaffAccount(backend, business.id, 'instructor');
  await openApp(page, owner, `/business/staff/${instructor.userId}`, business.id);

  await getButton(page, 'Options for Sample instructor').click();
  await getButton(page, 'Change role').click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goto('/business/log');

  await expect(getText(page, 'Role changed to Manager')).toBeVisible();
  await expect(getText(page, /^By Sample owner/)).toBeVisible();
});

test('ownership passes when the recipient accepts', async ({ page, backend, openDevice }) => {
  const { business, owner } = await createClub(backend);
  const manager = await createStaffAccount(backend, business.id, 'manager');
  await openApp(page, owner, '/business/ownership', business.id);
  await getButton(page, /New owner/).click();
  await page.getByRole('radio', { name: 'Sample manager' }).click();
  await getButton(page, 'Offer ownership').click();
  await getButton(page, 'Send offer').click();

  const managerPage = await openDevice();
  await openApp(managerPage, manager);
  await getButton(managerPage, 'Accept').click();

  await expect(getText(managerPage, 'You now own Sample Club')).toBeVisible();
  await expect(getText(page, 'Transfer ownership')).toBeHidden();
});

test('the owner closes the business by typing its name', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  await openApp(page, owner, '/business/ownership', business.id);

  await getButton(page, 'Close business').click();
  await getField(page, 'Business name').fill('sample club');
  await auditSheet(page, 'Close for good?');
  await getButton(page, 'Close and refund').click();

  await expect(getText(page, 'Sample Club is closed')).toBeVisible();
});

test("an instructor who leaves has their class flagged on the owner's dashboard", async ({
  page,
  backend,
  openDevice,
}) => {
  const { business, owner } = await createClub(backend);
  const instructor = await createStaffAccount(backend, business.id, 'instructor');
  await createSession(backend, business.id, {
    instructorId: instructor.userId,
    instructorName: instructor.displayName,
  });
  const ownerPage = await openDevice();
  await openApp(ownerPage, owner, '/business', business.id);
  await openApp(page, instructor, '/business/menu', business.id);

  await getButton(page, 'Leave this business').click();
  await getButton(page, 'Leave').click();
  await getButton(ownerPage, 'Assign').click();

  await expect(getText(ownerPage, /^The instructor is no longer on your staff/)).toBeVisible();
});
