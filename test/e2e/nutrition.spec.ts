import { createAccount } from '@/dev/fixtures/auth';
import { buildFood, buildMeal } from '@/dev/fixtures/nutrition';
import { insertRecords } from '@/dev/fixtures/sync';
import { FIXTURE_TIME_ZONE } from '@/dev/fixtures/train';
import { toLocalDate, toTimestamp } from '@/domain/core/time';
import { foodCollection, mealEntryCollection } from '@/domain/nutrition/schemas';
import { openApp } from './support/app';
import { getButton, getField, getText, openTab } from './support/locators';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

/** Opens Nutrition at noon, for a user who has logged 100 g of a food at 200 kcal per 100 g. */
async function openLoggedDay(page, backend) {
  const account = await createAccount(backend);
  const food = buildFood({ name: 'Paella', kcalPer100g: 200 });
  const today = toLocalDate(Date.now(), FIXTURE_TIME_ZONE);
  const meal = buildMeal(food, today, { slot: 'breakfast' });
  await insertRecords(backend, foodCollection, account.userId, [food]);
  await insertRecords(backend, mealEntryCollection, account.userId, [meal]);
  await page.clock.install({ time: toTimestamp(today, '12:00', FIXTURE_TIME_ZONE) });
  await openApp(page, account, '/nutrition');
  await expectDayTotal(page, 200);
  return account;
}

function expectDayTotal(page, kcal) {
  return expect(page.getByRole('img', { name: `Calories: ${kcal} of` })).toBeVisible();
}

test(
  '150 g at lunch raises the day total by 300 kcal',
  { tag: '@acceptance-3' },
  async ({ page, backend }) => {
    await openLoggedDay(page, backend);

    await getButton(page, 'Add to lunch').click();
    await getField(page, 'Search your foods').fill('pae');
    await getText(page, 'Paella').click();
    await getField(page, 'Amount').fill('150');
    await getButton(page, 'Add').click();

    await expectDayTotal(page, 500);
    await openTab(page, 'Home');
    await expectDayTotal(page, 500);
  }
);

test(
  'a meal logged offline reaches the server after reconnecting',
  { tag: '@acceptance-9' },
  async ({ page, context, backend }) => {
    const { userId } = await openLoggedDay(page, backend);
    const listDinners = () =>
      backend.listDocuments(mealEntryCollection, { userId, slot: 'dinner' });
    await context.setOffline(true);

    await getButton(page, 'Add to dinner').click();
    await getButton(page, 'New food').click();
    await getField(page, 'Name').fill('Soup');
    await getField(page, 'Calories').fill('40,5');
    await getField(page, 'Amount').fill('200');
    await getButton(page, 'Add to dinner').click();
    await expectDayTotal(page, 281);
    expect(await listDinners()).toEqual([]);
    await context.setOffline(false);

    await expect.poll(listDinners).toMatchObject([{ foodName: 'Soup', grams: 200 }]);
  }
);

test('a logged amount can be edited', async ({ page, backend }) => {
  await openLoggedDay(page, backend);

  await getText(page, 'Paella').click();
  await getField(page, 'Amount').fill('50');
  await auditSheet(page, 'Paella');
  await getButton(page, 'Save').click();

  await expectDayTotal(page, 100);
});

test('deleting a meal can be undone', async ({ page, backend }) => {
  await openLoggedDay(page, backend);

  await getText(page, 'Paella').click();
  await getButton(page, 'Delete').click();
  await expectDayTotal(page, 0);
  await getButton(page, 'Undo').click();

  await expectDayTotal(page, 200);
});

test('editing and deleting a food leaves logged meals as they were', async ({ page, backend }) => {
  await openLoggedDay(page, backend);
  await getButton(page, 'Add to lunch').click();

  await getButton(page, 'Edit Paella').click();
  await getField(page, 'Calories').fill('350');
  await getButton(page, 'Save').click();
  await expect(getText(page, '350 kcal per 100 g')).toBeVisible();
  await getButton(page, 'Edit Paella').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Create your first food')).toBeVisible();
  await getButton(page, 'Back').click();

  await expectDayTotal(page, 200);
});

test('a weight in pounds is charted and compared with the target', async ({ page, backend }) => {
  await openApp(page, await createAccount(backend, { units: 'imperial' }), '/goals');

  await getButton(page, 'Edit goals').click();
  await getField(page, 'Target weight').fill('170');
  await getButton(page, 'Save').click();
  await getButton(page, 'Log weight').click();
  await auditSheet(page, 'Log weight');
  await getField(page, 'Weight').fill('180,5');
  await getButton(page, 'Save').click();

  await expect(getText(page, "You're 10.5 lb above")).toBeVisible();
  await expect(page.getByLabel(/^Weight.*180\.5 lb/)).toBeVisible();
});
