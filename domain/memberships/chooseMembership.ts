import { sortBy } from 'es-toolkit/array';
import type { Session } from '@/domain/catalogue/schemas';
import { DAY_MS, toLocalDate } from '@/domain/core/time';
import type { Coverage, Membership } from './schemas';

const MAX_CREDIT_ADVANCE_MS = 30 * DAY_MS;

/** Ordered by relevance: with several memberships, the first reason that applies is reported. */
const NO_CREDIT_REASONS = [
  'credit_too_far_ahead',
  'membership_past_due',
  'membership_paused',
  'no_credits_left',
  'membership_ends_first',
  'session_not_covered',
  'no_membership',
] as const;

/** Each reason is also a refusal code. */
type NoCreditReason = (typeof NO_CREDIT_REASONS)[number];

export type CreditTarget = Pick<Session, 'activityId' | 'facilityId' | 'startsAt'>;

export type MembershipChoice =
  { membership: Membership; reason: null } | { membership: null; reason: NoCreditReason };

export function coversSession(
  coverage: Coverage,
  { activityId, facilityId }: CreditTarget
): boolean {
  if (activityId !== null) return coverage.activityIds?.includes(activityId) ?? true;
  return facilityId !== null && coverage.facilityIds.includes(facilityId);
}

export function isPausedAt({ pause, timeZone }: Membership, timestamp: number): boolean {
  if (!pause) return false;
  const date = toLocalDate(timestamp, timeZone);
  return pause.from <= date && date <= pause.to;
}

function findNoCreditReason(
  membership: Membership,
  session: CreditTarget,
  now: number
): NoCreditReason | null {
  if (membership.status === 'cancelled') return 'no_membership';
  if (!coversSession(membership.terms.coverage, session)) return 'session_not_covered';
  if (membership.status === 'past_due') return 'membership_past_due';
  if (session.startsAt >= (membership.endsAt ?? Infinity)) return 'membership_ends_first';
  if (isPausedAt(membership, session.startsAt)) return 'membership_paused';
  if (membership.creditsLeft === 0) return 'no_credits_left';
  if (session.startsAt - now > MAX_CREDIT_ADVANCE_MS) return 'credit_too_far_ahead';
  return null;
}

/**
 * Chooses which of a client's memberships pays for `session`: an unlimited one, or else the one
 * whose credits expire first.
 */
export function chooseMembership(
  memberships: Membership[],
  session: CreditTarget,
  now: number
): MembershipChoice {
  const reasons = memberships.map((candidate) => findNoCreditReason(candidate, session, now));
  const [membership] = sortBy(
    memberships.filter((_, index) => reasons[index] === null),
    [({ creditsLeft }) => (creditsLeft === null ? 0 : 1), 'periodEnd', 'createdAt', 'id']
  );
  if (membership) return { membership, reason: null };

  const reason = NO_CREDIT_REASONS.find((candidate) => reasons.includes(candidate));
  return { membership: null, reason: reason ?? 'no_membership' };
}
