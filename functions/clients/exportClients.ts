import { chunk, groupBy } from 'es-toolkit/array';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { businessCollection } from '@/domain/business/schemas';
import { exportClientsContract } from '@/domain/clients/contracts';
import {
  buildExportRow,
  EXPORT_COLUMNS,
  exportedClientSchema,
  type ExportedClient,
} from '@/domain/clients/exportRow';
import { clientCollection } from '@/domain/clients/schemas';
import { buildSegmentQuery, getSegmentBounds, type SegmentQuery } from '@/domain/clients/segments';
import { formatCsv, type CsvCell } from '@/domain/core/csv';
import { Refusal } from '@/domain/core/refusal';
import { toLocalDate } from '@/domain/core/time';
import { LIVE_STATUSES, membershipCollection, type Membership } from '@/domain/memberships/schemas';
import { iteratePages } from '@/functions/core/batches';
import { defineCallable } from '@/functions/core/callable';
import { getCollection, getDocument, listDocuments } from '@/functions/core/documents';
import { i18n } from '@/locales/i18n';

/** Keeps the file well below the 32 MB limit of a function's response. */
const MAX_ROW_COUNT = 100_000;
const PAGE_SIZE = 1000;

/** A query has at most 30 disjunctions: one for each pair of client and status. */
const CLIENTS_PER_MEMBERSHIP_QUERY = 30 / LIVE_STATUSES.length;

function toFirestoreQuery(db: Firestore, { where, orderBy }: SegmentQuery): Query {
  let query = db.collection(clientCollection.name).orderBy(...orderBy);
  for (const condition of where) query = query.where(...condition);
  return query.select(...Object.keys(exportedClientSchema.shape));
}

async function fetchMembershipsByClient(
  db: Firestore,
  clients: ExportedClient[]
): Promise<Record<string, Membership[]>> {
  const clientIds = clients.filter((client) => client.planStatus !== 'none').map(({ id }) => id);
  const liveMemberships = getCollection(db, membershipCollection).where(
    'status',
    'in',
    LIVE_STATUSES
  );
  const results = await Promise.all(
    chunk(clientIds, CLIENTS_PER_MEMBERSHIP_QUERY).map((ids) =>
      listDocuments(liveMemberships.where('clientId', 'in', ids))
    )
  );
  return groupBy(results.flat(), (membership) => membership.clientId);
}

export const exportClients = defineCallable(exportClientsContract, async (input, { db, clock }) => {
  const { timeZone } = await getDocument(db, businessCollection, input.businessId);
  const bounds = getSegmentBounds(clock.now(), timeZone);
  const query = toFirestoreQuery(db, buildSegmentQuery(input.businessId, input.filter, bounds));

  const rows: CsvCell[][] = [];
  for await (const page of iteratePages(query, PAGE_SIZE)) {
    const clients = page.map((snapshot) => exportedClientSchema.parse(snapshot.data()));
    const memberships = await fetchMembershipsByClient(db, clients);
    for (const client of clients) {
      rows.push(buildExportRow(client, memberships[client.id] ?? [], timeZone));
    }
    if (rows.length > MAX_ROW_COUNT) throw new Refusal('limit_reached', { limit: MAX_ROW_COUNT });
  }

  const t = i18n.getFixedT(input.locale);
  const header = EXPORT_COLUMNS.map((column) => t(`clients.columns.${column}`));
  return {
    fileName: t('clients.exportFileName', { date: toLocalDate(clock.now(), timeZone) }),
    csv: formatCsv(header, rows),
  };
});
