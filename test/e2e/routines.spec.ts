import { createAccount } from '@/dev/fixtures/auth';
import { createRoutine } from '@/dev/fixtures/train';
import { routineCollection } from '@/domain/train/schemas';
import { buildStraightSets } from '@/test/support/workouts';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText, openTab } from './support/locators';
import { chooseMenuAction } from './support/menus';
import { expect, test } from './support/test';
import { addExercises, getGroup } from './support/train';

test(
  'a first routine with two exercises replaces the empty state',
  { tag: '@acceptance-1' },
  async ({ page, backend }) => {
    const account = await createAccount(backend);
    await openApp(page, account);
    await openTab(page, 'Train');
    await expect(getText(page, 'Create your first routine')).toBeVisible();

    await getButton(page, 'New routine').click();
    await getField(page, 'Name').fill('Upper body');
    await addExercises(page, ['Bench Press (Barbell)', 'Plank']);
    await getField(page, 'Set 1: Weight').fill('65,5');
    await getField(page, 'Set 1: Reps').fill('8');
    await getField(page, 'Set 1: Time').fill('130');
    await getButton(page, 'Save').click();

    await expect(getGroup(page, 'Upper body')).toContainText('2 exercises · 6 sets');
    await expect(getText(page, 'Create your first routine')).toBeHidden();
    await expect
      .poll(() => backend.listDocuments(routineCollection, { userId: account.userId }))
      .toMatchObject([
        {
          exercises: [
            buildStraightSets('bench-press-barbell', 3, { weightKg: 65.5, reps: 8 }),
            buildStraightSets('plank', 3, { seconds: 90 }),
          ],
        },
      ]);
  }
);

test('leaving the routine editor with unsaved edits asks for confirmation', async ({
  page,
  backend,
}) => {
  await openApp(page, await createAccount(backend), '/train');
  await getButton(page, /^At home/).click();
  const repsField = getField(getGroup(page, 'Push Up'), 'Set 1: Reps');
  await repsField.fill('12');

  await getButton(page, 'Back').click();
  await getButton(getSheet(page, 'Discard your changes?'), 'Keep editing').click();

  await expect(repsField).toHaveValue('12');
});

test('Undo restores a deleted routine', async ({ page, backend }) => {
  const account = await createAccount(backend);
  const exercises = [buildStraightSets('pull-up', 3, { reps: 8 })];
  await createRoutine(backend, account.userId, { name: 'Back day', exercises });
  await openApp(page, account, '/train');
  await chooseMenuAction(page, 'Back day', 'Delete');
  await expect(getGroup(page, 'Back day')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getGroup(page, 'Back day')).toBeVisible();
});
