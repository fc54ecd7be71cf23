import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createPlan } from '@/dev/fixtures/memberships';
import { buildActivity, createLogs } from '@/dev/fixtures/train';
import { workoutLogCollection } from '@/domain/train/schemas';
import { getFixturePath } from '@/test/support/importFiles';
import { openApp } from './support/app';
import { getButton, getText } from './support/locators';
import { expect, test } from './support/test';

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
}

async function confirmImport(page) {
  await getButton(page, /^Import \d/).click();
  await expect(getText(page, 'Import finished')).toBeVisible();
}

function pollServerTotals(backend, { userId }) {
  return expect.poll(async () => {
    const logs = await backend.listDocuments(workoutLogCollection, { userId, deleted: false });
    return { workouts: logs.length, sets: logs.flatMap((log) => log.sets).length };
  });
}

const HISTORY_SAMPLES = [
  { fileName: 'strong-no-unit.csv', unit: 'Kilograms', workouts: 2, sets: 4 },
  { fileName: 'strong-german.csv', workouts: 1, sets: 2 },
  { fileName: 'strong-semicolon.csv', workouts: 2, sets: 4 },
  { fileName: 'hevy-pounds.csv', workouts: 2, sets: 3 },
  { fileName: 'hevy-portuguese.csv', workouts: 2, sets: 3 },
  { fileName: 'run.gpx', workouts: 1, sets: 0 },
];

for (const { fileName, unit, ...expected } of HISTORY_SAMPLES) {
  test(`a member imports ${fileName}`, async ({ page, backend }) => {
    const member = await createAccount(backend);
    await openApp(page, member, '/import');

    await chooseFile(page, getFixturePath(fileName));
    if (unit) await page.getByRole('radio', { name: unit }).click();
    await confirmImport(page);

    await pollServerTotals(backend, member).toEqual(expected);
  });
}

test('a member undoes an import', async ({ page, backend }) => {
  const member = await createAccount(backend);
  await createLogs(backend, member.userId, [buildActivity()]);
  await openApp(page, member, '/import');
  await chooseFile(page, getFixturePath('hevy-pounds.csv'));
  await confirmImport(page);
  await pollServerTotals(backend, member).toEqual({ workouts: 3, sets: 3 });

  await getButton(page, 'Back').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo import').click();

  await pollServerTotals(backend, member).toEqual({ workouts: 1, sets: 0 });
});

test("a member's own export adds nothing when it is imported", async ({ page, backend }) => {
  const member = await createAccount(backend);
  await createLogs(backend, member.userId, [buildActivity()]);
  await openApp(page, member, '/import');
  const download = page.waitForEvent('download');
  await getButton(page, 'Export history').click();

  await chooseFile(page, await (await download).path());

  await expect(getText(page, '1 workout is already in your history and is skipped.')).toBeVisible();
});

test('a file of the wrong kind is refused with its cause', async ({ page, backend }) => {
  await openApp(page, await createAccount(backend), '/import');

  await chooseFile(page, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from([0xff, 0xd8, 0xff]),
  });

  await expect(getText(page, /This isn't a text file/)).toBeVisible();
});

const CLIENT_SAMPLES = [
  {
    fileName: 'clients-spreadsheet.csv',
    names: ['Begoña Ejemplo Dos', 'Íñigo Ejemplo Uno', 'Noé Ejemplo Tres'],
  },
  { fileName: 'clients-tabs.csv', names: ['Jürgen Beispiel', "Zoë O'Sample"] },
];

for (const { fileName, names } of CLIENT_SAMPLES) {
  test(`an owner imports ${fileName}`, async ({ page, backend }) => {
    const { business, owner } = await createClub(backend);
    for (const name of ['Bono 10', 'Mensual']) await createPlan(backend, business.id, { name });
    await openApp(page, owner, '/business/import', business.id);

    await chooseFile(page, getFixturePath(fileName));
    await expect(getText(page, `${names.length} clients`)).toBeVisible();
    await confirmImport(page);
    await getButton(page, 'Open clients').click();

    for (const name of names) await expect(getText(page, name)).toBeVisible();
  });
}
