import { createClub } from '@/dev/fixtures/business';
import { createClient } from '@/dev/fixtures/clients';
import { createPlan } from '@/dev/fixtures/memberships';
import { exportClientsContract, saveClientContract } from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { MAX_YEAR } from '@/domain/core/fields';
import { importClientsContract } from '@/domain/imports/contracts';
import { membershipCollection } from '@/domain/memberships/schemas';
import { paymentCollection } from '@/domain/payments/schemas';
import { updateDocuments } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import { rateLimitCollection } from '@/functions/core/rateLimit';
import { IMPORT_LIMIT } from '@/functions/imports/importClients';
import { readClientsText } from '@/test/support/importFiles';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
let club;
let row;

beforeEach(async () => {
  club = await createClub(backend);
  const plan = await createPlan(backend, club.business.id);
  row = {
    name: 'Íñigo Ejemplo',
    email: 'familia@example.com',
    phone: '+34 600 000 001',
    tags: [],
    note: null,
    planName: 'Mensual',
    planId: plan.id,
    creditsLeft: 4,
    expiryDate: '2027-03-20',
  };
});

function importRows(...rows) {
  return backend.call(club.owner, importClientsContract, { businessId: club.business.id, rows });
}

test('credits and expiry carry over', async () => {
  await importRows(row);

  expect(await backend.listDocuments(membershipCollection)).toMatchObject([
    { creditsLeft: 4, periodEnd: Date.parse('2027-03-21T00:00+01:00') },
  ]);
});

test('an import sends no mail and books no revenue', async () => {
  await importRows(row);

  expect([backend.mails, await backend.listDocuments(paymentCollection)]).toEqual([[], []]);
});

test('two people who share an email address stay two clients', async () => {
  expect(await importRows(row, { ...row, name: 'Begoña Ejemplo' })).toEqual({
    addedCount: 2,
    knownCount: 0,
    membershipCount: 2,
  });
});

test('two people who share only a name stay two clients', async () => {
  expect(await importRows(row, { ...row, email: 'otro@example.com', phone: null })).toMatchObject({
    addedCount: 2,
  });
});

test("next month's export grants no credits again", async () => {
  await importRows(row);

  const counts = await importRows({
    ...row,
    name: 'inigo ejemplo',
    phone: '611111111',
    creditsLeft: 8,
    expiryDate: '2027-04-20',
  });

  expect(counts).toEqual({ addedCount: 0, knownCount: 1, membershipCount: 0 });
});

test('choosing another plan for the same rows grants no credits again', async () => {
  await importRows(row);
  const otherPlan = await createPlan(backend, club.business.id);

  expect(await importRows({ ...row, planId: otherPlan.id })).toMatchObject({ membershipCount: 0 });
});

test('a client who was renamed after the import is not added again', async () => {
  await importRows(row);
  const [client] = await backend.listDocuments(clientCollection);
  await backend.call(club.owner, saveClientContract, {
    businessId: club.business.id,
    clientId: client.id,
    details: { ...client, name: 'Iñaki' },
  });

  expect(await importRows(row)).toEqual({ addedCount: 0, knownCount: 1, membershipCount: 0 });
});

test('an expired plan is not carried over', async () => {
  expect(await importRows({ ...row, expiryDate: '2027-02-28' })).toMatchObject({
    addedCount: 1,
    membershipCount: 0,
  });
});

test("another club's plan is refused", async () => {
  const foreignPlan = await createPlan(backend, 'other-club');

  await expectRefusal(importRows({ ...row, planId: foreignPlan.id }), 'not_found');
});

test('a name and phone that look like formulas are exported and read back unchanged', async () => {
  const contact = { name: '=1+1', phone: '+34 600 000 001' };
  await createClient(backend, club.business.id, contact);

  const { csv } = await backend.call(club.owner, exportClientsContract, {
    businessId: club.business.id,
    filter: { segment: 'all', tag: null },
    locale: 'es',
  });

  expect((await readClientsText(csv)).records).toMatchObject([contact]);
});

test('the latest supported expiry date carries over', async () => {
  const counts = await importRows({ ...row, expiryDate: `${MAX_YEAR}-12-31` });

  expect(counts.membershipCount).toBe(1);
});

test('a batch beyond the daily limit is refused', async () => {
  await importRows(row);
  const counters = getCollection(backend.db, rateLimitCollection);
  await updateDocuments(counters, { count: IMPORT_LIMIT.maxCount });

  await expectRefusal(importRows(row), 'rate_limited');
});
