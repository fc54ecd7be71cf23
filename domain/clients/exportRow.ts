import { sumBy } from 'es-toolkit/math';
import type { z } from 'zod';
import type { CsvCell } from '@/domain/core/csv';
import { toLocalDate } from '@/domain/core/time';
import type { Membership } from '@/domain/memberships/schemas';
import { clientSchema } from './schemas';

export const EXPORT_COLUMNS = [
  'name',
  'email',
  'phone',
  'tags',
  'plan',
  'creditsLeft',
  'expiry',
  'visits',
  'noShows',
  'lastVisit',
  'since',
] as const;

/** Leaves out the search tokens, which are most of a client document's size. */
export const exportedClientSchema = clientSchema.omit({ searchTokens: true });
export type ExportedClient = z.infer<typeof exportedClientSchema>;

/** Returns the cells of `EXPORT_COLUMNS`. The expiry is the last date that is paid for. */
export function buildExportRow(
  client: ExportedClient,
  liveMemberships: Membership[],
  timeZone: string
): CsvCell[] {
  const plan = liveMemberships.find(({ terms }) => terms.name === client.planName);
  const hasCredits = plan !== undefined && plan.creditsLeft !== null;
  const paidUntil = client.planExpiresAt ?? plan?.dueAt ?? null;

  const cells: Record<(typeof EXPORT_COLUMNS)[number], CsvCell> = {
    name: client.name,
    email: client.email,
    phone: client.phone,
    tags: client.tags.join(', '),
    plan: client.planName,
    creditsLeft: hasCredits ? sumBy(liveMemberships, ({ creditsLeft }) => creditsLeft ?? 0) : null,
    expiry: paidUntil === null ? null : toLocalDate(paidUntil - 1, timeZone),
    visits: client.visitCount,
    noShows: client.noShowCount,
    lastVisit: client.lastVisitAt === null ? null : toLocalDate(client.lastVisitAt, timeZone),
    since: toLocalDate(client.createdAt, timeZone),
  };
  return EXPORT_COLUMNS.map((column) => cells[column]);
}
