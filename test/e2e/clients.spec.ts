import { range } from 'es-toolkit/math';
import { readFile } from 'node:fs/promises';
import { createAccount } from '@/dev/fixtures/auth';
import { createClub } from '@/dev/fixtures/business';
import { createClient, createMember } from '@/dev/fixtures/clients';
import { insertDocument } from '@/dev/fixtures/insertDocuments';
import { createMembership } from '@/dev/fixtures/memberships';
import { clientCollection } from '@/domain/clients/schemas';
import { DAY_MS } from '@/domain/core/time';
import { openApp } from './support/app';
import { getButton, getField, getSheet, getText } from './support/locators';
import { auditScreen } from './support/screenAudit';
import { expect, test } from './support/test';

test('search finds a client beyond the loaded page', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  await Promise.all(
    range(40).map((index) =>
      createClient(backend, business.id, { name: `Alexandra Núñez ${index}` })
    )
  );
  await createClient(backend, business.id, { name: 'Alexandre Núñez' });
  await openApp(page, owner, '/business/clients', business.id);

  await getField(page, 'Search name, email or phone').fill('nunez ALEXANDRE');

  await expect(getButton(page, /Núñez/)).toHaveText([/Alexandre Núñez/]);
});

test('a likely duplicate is shown, and can be saved as a separate client', async ({
  page,
  backend,
}) => {
  const { business, owner } = await createClub(backend);
  await createClient(backend, business.id, { name: 'Carmen Ruiz', phone: '+34 600 123 456' });
  await openApp(page, owner, '/business/clients', business.id);

  await getButton(page, 'Add client').click();
  await getField(page, 'Full name').fill('Pablo Ruiz');
  await getField(page, 'Phone (optional)').fill('600123456');
  await expect(getButton(page, /Carmen Ruiz/)).toBeVisible();
  await getButton(page, 'Save as a separate client').click();
  await expect(page.getByRole('heading', { name: 'Pablo Ruiz' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Ruiz/)).toHaveText([/Carmen/, /Pablo/]);
});

test('a tag added in the editor filters the list', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  await createClient(backend, business.id, { name: 'Ana Soto' });
  await createClient(backend, business.id, { name: 'Bruno Soto' });
  await openApp(page, owner, '/business/clients', business.id);

  await getButton(page, /Bruno Soto/).click();
  await getButton(page, 'Options for Bruno Soto').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'New tags (optional)').fill('League, VIP');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Bruno Soto' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Filter by tag').click();
  await page.getByRole('radio', { name: 'VIP' }).click();

  await expect(getButton(page, /Soto/)).toHaveText([/Bruno/]);
});

test('a note shows its author', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const client = await createClient(backend, business.id);
  await openApp(page, owner, `/business/clients/${client.id}`, business.id);

  await getButton(page, 'Add note').click();
  await getField(page, 'New note').fill('Prefers mornings');
  await getButton(page, 'Save note').click();

  await expect(getText(page, /^Sample owner · /)).toBeVisible();
  await expect(getField(page, 'New note')).toBeHidden();
  await expect(getText(page, 'Prefers mornings')).toBeVisible();
});

test('an invited client links the record from Home', async ({ page, backend, openDevice }) => {
  const { business, owner } = await createClub(backend);
  const account = await createAccount(backend);
  const client = await createClient(backend, business.id, { email: account.email });
  await openApp(page, owner, `/business/clients/${client.id}`, business.id);
  await getButton(page, 'Invite').click();
  await expect(getButton(page, 'Resend')).toBeVisible();

  const memberPage = await openDevice();
  await openApp(memberPage, account);
  await getButton(memberPage, "That's me").click();

  await expect(getText(page, 'Uses the app')).toBeVisible();
});

test("a merge brings over the duplicate's plan and visits", async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const client = await createClient(backend, business.id, {
    name: 'José Gil',
    email: 'jose.antonio.gil.fernandez.de.cordoba@example.com',
    visitCount: 40,
  });
  const duplicate = await createClient(backend, business.id, { name: 'Gil, Jose', visitCount: 2 });
  await createMembership(backend, duplicate);
  await openApp(page, owner, `/business/clients/${client.id}`, business.id);

  await getButton(page, 'Options for José Gil').click();
  await getButton(page, 'Merge a duplicate').click();
  await getButton(page, /Gil, Jose/).click();
  await auditScreen(page, 'the merge preview');
  await getButton(page, 'Merge records').click();
  await getButton(getSheet(page, 'Merge these records?'), 'Merge').click();

  await expect(page.getByRole('heading', { name: 'José Gil' })).toBeVisible();
  await expect(getText(page, '42')).toBeVisible();
  await expect(getText(page, 'Monthly 8').first()).toBeVisible();
});

test('the export holds the current segment', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  await createClient(backend, business.id, { name: 'Rita Regular', lastVisitAt: Date.now() });
  await createClient(backend, business.id, {
    name: 'Lucía Lapsed',
    lastVisitAt: Date.now() - 40 * DAY_MS,
  });
  await openApp(page, owner, '/business/clients', business.id);

  await page.getByRole('radio', { name: 'Not seen for 30 days' }).click();
  await getButton(page, 'Options for Clients').click();
  const download = page.waitForEvent('download');
  await getButton(page, /Export CSV/).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.split('\r\n').slice(1)).toEqual([expect.stringMatching(/^Lucía Lapsed,/)]);
});

test('a client is unlinked from the wrong account', async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const { client } = await createMember(backend, business.id);
  await openApp(page, owner, `/business/clients/${client.id}`, business.id);

  await getButton(page, `Options for ${client.name}`).click();
  await getButton(page, /^Unlink app account/).click();
  await getButton(page, 'Unlink').click();

  await expect(getText(page, 'Not on the app')).toBeVisible();
});

test("saving a client keeps a colleague's simultaneous change", async ({ page, backend }) => {
  const { business, owner } = await createClub(backend);
  const client = await createClient(backend, business.id);
  const colleagueChanges = { phone: '600 123 456', tags: ['League'] };
  await openApp(page, owner, `/business/client-editor?clientId=${client.id}`, business.id);

  await getField(page, 'Full name').fill('Carla Soto');
  await insertDocument(backend, clientCollection, { ...client, ...colleagueChanges });
  await expect(getField(page, 'Phone (optional)')).toHaveValue(colleagueChanges.phone);
  await getButton(page, 'Save').click();

  await expect
    .poll(() => backend.findDocument(clientCollection, client.id))
    .toMatchObject({ name: 'Carla Soto', ...colleagueChanges });
});
