import { DAY_MS } from '@/domain/core/time';
import { advancePeriod, getLastPaidCycle, type Period } from './periods';
import type { Membership, MembershipPlan, PlanSnapshot } from './schemas';

/** How long a `past_due` membership keeps its upcoming bookings. */
export const GRACE_PERIOD_MS = 7 * DAY_MS;

/** Returns the plan of the first period that is not paid yet. */
export function getRenewalPlan(membership: Membership): PlanSnapshot {
  const { planId, terms } = membership.nextPlan ?? membership.prepaidPeriods.at(-1) ?? membership;
  return { planId, terms };
}

/** Returns the period that a payment at `now` buys. Periods that have elapsed are never billed. */
export function getRenewalPeriod(membership: Membership, now: number): Period {
  const { terms } = getRenewalPlan(membership);
  let cycle = advancePeriod(getLastPaidCycle(membership), terms);
  while (cycle.periodEnd <= now) cycle = advancePeriod(cycle, terms);

  const { periodEnd, periodDayCount, anchorDay } = cycle;
  return { periodEnd, periodDayCount, anchorDay };
}

/** A client holds a recurring plan at most once, and any number of packs. */
export function findHeldMembership(
  liveMemberships: Membership[],
  plan: MembershipPlan
): Membership | undefined {
  if (plan.interval === null) return undefined;
  return liveMemberships.find(
    (membership) =>
      membership.terms.interval !== null &&
      [membership.planId, getRenewalPlan(membership).planId].includes(plan.id)
  );
}

/** Returns whether a purchase of `plan` pays the overdue renewal of `membership`. */
export function isRestoredByPurchase(membership: Membership, plan: MembershipPlan): boolean {
  const { planId, terms } = getRenewalPlan(membership);
  return (
    membership.status === 'past_due' &&
    membership.pendingCharge === null &&
    planId === plan.id &&
    terms.interval === plan.interval
  );
}
