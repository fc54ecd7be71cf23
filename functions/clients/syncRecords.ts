import { pick } from 'es-toolkit/object';
import { clientCollection, linkOfferCollection } from '@/domain/clients/schemas';
import { processDocuments, updateDocuments } from '@/functions/core/batches';
import { findDocument, getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { CLIENT_RECORDS } from './clientRecords';

const SYNCED_RECORDS = [
  ...CLIENT_RECORDS.filter(({ copiedFields }) => copiedFields.length > 0),
  { collection: linkOfferCollection, copiedFields: ['clientName'] } as const,
];

/** Copies the client's name and user ID to its records. A merge may have deleted the client. */
export async function syncRecords(ports: Ports, clientId: string): Promise<void> {
  const source = await findDocument(ports.db, clientCollection, clientId);
  if (!source) return;

  const { userId, name } = source;
  for (const { collection, copiedFields } of SYNCED_RECORDS) {
    const records = ports.db.collection(collection.name).where('clientId', '==', clientId);
    await updateDocuments(records, pick({ userId, clientName: name }, copiedFields));
  }
  await runUnitOfWork(ports, async (work) => {
    const client = await work.get(clientCollection, clientId);
    const hasStaleRecords = client.userId !== userId || client.name !== name;
    work.update(clientCollection, clientId, { hasStaleRecords });
  });
}

/** Updates the client's records after the commit. A job resumes the update if it is interrupted. */
export function scheduleRecordSync(work: UnitOfWork, clientId: string): void {
  work.update(clientCollection, clientId, { hasStaleRecords: true });
  work.runAfterCommit((ports) => syncRecords(ports, clientId));
}

export const resumeClientSyncs: Job = {
  name: 'resumeClientSyncs',
  intervalMinutes: 5,
  run(ports) {
    const clients = getCollection(ports.db, clientCollection).where('hasStaleRecords', '==', true);
    return processDocuments(clients, (client) => syncRecords(ports, client.id));
  },
};
