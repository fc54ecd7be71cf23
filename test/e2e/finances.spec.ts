import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { createClub } from '@/dev/fixtures/business';
import { createSession } from '@/dev/fixtures/catalogue';
import { createStaffAccount } from '@/dev/fixtures/staff';
import { DAY_MS } from '@/domain/core/time';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { openApp } from './support/app';
import { getButton, getText, openTab } from './support/locators';
import { expect, test } from './support/test';

test("the owner's revenue leads to finances, whose export matches", async ({ page, backend }) => {
  const club = await createMembershipScenario(backend);
  await club.bookClass(Date.now() + DAY_MS, 'card');
  await club.changeAtDesk(await club.sellPlan(), { kind: 'end', refundsUnusedPart: true });
  await openApp(page, club.owner, '/business', club.businessId);

  await getButton(page, /^Revenue this month.*€15\.00/).click();
  await expect(getText(page, '€65.00')).toBeVisible();
  await expect(getText(page, '€50.00 gross − €50.00 refunded')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  const netAmounts = Papa.parse(csv, { header: true }).data.map((row) => row['Net (EUR)']);
  expect(netAmounts).toEqual(['15', '50', '-50']);
});

test(
  'a manager sees neither revenue nor Finances',
  { tag: '@acceptance-11' },
  async ({ page, backend }) => {
    const club = await createMembershipScenario(backend);
    await club.sellPlan();
    const manager = await createStaffAccount(backend, club.businessId, 'manager');
    await openApp(page, manager, '/business', club.businessId);
    await expect(getText(page, 'Occupancy today')).toBeVisible();
    await expect(getText(page, /€/)).toHaveCount(0);

    await openTab(page, 'Menu');

    await expect(getButton(page, 'Plans')).toBeVisible();
    await expect(getText(page, /^(Finances|Staff)$/)).toHaveCount(0);
  }
);

test("an instructor's dashboard holds only their own sessions", async ({ page, backend }) => {
  const { business } = await createClub(backend);
  const instructor = await createStaffAccount(backend, business.id, 'instructor');
  const startsAt = Date.now();
  await createSession(backend, business.id, { startsAt, instructorId: instructor.userId });
  await createSession(backend, business.id, { startsAt, name: 'Spinning' });

  await openApp(page, instructor, '/business', business.id);

  await expect(getText(page, 'Morning Yoga')).toBeVisible();
  await expect(getText(page, /Spinning|New clients|Walk-in/)).toHaveCount(0);
});

test('a new owner connects payouts from the first steps', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend, { payoutsEnabled: false });
  await openApp(page, owner, '/business', business.id);
  await getButton(page, 'Connect payouts').click();
  await expect(getText(page, 'Take payments online')).toBeVisible();

  await getButton(page, 'Connect payouts').click();

  await expect(getText(page, 'Payouts are connected')).toBeVisible();
});
