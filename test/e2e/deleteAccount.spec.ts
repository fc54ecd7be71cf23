import { remove } from 'es-toolkit/array';
import { createAccount } from '@/dev/fixtures/auth';
import { buildExercise, createRoutine } from '@/dev/fixtures/train';
import { openApp, readStorage } from './support/app';
import { getButton, getText } from './support/locators';
import { expect, test } from './support/test';

async function expectSignedOutAndErased(page, { userId }) {
  await expect(getButton(page, 'Get started')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(userId);
}

test('deleting the account signs out and erases every device', async ({
  page,
  backend,
  openDevice,
  consoleErrors,
}) => {
  const account = await createAccount(backend);
  const exercises = [buildExercise('plank', [{ seconds: 60 }])];
  await createRoutine(backend, account.userId, { name: 'Core day', exercises });
  const [runningDevice, closedDevice] = [await openDevice(), await openDevice()];
  for (const device of [runningDevice, closedDevice]) {
    await openApp(device, account, '/train');
    await expect.poll(() => readStorage(device)).toContain(`${account.userId}/records/`);
  }
  await closedDevice.goto('about:blank');

  await openApp(page, account, '/settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
  await expect(page).not.toHaveURL(/settings/);
  await expectSignedOutAndErased(page, account);
  await expectSignedOutAndErased(runningDevice, account);
  await closedDevice.goto('/');
  await expectSignedOutAndErased(closedDevice, account);
  // Chromium logs the HTTP 400 with which Firebase Authentication rejects the stored sign-in.
  remove(consoleErrors, (message) => message.includes('accounts:lookup'));
});
