import { createAccount } from '@/dev/fixtures/auth';
import { buildActivity, createLogs } from '@/dev/fixtures/train';
import { workoutLogCollection } from '@/domain/train/schemas';
import { logActivity } from './support/activity';
import { openApp } from './support/app';
import { getButton, getField, getText } from './support/locators';
import { chooseMenuAction } from './support/menus';
import { blockServer, unblockServer } from './support/network';
import { expect, test } from './support/test';

async function listServerLogNames(backend, { userId }) {
  const logs = await backend.listDocuments(workoutLogCollection, { userId, deleted: false });
  return logs.map((log) => log.name).sort();
}

function logNamedActivity(page, name) {
  return logActivity(page, { Minutes: '30', 'Name (optional)': name });
}

async function openHistoryWithRun(page, backend) {
  const member = await createAccount(backend);
  const [run] = await createLogs(backend, member.userId, [buildActivity({ name: 'Park run' })]);
  await openApp(page, member, '/history');
  await expect(getButton(page, /^Park run/)).toBeVisible();
  return { member, run };
}

test('a change made offline is listed as waiting, and uploaded on reconnect', async ({
  page,
  context,
  backend,
}) => {
  const { member } = await openHistoryWithRun(page, backend);
  await context.setOffline(true);
  await logNamedActivity(page, 'Tunnel run');
  await getButton(page, 'Back').click();
  await expect(getText(page, '1 change is waiting to sync')).toBeVisible();
  await getButton(page, 'View').click();
  await expect(getText(page, 'Tunnel run')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect(await listServerLogNames(backend, member)).toEqual(['Park run', 'Tunnel run']);
});

test('changes of two tabs survive a cold start without a server, and are uploaded later', async ({
  page,
  context,
  backend,
}) => {
  const { member } = await openHistoryWithRun(page, backend);
  await blockServer(context);
  const secondTab = await context.newPage();
  await secondTab.goto('/history');
  await expect(getButton(secondTab, /^Park run/)).toBeVisible();
  await logNamedActivity(secondTab, 'Second tab');
  await secondTab.close();
  await expect(getButton(page, /^Second tab/)).toBeVisible();
  await logNamedActivity(page, 'First tab');

  await page.reload();
  await expect(getButton(page, /^(Park run|First tab|Second tab)/)).toHaveCount(3);
  await unblockServer(context);

  await expect
    .poll(() => listServerLogNames(backend, member))
    .toEqual(['First tab', 'Park run', 'Second tab']);
});

test('a deletion reaches an offline device after it reconnects', async ({
  page,
  openDevice,
  backend,
}) => {
  const { member } = await openHistoryWithRun(page, backend);
  await page.context().setOffline(true);
  const otherDevice = await openDevice();
  await openApp(otherDevice, member, '/history');
  await getButton(otherDevice, /^Park run/).click();
  await chooseMenuAction(otherDevice, 'Park run', 'Delete');
  await expect.poll(() => listServerLogNames(backend, member)).toEqual([]);

  await page.context().setOffline(false);

  await expect(getText(page, 'No workouts yet')).toBeVisible();
});

test('a refused change is shown, and can be discarded', async ({
  page,
  backend,
  consoleErrors,
}) => {
  const { run } = await openHistoryWithRun(page, backend);
  await backend.db.doc(`workoutLogs/${run.id}`).update({ userId: 'another-user' });
  await getButton(page, /^Park run/).click();
  await chooseMenuAction(page, 'Park run', 'Delete');
  await getButton(page, 'Back').click();
  await expect(getText(page, "1 change couldn't be saved to your account")).toBeVisible();

  await getButton(page, 'View').click();
  await getButton(page, 'Discard the change to Park run').click();
  await getButton(page, 'Discard').click();

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('status of 403')]);
});

test('a save to full storage is shown as failed, and keeps the form', async ({ page, backend }) => {
  await openHistoryWithRun(page, backend);
  await getButton(page, 'Log activity').click();
  await getField(page, 'Minutes').fill('30');
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(`filler-${length}`, 'x'.repeat(length));
      } catch {
        // QuotaExceededError is expected; the next iteration halves `length`.
      }
    }
  });

  await getButton(page, 'Save').click();

  await expect(getText(page, /^Couldn't save on this device/).first()).toBeVisible();
  await expect(getField(page, 'Minutes')).toHaveValue('30');
});
