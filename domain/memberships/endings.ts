import { clamp, sumBy } from 'es-toolkit/math';
import { countDays, countDaysUntil, toLocalDate } from '@/domain/core/time';
import { isPausedAt } from './chooseMembership';
import { getRemainingPause } from './pauses';
import { isPauseInLaterPeriod } from './periods';
import type { Membership } from './schemas';

interface UnusedPayment {
  paymentId: string;
  amountCents: number;
}

/** Returns whether a session that starts at `startsAt` is after the end or inside the pause. */
export function isOutsideMembership(membership: Membership, startsAt: number): boolean {
  return startsAt >= (membership.endsAt ?? Infinity) || isPausedAt(membership, startsAt);
}

/** Today counts as unused, so that a sale reversed on the same day is refunded in full. */
function countUnusedDays(membership: Membership, now: number): number {
  const { periodEnd, timeZone } = membership;
  const pause = isPauseInLaterPeriod(membership) ? null : getRemainingPause(membership, now);
  const dayCount = countDaysUntil(toLocalDate(now, timeZone), toLocalDate(periodEnd, timeZone));
  return dayCount - (pause ? countDays(pause) : 0);
}

function prorateCents(cents: number, unusedCount: number, totalCount: number): number {
  return Math.round((cents * clamp(unusedCount, 0, totalCount)) / totalCount);
}

function getUnusedPeriodCents(membership: Membership, now: number): number {
  const { terms, paidCents, creditsLeft, periodEnd, periodDayCount } = membership;
  if (periodEnd <= now) return 0;
  return terms.interval === null && terms.creditsPerPeriod !== null
    ? prorateCents(paidCents, creditsLeft ?? 0, terms.creditsPerPeriod)
    : prorateCents(paidCents, countUnusedDays(membership, now), periodDayCount);
}

/** Prorates a pack by credits and a period by days. Prepaid periods are wholly unused. */
export function listUnusedPayments(membership: Membership, now: number): UnusedPayment[] {
  const { paymentId, prepaidPeriods } = membership;
  const prepaidPayments = prepaidPeriods.map((period) => ({
    paymentId: period.paymentId,
    amountCents: period.paidCents,
  }));
  if (paymentId === null) return prepaidPayments;
  return [{ paymentId, amountCents: getUnusedPeriodCents(membership, now) }, ...prepaidPayments];
}

/** Predicts the refund of an ending, which first returns the credits of its released bookings. */
export function previewRefundCents(
  membership: Membership,
  releasedCount: number,
  now: number
): number {
  const creditsLeft = (membership.creditsLeft ?? 0) + releasedCount;
  const payments = listUnusedPayments({ ...membership, creditsLeft }, now);
  return sumBy(payments, (payment) => payment.amountCents);
}
