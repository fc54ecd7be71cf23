import { sortBy } from 'es-toolkit/array';
import type { PlanSummary } from '@/domain/clients/schemas';
import type { Membership } from './schemas';

/** A membership that is renewed at the desk expires unless it is paid again. */
function getExpiry({ endsAt, dueAt, cardChargeId }: Membership): number | null {
  return endsAt ?? (cardChargeId === null ? dueAt : null);
}

/** Summarizes an overdue membership if there is one, or else the one that lasts longest. */
export function summarizePlans(liveMemberships: Membership[]): PlanSummary {
  const [membership] = sortBy(liveMemberships, [
    ({ status }) => (status === 'past_due' ? 0 : 1),
    ({ terms }) => (terms.interval === null ? 1 : 0),
    (candidate) => -(getExpiry(candidate) ?? Infinity),
  ]);
  if (!membership) return { planStatus: 'none', planName: null, planExpiresAt: null };
  return {
    planStatus: membership.status === 'past_due' ? 'past_due' : 'active',
    planName: membership.terms.name,
    planExpiresAt: getExpiry(membership),
  };
}
