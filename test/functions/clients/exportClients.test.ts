import Papa from 'papaparse';
import { createClient } from '@/dev/fixtures/clients';
import { createMembership } from '@/dev/fixtures/memberships';
import { addClientNoteContract, exportClientsContract } from '@/domain/clients/contracts';
import { SEGMENTS } from '@/domain/clients/segments';
import { unescapeCsvCell } from '@/domain/core/csv';
import { DAY_MS } from '@/domain/core/time';
import { setUpBackend, START_TIME } from '@/test/support/setUpBackend';
import { setUpClub } from '@/test/support/setUpClub';

const backend = setUpBackend();
const club = setUpClub(backend);

function exportClients({ segment = 'all', tag = null, locale = 'en' } = {}) {
  return club.call(exportClientsContract, { filter: { segment, tag }, locale });
}

async function exportRows(options) {
  const { csv } = await exportClients(options);
  return Papa.parse(csv, { header: true }).data;
}

test('a row has the contact, plan, credits and visits in club time, and no notes', async () => {
  const client = await createClient(backend, club.id, {
    name: 'Íñigo Muñoz',
    email: 'inigo@example.com',
    tags: ['VIP', 'Pádel'],
    visitCount: 12,
    noShowCount: 1,
    lastVisitAt: Date.parse('2027-02-27T23:30:00Z'),
  });
  await createMembership(backend, client, {
    creditsLeft: 3,
    periodEnd: Date.parse('2027-03-15T23:00:00Z'),
  });
  await club.call(addClientNoteContract, { clientId: client.id, text: 'Private' });

  const { csv } = await exportClients();

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFName,Email,Phone,Tags,Plan,Credits left,Expiry,Visits,No-shows,Last visit,Client since',
    'Íñigo Muñoz,inigo@example.com,,"VIP, Pádel",Monthly 8,3,2027-03-15,12,1,2027-02-28,2027-03-01',
  ]);
});

test('a name or phone that looks like a formula stays text and can be read back', async () => {
  await createClient(backend, club.id, { name: '=1+1', phone: '+34 600 000 001' });

  const [row] = await exportRows();

  expect([row.Name, row.Phone]).toEqual(["'=1+1", "'+34 600 000 001"]);
  expect([row.Name, row.Phone].map(unescapeCsvCell)).toEqual(['=1+1', '+34 600 000 001']);
});

test("the header and file name are in the user's language", async () => {
  expect(await exportClients({ locale: 'es' })).toEqual({
    fileName: 'clientes-2027-03-01.csv',
    csv: expect.stringContaining('Nombre,Correo,Teléfono'),
  });
});

describe('segments', () => {
  const addDays = (days) => START_TIME + days * DAY_MS;
  const tags = ['VIP'];
  const clients = [
    { name: 'New', createdAt: addDays(-29), lastVisitAt: null, tags },
    { name: 'Active', planStatus: 'active', planExpiresAt: addDays(15) },
    { name: 'Expiring', planStatus: 'active', planExpiresAt: addDays(14), tags },
    { name: 'Overdue', planStatus: 'past_due', planExpiresAt: addDays(0) },
    { name: 'Lapsed', lastVisitAt: addDays(-30), tags },
    { name: 'Never visited', createdAt: addDays(-31), lastVisitAt: null },
    { name: 'Archived', archived: true },
  ];

  beforeEach(async () => {
    const defaults = { createdAt: addDays(-100), lastVisitAt: addDays(-29) };
    for (const client of clients) await createClient(backend, club.id, { ...defaults, ...client });
    await createClient(backend, 'other-club', { tags });
  });

  async function listNamesBySegment(tag) {
    const namesBySegment = {};
    for (const segment of SEGMENTS) {
      namesBySegment[segment] = (await exportRows({ segment, tag })).map((row) => row.Name);
    }
    return namesBySegment;
  }

  test('each holds exactly its clients', async () => {
    expect(await listNamesBySegment(null)).toEqual({
      all: ['Active', 'Expiring', 'Lapsed', 'Never visited', 'New', 'Overdue'],
      new: ['New'],
      active: ['Active', 'Expiring'],
      overdue: ['Overdue'],
      expiring: ['Expiring'],
      notSeen: ['Lapsed', 'Never visited'],
      noPlan: ['Lapsed', 'Never visited', 'New'],
      archived: ['Archived'],
    });
  });

  test('each can be narrowed to a tag', async () => {
    expect(await listNamesBySegment('VIP')).toEqual({
      all: ['Expiring', 'Lapsed', 'New'],
      new: ['New'],
      active: ['Expiring'],
      overdue: [],
      expiring: ['Expiring'],
      notSeen: ['Lapsed'],
      noPlan: ['Lapsed', 'New'],
      archived: [],
    });
  });
});
