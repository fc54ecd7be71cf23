import { groupBy } from 'es-toolkit/array';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { businessCollection } from '@/domain/business/schemas';
import { exportClientsContract } from '@/domain/clients/contracts';
import {
  buildExportRow,
  EXPORT_COLUMNS,
  exportedClientSchema,
  exportedMembershipSchema,
} from '@/domain/clients/exportRow';
import { clientCollection } from '@/domain/clients/schemas';
import { buildSegmentQuery, getSegmentBounds, type SegmentQuery } from '@/domain/clients/segments';
import { formatCsv } from '@/domain/core/csv';
import { Refusal } from '@/domain/core/refusal';
import { toLocalDate } from '@/domain/core/time';
import { LIVE_MEMBERSHIP_STATUSES, membershipCollection } from '@/domain/memberships/schemas';
import { defineCallable } from '@/functions/core/callable';
import { getDocument } from '@/functions/core/documents';
import { i18n } from '@/locales/i18n';

/** Keeps the file well below the 32 MB limit of a function's response. */
const MAX_ROW_COUNT = 100_000;

function buildClientsQuery(db: Firestore, { where, orderBy }: SegmentQuery): Query {
  let query = db.collection(clientCollection.name).orderBy(...orderBy);
  for (const condition of where) query = query.where(...condition);
  return query.limit(MAX_ROW_COUNT + 1);
}

function buildMembershipsQuery(db: Firestore, businessId: string): Query {
  return db
    .collection(membershipCollection.name)
    .where('businessId', '==', businessId)
    .where('status', 'in', LIVE_MEMBERSHIP_STATUSES);
}

/** Streams only the fields of `schema`, so that no snapshot stays in memory. */
async function fetchProjection<Schema extends z.ZodObject>(
  query: Query,
  schema: Schema
): Promise<z.output<Schema>[]> {
  const stream: AsyncIterable<unknown> = query.select(...Object.keys(schema.shape)).stream();
  const documents: z.output<Schema>[] = [];
  for await (const snapshot of stream as AsyncIterable<QueryDocumentSnapshot>) {
    documents.push(schema.parse(snapshot.data()));
  }
  return documents;
}

export const exportClients = defineCallable(exportClientsContract, async (input, { db, clock }) => {
  const { businessId, filter, locale } = input;
  const { timeZone } = await getDocument(db, businessCollection, businessId);
  const segment = buildSegmentQuery(businessId, filter, getSegmentBounds(clock.now(), timeZone));
  const [clients, memberships] = await Promise.all([
    fetchProjection(buildClientsQuery(db, segment), exportedClientSchema),
    fetchProjection(buildMembershipsQuery(db, businessId), exportedMembershipSchema),
  ]);
  if (clients.length > MAX_ROW_COUNT) throw new Refusal('limit_reached', { limit: MAX_ROW_COUNT });

  const t = i18n.getFixedT(locale);
  const header = EXPORT_COLUMNS.map((column) => t(`clients.columns.${column}`));
  const membershipsByClient = groupBy(memberships, (membership) => membership.clientId);
  const rows = clients.map((client) =>
    buildExportRow(
      { ...client, name: client.name || t('common.deletedUser') },
      membershipsByClient[client.id] ?? [],
      timeZone
    )
  );
  return {
    fileName: t('clients.exportFileName', { date: toLocalDate(clock.now(), timeZone) }),
    csv: formatCsv(header, rows),
  };
});
