import { createAccount, type Account } from '@/dev/fixtures/auth';
import { createClient } from '@/dev/fixtures/clients';
import { getRotatedItem } from '@/dev/fixtures/getRotatedItem';
import { insertDocuments } from '@/dev/fixtures/insertDocuments';
import { businessCollection } from '@/domain/business/schemas';
import { buildClient } from '@/domain/clients/buildClient';
import { clientNoteCollection, type Client, type ClientNote } from '@/domain/clients/schemas';
import { normalizeText } from '@/domain/core/text';
import { DAY_MS } from '@/domain/core/time';
import { insertClient } from '@/functions/clients/insertClient';
import { createId, getCollection, listDocuments } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import CLIENT_NAMES from './clientNames.json';
import { MAIN_BUSINESS_ID, TEST_LOGINS } from './logins';

type ClientGroup = Exclude<keyof typeof CLIENT_NAMES, 'otherClubs'>;

const TAG_SETS = [
  ['Mornings'],
  [],
  ['Padel league'],
  [],
  ['Student'],
  ['Mornings', 'Corporate'],
  [],
];

const NOTE_TEXTS = [
  'Prefers the early classes. Asked about bringing a friend on Saturdays.',
  'Looking for a padel partner at intermediate level.',
  'Needs a receipt in the company name each month.',
  'Left a blue water bottle; it is at the front desk.',
];

function toSlug(name: string): string {
  return normalizeText(name).replace(/[^a-z]+/g, '-');
}

function buildEmail(name: string): string {
  return `${toSlug(name).replaceAll('-', '.')}@example.com`;
}

export function getSeedClientId(name: string): string {
  return `seed-client-${toSlug(name)}`;
}

/** The regulars of the main club who use the app, apart from the member login. */
export const SEED_MEMBERS: Account[] = CLIENT_NAMES.appRegulars.map((name) => ({
  userId: `seed-user-${toSlug(name)}`,
  email: buildEmail(name),
  displayName: name,
}));

/** Lists the main club's clients by group. Only regulars and newcomers should get recent visits. */
export function listSeedClientIds(group: ClientGroup): string[] {
  return CLIENT_NAMES[group].map(getSeedClientId);
}

function buildHistory(group: ClientGroup, index: number, now: number): Partial<Client> {
  const getPastTime = (days: number): number => now - days * DAY_MS;
  if (group === 'newcomers') return { createdAt: getPastTime(index * 3) };

  const hasLapsed = group === 'lapsed' || group === 'archived';
  return {
    createdAt: getPastTime(150 + index * 17),
    lastVisitAt: getPastTime(hasLapsed ? 33 + index * 9 : 1 + ((index * 5) % 12)),
    visitCount: 6 + ((index * 13) % 47),
    noShowCount: (index * 3) % 4,
    archived: group === 'archived',
  };
}

function buildMainClients(now: number): Client[] {
  const accounts: Account[] = [TEST_LOGINS.member, ...SEED_MEMBERS];
  const groups: ClientGroup[] = ['appRegulars', 'deskRegulars', 'newcomers', 'lapsed', 'archived'];

  return groups.flatMap((group, groupIndex) => {
    const isLinked = group === 'appRegulars';
    const names = isLinked ? accounts.map((account) => account.displayName) : CLIENT_NAMES[group];
    return names.map((name, index) => {
      const account = isLinked ? accounts[index] : undefined;
      return buildClient({
        id: getSeedClientId(name),
        businessId: MAIN_BUSINESS_ID,
        userId: account?.userId ?? null,
        name,
        email: account?.email ?? (index % 4 === 3 ? null : buildEmail(name)),
        phone: `+34 600 00${groupIndex} ${100 + index * 37}`,
        tags: getRotatedItem(TAG_SETS, index),
        createdAt: now,
        ...buildHistory(group, index, now),
      });
    });
  });
}

function buildNotes(clients: Client[], now: number): ClientNote[] {
  return clients.slice(0, 12).map((client, index) => ({
    id: createId(),
    businessId: client.businessId,
    clientId: client.id,
    authorId: TEST_LOGINS.manager.userId,
    authorName: TEST_LOGINS.manager.displayName,
    text: getRotatedItem(NOTE_TEXTS, index),
    createdAt: now - (index + 2) * DAY_MS,
  }));
}

async function seedOtherClubs(ports: Ports): Promise<void> {
  const businesses = await listDocuments(getCollection(ports.db, businessCollection));
  for (const { id } of businesses.filter((business) => business.id !== MAIN_BUSINESS_ID)) {
    await Promise.all(CLIENT_NAMES.otherClubs.map((name) => createClient(ports, id, { name })));
  }
}

export async function seedClients(ports: Ports): Promise<void> {
  const now = ports.clock.now();
  const clients = buildMainClients(now);

  await Promise.all(SEED_MEMBERS.map((account) => createAccount(ports, account)));
  await runUnitOfWork(ports, async (work) => {
    for (const client of clients) await insertClient(work, client);
  });
  await insertDocuments(ports, clientNoteCollection, buildNotes(clients, now));
  await seedOtherClubs(ports);
}
