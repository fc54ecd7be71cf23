import { sumBy } from 'es-toolkit/math';
import type { z } from 'zod';
import type { CsvCell } from '@/domain/core/csv';
import { toLastDate, toLocalDate } from '@/domain/core/time';
import { membershipSchema } from '@/domain/memberships/schemas';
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

export const exportedMembershipSchema = membershipSchema.pick({
  clientId: true,
  terms: true,
  creditsLeft: true,
  dueAt: true,
});

/** Returns the cells of `EXPORT_COLUMNS`. The expiry is the last date that is paid for. */
export function buildExportRow(
  client: z.infer<typeof exportedClientSchema>,
  liveMemberships: z.infer<typeof exportedMembershipSchema>[],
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
    expiry: paidUntil === null ? null : toLastDate(paidUntil, timeZone),
    visits: client.visitCount,
    noShows: client.noShowCount,
    lastVisit: client.lastVisitAt === null ? null : toLocalDate(client.lastVisitAt, timeZone),
    since: toLocalDate(client.createdAt, timeZone),
  };
  return EXPORT_COLUMNS.map((column) => cells[column]);
}
