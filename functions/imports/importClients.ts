import { chunk, uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { businessCollection } from '@/domain/business/schemas';
import { buildClient } from '@/domain/clients/buildClient';
import { clientCollection, clientNoteCollection, type Client } from '@/domain/clients/schemas';
import { listDuplicateKeys } from '@/domain/clients/search';
import { defineCollection } from '@/domain/core/collection';
import { idSchema } from '@/domain/core/fields';
import { MAX_DISJUNCTION_COUNT } from '@/domain/core/queryLimits';
import { normalizeText } from '@/domain/core/text';
import { addToDate, DAY_MS, getDayStart, toLocalDate } from '@/domain/core/time';
import { hasExpired, isSamePerson } from '@/domain/imports/clients/matching';
import { importClientsContract, type ClientRow } from '@/domain/imports/contracts';
import { membershipCollection, planCollection } from '@/domain/memberships/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { getOpenBusiness } from '@/functions/business/getOpenBusiness';
import { insertClient } from '@/functions/clients/insertClient';
import { defineCallable } from '@/functions/core/callable';
import { createId, deriveId } from '@/functions/core/documents';
import { consumeRateLimit, type RateLimit } from '@/functions/core/rateLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { importMembership } from '@/functions/memberships/startMembership';

/** Counts batches, so one account imports at most 50,000 rows a day. */
export const IMPORT_LIMIT: RateLimit = { name: 'clientImport', maxCount: 1000, windowMs: DAY_MS };

/**
 * Marks a contact, or a client's plan, as imported. It holds only a hash, and outlives renames and
 * merges, so that a repeated import never adds the client or the credits again.
 */
const importReceiptCollection = defineCollection('importReceipts', z.object({ id: idSchema }));

function getContactReceiptId(businessId: string, row: ClientRow): string {
  return deriveId('contact', businessId, ...listDuplicateKeys(row));
}

function getNameKey({ name }: ClientRow): string {
  return listDuplicateKeys({ name, email: null, phone: null }).join();
}

async function listClientsByName(
  work: UnitOfWork,
  businessId: string,
  rows: ClientRow[]
): Promise<Client[]> {
  const results = await Promise.all(
    chunk(uniq(rows.map(getNameKey)), MAX_DISJUNCTION_COUNT).map((nameKeys) =>
      work.query(clientCollection, (query) =>
        query
          .where('businessId', '==', businessId)
          .where('duplicateKeys', 'array-contains-any', nameKeys)
      )
    )
  );
  return results.flat().filter((client) => client.mergedIntoId === null);
}

async function addClient(work: UnitOfWork, staff: StaffMember, row: ClientRow): Promise<Client> {
  const { name, email, phone, tags, note } = row;
  const common = { businessId: staff.businessId, createdAt: work.now };
  const client = await insertClient(
    work,
    buildClient({ ...common, id: createId(), name, email, phone, tags })
  );
  if (note !== null) {
    const author = { authorId: staff.userId, authorName: staff.displayName };
    work.save(clientNoteCollection, {
      ...common,
      ...author,
      id: createId(),
      clientId: client.id,
      text: note,
    });
  }
  return client;
}

/** Carries over the row's membership, unless the client has had that plan. Returns whether it did. */
async function grantMembership(
  work: UnitOfWork,
  staff: StaffMember,
  client: Client,
  row: ClientRow
): Promise<boolean> {
  const { planId, creditsLeft, expiryDate } = row;
  const { timeZone } = await work.get(businessCollection, staff.businessId);
  if (planId === null || hasExpired(row, toLocalDate(work.now, timeZone))) return false;

  const receiptId = deriveId('plan', client.id, normalizeText(row.planName ?? ''));
  const [plan, receipt, earlierMemberships] = await Promise.all([
    work.getInBusiness(planCollection, planId, staff.businessId),
    work.find(importReceiptCollection, receiptId),
    work.findWhere(membershipCollection, { clientId: client.id, planId }),
  ]);
  if (receipt || earlierMemberships.length > 0) return false;

  const periodEnd =
    expiryDate === null ? null : getDayStart(addToDate(expiryDate, { days: 1 }), timeZone);
  await importMembership(work, { client, plan, creditsLeft, periodEnd });
  work.save(importReceiptCollection, { id: receiptId });
  recordAudit(work, staff, {
    category: 'credits',
    action: 'membership_imported',
    subjectId: client.id,
    subjectName: client.name,
    params: { planName: plan.name },
  });
  return true;
}

export const importClients = defineCallable(
  importClientsContract,
  ({ businessId, rows }, context) =>
    runUnitOfWork(context, async (work) => {
      await consumeRateLimit(work, IMPORT_LIMIT, context.caller.userId);
      await getOpenBusiness(work, businessId);
      await work.prefetch(
        rows.map((row) => [importReceiptCollection, getContactReceiptId(businessId, row)])
      );
      const clients = await listClientsByName(work, businessId, rows);
      const counts = { addedCount: 0, knownCount: 0, membershipCount: 0 };

      for (const row of rows) {
        const receiptId = getContactReceiptId(businessId, row);
        let client = clients.find(
          (candidate) =>
            candidate.duplicateKeys.includes(getNameKey(row)) && isSamePerson(candidate, row)
        );
        if (client || (await work.find(importReceiptCollection, receiptId))) {
          counts.knownCount += 1;
        } else {
          client = await addClient(work, context.staff, row);
          clients.push(client);
          counts.addedCount += 1;
        }
        work.save(importReceiptCollection, { id: receiptId });
        if (client && (await grantMembership(work, context.staff, client, row))) {
          counts.membershipCount += 1;
        }
      }
      return counts;
    })
);
