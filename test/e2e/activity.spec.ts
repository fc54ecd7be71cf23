import { createAccount } from '@/dev/fixtures/auth';
import { buildActivity, buildExercise, buildWorkout, createLogs } from '@/dev/fixtures/train';
import { DAY_MS } from '@/domain/core/time';
import { goalCollection } from '@/domain/nutrition/schemas';
import { logActivity } from './support/activity';
import { openApp } from './support/app';
import { getButton, getField, getText } from './support/locators';
import { chooseMenuAction } from './support/menus';
import { auditSheet } from './support/screenAudit';
import { expect, test } from './support/test';

const PARIS_RUN = { startedAt: Date.parse('2025-01-06T00:30+01:00'), timeZone: 'Europe/Paris' };

async function openWithLogs(page, backend, logs, path = '/history') {
  const member = await createAccount(backend);
  await createLogs(backend, member.userId, logs);
  await openApp(page, member, path);
  return member;
}

function buildSquatWorkout(name, weightKg, daysAgo) {
  const squat = buildExercise('squat-barbell', [{ weightKg, reps: 6 }]);
  return buildWorkout([squat], { name, startedAt: Date.now() - daysAgo * DAY_MS });
}

function getWeekChart(page) {
  return page.getByRole('img', { name: /^Minutes a day/ });
}

test('a run of 5 km in 24:37 is listed with its pace, and charted', async ({ page, backend }) => {
  await openWithLogs(page, backend, []);

  await logActivity(page, { Minutes: '24', Seconds: '37', 'Distance (optional)': '5,0' });

  await expect(getButton(page, /^Running/)).toContainText('4:55 /km');
  await expect(getWeekChart(page)).toHaveAccessibleName(/ 25\b/);
});

test('records are recalculated when a workout is deleted and restored', async ({
  page,
  backend,
}) => {
  const logs = [buildSquatWorkout('Light day', 100, 8), buildSquatWorkout('Heavy day', 110, 1)];
  await openWithLogs(page, backend, logs, '/progress/squat-barbell');
  await expect(page.getByRole('img', { name: /^Estimated 1RM.*120 kg.*132 kg/ })).toBeVisible();

  await getButton(page, /^Heaviest weight.*110 kg$/).click();
  await chooseMenuAction(page, 'Heavy day', 'Delete');
  await expect(getButton(page, /^Heaviest weight.*100 kg$/)).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Heaviest weight.*110 kg$/)).toBeVisible();
});

test("a new weekly goal shows in Home's week, with the streak", async ({ page, backend }) => {
  const member = await openWithLogs(page, backend, [buildActivity()], '/progress');

  await getButton(page, 'Change goal').click();
  await auditSheet(page, 'Weekly goal');
  await getField(page, 'Workouts a week').fill('5');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^1 of 5 workouts 1-week streak/)).toBeVisible();
  await expect
    .poll(() => backend.findDocument(goalCollection, member.userId))
    .toMatchObject({ weeklyWorkouts: 5 });
});

test('an activity can be logged again with its values', async ({ page, backend }) => {
  const ride = buildActivity({
    sportType: 'cycling',
    distanceKm: 25,
    startedAt: Date.now() - 9 * DAY_MS,
  });
  await openWithLogs(page, backend, [ride]);

  await getButton(page, /^Cycling/).click();
  await getButton(page, 'Log it again').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Cycling.*25 km\/h/)).toHaveCount(2);
});

test.describe('in New York on Wednesday 8 January 2025', () => {
  test.use({ timezoneId: 'America/New_York' });
  test.beforeEach(({ page }) => page.clock.setSystemTime('2025-01-08T12:00-05:00'));

  test('a run from Monday 00:30 in Paris counts in that week until it is backdated', async ({
    page,
    backend,
  }) => {
    await openWithLogs(page, backend, [buildActivity(PARIS_RUN)]);
    await expect(getWeekChart(page)).toHaveAccessibleName(/Mon 60/);

    await getButton(page, /^Running Mon,? 6 Jan · 00:30/).click();
    await chooseMenuAction(page, 'Running', 'Edit');
    await getField(page, 'Date').fill('2025-01-05');
    await getButton(page, 'Save').click();
    await expect(getText(page, '5 Jan 2025 · 00:30')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Previous week').click();

    await expect(getWeekChart(page)).toHaveAccessibleName(/Sun 60/);
  });

  test('the calendar and the sport filter narrow the list', async ({ page, backend }) => {
    await openWithLogs(page, backend, [
      buildActivity({ ...PARIS_RUN, name: 'Monday run' }),
      buildActivity({ ...PARIS_RUN, name: 'Monday swim', sportType: 'swimming' }),
      buildActivity({ name: 'Tuesday run', startedAt: PARIS_RUN.startedAt + DAY_MS }),
    ]);
    const logRows = getButton(page, /^(Monday|Tuesday) (run|swim)/);

    await page.getByRole('radio', { name: 'Calendar' }).click();
    await page.getByRole('checkbox', { name: / 6 January, 2 workouts/ }).click();
    await expect(logRows).toHaveCount(2);
    await page.getByRole('radio', { name: 'Running' }).click();

    await expect(logRows).toHaveText([/^Monday run/]);
  });
});
