import { createAccount } from '@/dev/fixtures/auth';
import { buildWorkout, createLogs } from '@/dev/fixtures/train';
import { DAY_MS } from '@/domain/core/time';
import { routineCollection } from '@/domain/train/schemas';
import { buildStraightSets } from '@/test/support/workouts';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText } from './support/locators';
import { chooseMenuAction } from './support/menus';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';
import { getCheckbox, getGroup, pollServerLogs, startWorkout } from './support/train';

/** In the past, so that the sign-in token is unexpired on the page's clock. */
const MONDAY = '2025-01-06';

function buildSquats(setCount) {
  return [buildStraightSets('squat-barbell', setCount, { weightKg: 100, reps: 5 })];
}

function setLocalTime(page, time) {
  return page.clock.setSystemTime(`${MONDAY}T${time}+01:00`);
}

test(
  'a finished workout appears in the history and the weekly chart',
  { tag: '@acceptance-2' },
  async ({ page, backend }) => {
    await setLocalTime(page, '18:00');
    await startWorkout(page, backend, buildSquats(1));
    await getCheckbox(page, 'Set 1').click();
    await page.clock.fastForward('45:00');

    await getButton(page, 'Finish').click();
    await getButton(page, 'Done').click();

    await getButton(page, 'History').click();
    await expect(getButton(page, /^Strength A/)).toContainText('45 min');
    await getButton(page, 'Back').click();
    await getButton(page, 'Progress').click();
    await expect(page.getByRole('img', { name: /^Minutes a day: Mon\W+45\b/ })).toBeVisible();
  }
);

test('a workout finished offline with a double tap reaches the server once', async ({
  page,
  context,
  backend,
}) => {
  const { account } = await startWorkout(page, backend, buildSquats(1));
  await context.setOffline(true);
  await getCheckbox(page, 'Set 1').click();

  await getButton(page, 'Finish').dblclick();
  await expect(getText(page, '1 change is waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await expect(getText(page, /waiting to sync/)).toBeHidden();
  await pollServerLogs(backend, account).toMatchObject([{ sets: [{ weightKg: 100, reps: 5 }] }]);
});

test('a workout resumes after going back and a restart', async ({ page, backend }) => {
  await setLocalTime(page, '18:00');
  await startWorkout(page, backend, buildSquats(15));
  for (const setNumber of [1, 2, 3, 4, 5, 6, 7]) {
    await getCheckbox(page, `Set ${setNumber}`).click();
  }
  await getField(page, 'Set 8: Reps').fill('3');
  await page.clock.fastForward('01:10:00');

  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/train');
  await page.reload();
  await getButton(page, 'Back to workout: Strength A').click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(7);
  await expect(getField(page, 'Set 8: Reps')).toHaveValue('3');
  await expect(getGroup(page, 'Duration')).toContainText(/1:1\d:\d\d/);
});

test('115 typed after switching to pounds is logged as 115 lb', async ({ page, backend }) => {
  const { account } = await startWorkout(page, backend, buildSquats(1));

  await chooseMenuAction(page, 'Squat (Barbell)', 'Switch to lb');
  await getField(page, 'Set 1: Weight').fill('115');
  await getCheckbox(page, 'Set 1').click();

  await expect(getField(page, 'Set 1: Weight')).toHaveValue('115');
  await getButton(page, 'Finish').click();
  await pollServerLogs(backend, account).toMatchObject([
    { sets: [{ weightKg: expect.closeTo(52.16) }] },
  ]);
});

test('the suggested weight becomes a record and the new plan', async ({ page, backend }) => {
  const lastLog = buildWorkout(buildSquats(1), { startedAt: Date.now() - DAY_MS });
  const { routine } = await startWorkout(page, backend, buildSquats(1), [lastLog]);
  await expect(getText(page, '100 kg × 5')).toBeVisible();

  await getButton(page, 'Use 102.5 kg').click();
  await getCheckbox(page, 'Set 1').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Update routine').click();

  await expect(getText(page, 'Heaviest weight: 102.5 kg')).toBeVisible();
  await expect
    .poll(() => backend.findDocument(routineCollection, routine.id))
    .toMatchObject({ exercises: [{ sets: [{ weightKg: 102.5 }] }] });
});

test('swiping a set to the left removes it', async ({ page, backend }) => {
  await startWorkout(page, backend, buildSquats(2));
  await getField(page, 'Set 2: Reps').fill('3');
  const { x, y } = await getCheckbox(page, 'Set 1').boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 200, y + 20, { steps: 5 });
  await page.mouse.up();

  await expect(getGroup(page, 'Sets')).toContainText('0/1');
  await expect(getField(page, 'Set 1: Reps')).toHaveValue('3');
});

test('sharing a workout drafts a post with its best set and without its note', async ({
  page,
  backend,
}) => {
  const account = await createAccount(backend);
  const [log] = await createLogs(backend, account.userId, [
    buildWorkout(buildSquats(2), { name: 'Legs', note: 'Sore knee' }),
  ]);
  await openApp(page, account, `/history/${log.id}`);

  await chooseMenuAction(page, 'Legs', 'Share in a post');

  await expect(getField(page, 'Your post')).toHaveValue(
    'Legs · 1 h · 1,000 kg\nSquat (Barbell): 100 kg × 5'
  );
});

test('a workout left running is saved with the duration that the user enters', async ({
  page,
  backend,
}) => {
  await setLocalTime(page, '08:00');
  const { account } = await startWorkout(page, backend, buildSquats(1));
  await getCheckbox(page, 'Set 1').click();
  await setLocalTime(page, '20:00');

  await getButton(page, 'Finish').click();
  await getField(page, 'Minutes').fill('50');
  await auditSheet(page, 'Finish this workout?');
  await getButton(page, 'Finish workout').click();

  await pollServerLogs(backend, account).toMatchObject([{ durationMin: 50 }]);
});

test('an empty workout logs a newly created exercise', async ({ page, backend }) => {
  const account = await createAccount(backend);
  await openApp(page, account, '/train');
  await getButton(page, 'Start an empty workout').click();

  await getButton(page, 'Add exercises').click();
  await getButton(page, 'Create exercise').click();
  await getField(page, 'Name').fill('Tyre Flip');
  await page.getByRole('radio', { name: 'Reps only' }).click();
  await auditSheet(page, 'New exercise');
  await getButton(getSheet(page, 'New exercise'), 'Save').click();
  await getButton(page, 'Add 1 exercise').click();
  await getField(page, 'Set 1: Reps').fill('6');
  await getCheckbox(page, 'Set 1').click();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish workout').click();

  await pollServerLogs(backend, account).toMatchObject([
    { exercises: [{ name: 'Tyre Flip', kind: 'bodyweight' }], sets: [{ reps: 6 }] },
  ]);
});

test('a finished workout can be corrected and backdated', async ({ page, backend }) => {
  const account = await createAccount(backend);
  const [log] = await createLogs(backend, account.userId, [
    buildWorkout(buildSquats(1), { name: 'Legs' }),
  ]);
  await openApp(page, account, `/history/${log.id}`);

  await chooseMenuAction(page, 'Legs', 'Edit');
  await getField(page, 'Date').fill(MONDAY);
  await getField(page, 'Set 1: Reps').fill('6');
  await getButton(page, 'Save').click();

  await expect(getText(page, '100 kg × 6')).toBeVisible();
  await pollServerLogs(backend, account).toMatchObject([{ date: MONDAY, sets: [{ reps: 6 }] }]);
});
