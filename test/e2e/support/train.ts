import { createAccount } from '@/dev/fixtures/auth';
import { createLogs, createRoutine } from '@/dev/fixtures/train';
import { workoutLogCollection } from '@/domain/train/schemas';
import { openApp } from './app';
import { getButton } from './locators';
import { expect } from './test';

/** Matches an exercise card, a routine card or a workout statistic. */
export function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function getCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export async function addExercises(page, names) {
  await getButton(page, 'Add exercises').click();
  for (const name of names) {
    await page.getByRole('textbox', { name: 'Search exercises' }).fill(name);
    await getCheckbox(page, name).click();
  }
  await getButton(page, /^Add \d+ exercises?$/).click();
}

/** Creates an account with `logs` and a routine named "Strength A", and starts that routine. */
export async function startWorkout(page, backend, exercises, logs = []) {
  const account = await createAccount(backend);
  const routine = await createRoutine(backend, account.userId, { name: 'Strength A', exercises });
  await createLogs(backend, account.userId, logs);
  await openApp(page, account, '/train');
  await getButton(getGroup(page, routine.name), 'Start').click();
  await expect(getButton(page, 'Finish')).toBeVisible();
  return { account, routine };
}

export function pollServerLogs(backend, { userId }) {
  return expect.poll(() => backend.listDocuments(workoutLogCollection, { userId }));
}
