import { z } from 'zod';
import { auditCollection } from '@/domain/audit/schemas';
import {
  bookingCollection,
  LIVE_BOOKING_STATUSES,
  waitlistCollection,
  type SessionSummary,
} from '@/domain/bookings/schemas';
import { mergeClientsContract } from '@/domain/clients/contracts';
import { buildMergeTombstone, combineClients, haveDifferentAccounts } from '@/domain/clients/merge';
import { clientCollection, linkOfferCollection, type Client } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { recordAudit } from '@/functions/audit/recordAudit';
import { processDocuments } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { refreshPlanSummary } from '@/functions/memberships/updateMembership';
import { CLIENT_RECORDS } from './clientRecords';
import { getClient } from './queries';
import { renewLinkOffer } from './renewLinkOffer';
import { scheduleRecordSync } from './syncRecords';

/** The most records of one collection that one transaction moves. */
export const MERGE_BATCH_SIZE = 100;

const recordSchema = z.looseObject({ id: z.string() });

const CLIENT_REFERENCES = [
  ...CLIENT_RECORDS.map(({ collection }) => ({ name: collection.name, field: 'clientId' })),
  { name: auditCollection.name, field: 'subjectId' },
];

async function listReservedSessions(work: UnitOfWork, clientId: string): Promise<SessionSummary[]> {
  const [bookings, waitlistEntries] = await Promise.all([
    work.findWhere(bookingCollection, { clientId, status: LIVE_BOOKING_STATUSES }),
    work.findWhere(waitlistCollection, { clientId }),
  ]);
  return [...bookings, ...waitlistEntries].filter(({ endsAt }) => endsAt > work.now);
}

/** A merge must not join two accounts, or give one client two seats in a session. */
async function requireMergeable(
  work: UnitOfWork,
  client: Client,
  duplicate: Client
): Promise<void> {
  if (haveDifferentAccounts(client, duplicate)) throw new Refusal('merge_different_accounts');

  const clientSessions = await listReservedSessions(work, client.id);
  const duplicateSessions = await listReservedSessions(work, duplicate.id);
  const conflict = clientSessions.find(({ sessionId }) =>
    duplicateSessions.some((session) => session.sessionId === sessionId)
  );
  if (conflict) throw new Refusal('merge_booking_conflict', { sessionName: conflict.sessionName });
}

/** Returns whether more records may remain. */
async function moveRecordBatch(work: UnitOfWork, fromId: string, toId: string): Promise<boolean> {
  const movedCounts = await Promise.all(
    CLIENT_REFERENCES.map(async ({ name, field }) => {
      const collection = { name, schema: recordSchema };
      const records = await work.query(collection, (query) =>
        query.where(field, '==', fromId).limit(MERGE_BATCH_SIZE)
      );
      records.forEach((record) => work.update(collection, record.id, { [field]: toId }));
      return records.length;
    })
  );
  return movedCounts.includes(MERGE_BATCH_SIZE);
}

/** Moves one batch, then either schedules the next one or deletes the duplicate. */
async function advanceMerge(work: UnitOfWork, duplicateId: string): Promise<void> {
  const duplicate = await work.find(clientCollection, duplicateId);
  if (!duplicate?.mergedIntoId) return;

  // Every batch combines again, since a check-in may count a visit on the tombstone meanwhile.
  const client = await work.get(clientCollection, duplicate.mergedIntoId);
  work.save(clientCollection, combineClients(client, duplicate));
  const hasMoreRecords = await moveRecordBatch(work, duplicate.id, client.id);
  await refreshPlanSummary(work, client.id);

  if (hasMoreRecords) {
    work.save(clientCollection, buildMergeTombstone(duplicate, client.id));
    work.runAfterCommit((ports) => resumeMerge(ports, duplicate.id));
  } else {
    work.delete(clientCollection, duplicate.id);
    scheduleRecordSync(work, client.id);
  }
}

function resumeMerge(ports: Ports, duplicateId: string): Promise<void> {
  return runUnitOfWork(ports, (work) => advanceMerge(work, duplicateId));
}

export const mergeClients = defineCallable(mergeClientsContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const client = await getClient(work, input.businessId, input.clientId);
    const duplicate = await getClient(work, input.businessId, input.duplicateId);
    await requireMergeable(work, client, duplicate);

    // An unfinished merge into the duplicate follows it to the client that stays.
    const tombstones = await work.findWhere(clientCollection, { mergedIntoId: duplicate.id });
    for (const { id } of [duplicate, ...tombstones]) {
      work.update(clientCollection, id, { mergedIntoId: client.id });
    }
    await advanceMerge(work, duplicate.id);

    const mergedClient = await work.get(clientCollection, client.id);
    const hasNewIdentity =
      mergedClient.email !== client.email || mergedClient.userId !== client.userId;
    if (hasNewIdentity) await renewLinkOffer(work, mergedClient);
    work.delete(linkOfferCollection, duplicate.id);

    recordAudit(work, context.staff, {
      category: 'credits',
      action: 'clients_merged',
      subjectId: client.id,
      subjectName: client.name,
      params: {},
    });
    return null;
  })
);

export const resumeClientMerges: Job = {
  name: 'resumeClientMerges',
  intervalMinutes: 5,
  run(ports) {
    const tombstones = getCollection(ports.db, clientCollection).where('mergedIntoId', '!=', null);
    return processDocuments(tombstones, ({ id }) => resumeMerge(ports, id));
  },
};
