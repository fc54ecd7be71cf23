import { toLastDate, toLocalDate } from '@/domain/core/time';
import type { Membership, PlanTerms } from '@/domain/memberships/schemas';
import { i18n } from '@/locales/i18n';

export function describePlanPrice({ interval, priceCents }: PlanTerms): string {
  return i18n.t(`memberships.price.${interval ?? 'pack'}`, { priceCents });
}

export function describeAllowance({ interval, creditsPerPeriod, validityDays }: PlanTerms): string {
  if (creditsPerPeriod === null) return i18n.t('memberships.unlimitedBookings');
  return i18n.t(`memberships.allowance.${interval ?? 'pack'}`, {
    credits: i18n.t('memberships.creditCount', { count: creditsPerPeriod }),
    days: i18n.t('memberships.dayCount', { count: validityDays ?? 0 }),
  });
}

export function describeBalance(creditsLeft: number | null): string {
  return creditsLeft === null
    ? i18n.t('memberships.unlimited')
    : i18n.t('memberships.creditsLeft', { count: creditsLeft });
}

/** Describes the next, or the last, event of a membership: its renewal or its end. */
export function describeSchedule(membership: Membership): string {
  const { status, dueAt, endsAt, periodEnd, cardChargeId, timeZone } = membership;
  if (dueAt === null) {
    const date = toLastDate(endsAt ?? periodEnd, timeZone);
    return i18n.t(`memberships.schedule.${status === 'cancelled' ? 'ended' : 'valid'}`, { date });
  }
  const date = toLocalDate(dueAt, timeZone);
  if (status === 'past_due') return i18n.t('memberships.schedule.overdue', { date });
  return i18n.t(`memberships.schedule.${cardChargeId === null ? 'due' : 'renews'}`, { date });
}
