import {
  addToDate,
  countDays,
  countDaysUntil,
  getCalendarRange,
  getDayOfMonth,
  getDayStart,
  toLocalDate,
} from '@/domain/core/time';
import type { Membership, PlanTerms } from './schemas';

export type Period = Pick<Membership, 'periodEnd' | 'periodDayCount' | 'anchorDay'>;

/** The fields that determine where the following periods end. */
type BillingCycle = Period & Pick<Membership, 'timeZone' | 'pause'>;

type Schedule = Pick<Membership, 'dueAt' | 'endsAt' | 'nextCheckAt'>;

function getEndDate(startDate: string, terms: PlanTerms, anchorDay: number): string {
  if (terms.interval === null) return addToDate(startDate, { days: terms.validityDays ?? 1 });
  const month = getCalendarRange(addToDate(startDate, { [terms.interval]: 1 }), 'month');
  return addToDate(month.from, { days: Math.min(anchorDay, countDays(month)) - 1 });
}

export function buildPeriod(
  startDate: string,
  terms: PlanTerms,
  timeZone: string,
  anchorDay = getDayOfMonth(startDate)
): Period {
  const endDate = getEndDate(startDate, terms, anchorDay);
  return {
    periodEnd: getDayStart(endDate, timeZone),
    periodDayCount: countDaysUntil(startDate, endDate),
    anchorDay,
  };
}

/** Moves the end of the period by `dayCount` days, and the anchor day with it. */
export function movePeriodEnd<Cycle extends BillingCycle>(cycle: Cycle, dayCount: number): Cycle {
  const endDate = addToDate(toLocalDate(cycle.periodEnd, cycle.timeZone), { days: dayCount });
  return {
    ...cycle,
    periodEnd: getDayStart(endDate, cycle.timeZone),
    anchorDay: getDayOfMonth(endDate),
  };
}

/** Returns whether the pause starts after the renewal date, and so has not extended a period yet. */
export function isPauseInLaterPeriod({ pause, periodEnd, timeZone }: BillingCycle): boolean {
  return pause !== null && pause.from > toLocalDate(periodEnd, timeZone);
}

/** Advances by one period of `terms`, extended by a pause that starts in it. */
export function advancePeriod<Cycle extends BillingCycle>(cycle: Cycle, terms: PlanTerms): Cycle {
  const { periodEnd, timeZone, anchorDay, pause } = cycle;
  const startDate = toLocalDate(periodEnd, timeZone);
  const nextCycle = { ...cycle, ...buildPeriod(startDate, terms, timeZone, anchorDay) };
  const containsPause = isPauseInLaterPeriod(cycle) && !isPauseInLaterPeriod(nextCycle);
  return pause && containsPause ? movePeriodEnd(nextCycle, countDays(pause)) : nextCycle;
}

/** Returns the last period that is paid for. */
export function getLastPaidCycle(membership: Omit<Membership, keyof Schedule>): BillingCycle {
  let cycle: BillingCycle = membership;
  for (const { terms } of membership.prepaidPeriods) cycle = advancePeriod(cycle, terms);
  return cycle;
}

/** Returns `membership` with its derived timestamps brought up to date. */
export function deriveSchedule(membership: Omit<Membership, keyof Schedule>): Membership {
  const { status, terms, cancelAtPeriodEnd, periodEnd, graceEndsAt, pendingCharge } = membership;
  const isRenewing = status !== 'cancelled' && terms.interval !== null && !cancelAtPeriodEnd;
  const paidUntil = getLastPaidCycle(membership).periodEnd;
  return {
    ...membership,
    dueAt: isRenewing ? paidUntil : null,
    endsAt: isRenewing ? null : paidUntil,
    nextCheckAt: status === 'active' || pendingCharge ? periodEnd : graceEndsAt,
  };
}
