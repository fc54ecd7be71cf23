import { auditCollection } from '@/domain/audit/schemas';
import { buildAnonymousClient, buildClient } from '@/domain/clients/buildClient';
import {
  clientCollection,
  clientNoteCollection,
  linkOfferCollection,
} from '@/domain/clients/schemas';
import { ledgerCollection } from '@/domain/memberships/schemas';
import { deleteDocuments, updateDocuments } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { syncRecords } from './syncRecords';
import { deleteUnusedTags } from './tags';

/**
 * Anonymizes the clients of `userId`, and duplicates that are still being merged into them.
 * Returns their IDs for `anonymizeClientRecords`, duplicates first, since records move from them.
 */
export async function anonymizeLinkedClients(work: UnitOfWork, userId: string): Promise<string[]> {
  const clientIds: string[] = [];
  for (const linkedClient of await work.findWhere(clientCollection, { userId })) {
    const duplicates = await work.findWhere(clientCollection, { mergedIntoId: linkedClient.id });
    for (const client of [...duplicates, linkedClient]) {
      work.save(clientCollection, buildAnonymousClient(client));
      await deleteUnusedTags(work, client.businessId, client.tags);
      clientIds.push(client.id);
    }
  }
  return clientIds;
}

/** Removes the name and the free text of staff from the records of an anonymized client. */
export async function anonymizeClientRecords(ports: Ports, clientId: string): Promise<void> {
  const { db } = ports;
  const notes = getCollection(db, clientNoteCollection).where('clientId', '==', clientId);
  const ledgerEntries = getCollection(db, ledgerCollection).where('clientId', '==', clientId);
  const auditEntries = getCollection(db, auditCollection).where('subjectId', '==', clientId);

  await syncRecords(ports, clientId);
  await deleteDocuments(notes);
  await updateDocuments(ledgerEntries.where('kind', '==', 'adjustment'), { reason: null });
  await updateDocuments(auditEntries, { subjectName: '' });
}

/** Such a client may be a relative of the address's holder, so it keeps its name and history. */
export async function removeEmailFromUnlinkedClients(
  work: UnitOfWork,
  email: string
): Promise<void> {
  for (const client of await work.findWhere(clientCollection, { email, userId: null })) {
    work.save(clientCollection, buildClient({ ...client, email: null, invitedAt: null }));
    work.delete(linkOfferCollection, client.id);
  }
}
