import { union } from 'es-toolkit/array';
import { buildClient } from './buildClient';
import type { Client } from './schemas';

export function haveDifferentAccounts(first: Client, second: Client): boolean {
  return first.userId !== null && second.userId !== null && first.userId !== second.userId;
}

/** Keeps the details of `client`, fills its blanks from `duplicate`, and adds up their history. */
export function combineClients(client: Client, duplicate: Client): Client {
  const lastVisitAt = Math.max(client.lastVisitAt ?? 0, duplicate.lastVisitAt ?? 0);
  const linkedEmail = duplicate.userId === null ? null : duplicate.email;
  return buildClient({
    ...client,
    userId: client.userId ?? duplicate.userId,
    email: linkedEmail ?? client.email ?? duplicate.email,
    phone: client.phone ?? duplicate.phone,
    tags: union(client.tags, duplicate.tags),
    visitCount: client.visitCount + duplicate.visitCount,
    noShowCount: client.noShowCount + duplicate.noShowCount,
    lastVisitAt: lastVisitAt || null,
    archived: client.archived && duplicate.archived,
    createdAt: Math.min(client.createdAt, duplicate.createdAt),
  });
}

/** What remains of a duplicate after `combineClients`, until all its records have moved. */
export function buildMergeTombstone(duplicate: Client, mergedIntoId: string): Client {
  const { id, businessId, name, createdAt } = duplicate;
  const tombstone = buildClient({ id, businessId, name, createdAt, archived: true, mergedIntoId });
  return { ...tombstone, searchTokens: [], duplicateKeys: [] };
}
