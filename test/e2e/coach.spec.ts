import { createAccount } from '@/dev/fixtures/auth';
import { askQuestion } from '@/dev/fixtures/coach';
import { openApp } from './support/app';
import { getButton, getField, getText, openTab } from './support/locators';
import { expect, test } from './support/test';

test('a suggested routine is saved with one tap', async ({ page, backend }) => {
  await openApp(page, await createAccount(backend), '/coach');

  await getField(page, 'Ask your coach').fill('Give me a routine');
  await getButton(page, 'Send').click();
  await getButton(page, 'Save as routine').click();
  await expect(getField(page, 'Ask your coach')).toBeEmpty();
  await openTab(page, 'Train');

  await expect(getText(page, 'Full-body strength')).toBeVisible();
});

test('a question asked offline stays as a draft after a restart', async ({
  page,
  context,
  backend,
}) => {
  await openApp(page, await createAccount(backend), '/coach');
  await getField(page, 'Ask your coach').fill('How often should I run?');

  await context.setOffline(true);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert').getByText('Needs connection')).toBeVisible();
  await context.setOffline(false);
  await page.reload();

  await expect(getField(page, 'Ask your coach')).toHaveValue('How often should I run?');
});

test('a failed question is answered after a retry', async ({ page, backend }) => {
  const account = await createAccount(backend);
  await askQuestion({ ...backend, coachModel: { completeChat: async () => '' } }, account);
  await openApp(page, account, '/coach');

  await getButton(page, 'Try again').click();

  await expect(getText(page, 'This is general guidance, not medical advice.')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeHidden();
});
