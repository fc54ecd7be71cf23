import { buildPlan } from '@/dev/fixtures/memberships';
import { toLocalDate, toTimestamp } from '@/domain/core/time';
import { buildMembership } from '@/domain/memberships/buildMembership';
import { deriveSchedule } from '@/domain/memberships/periods';

const TIME_ZONE = 'Europe/Madrid';

export const PACK_TERMS = {
  name: 'Pack 10',
  interval: null,
  validityDays: 60,
  creditsPerPeriod: 10,
  priceCents: 9000,
};

export function toClubTimestamp(localDate, localTime = '10:00') {
  return toTimestamp(localDate, localTime, TIME_ZONE);
}

export function toClubDate(timestamp) {
  return toLocalDate(timestamp, TIME_ZONE);
}

/** Builds a paid membership with a full balance, without storing it. */
export function buildPaidMembership(startDate, { terms = {}, ...overrides } = {}) {
  const plan = buildPlan(terms);
  const membership = buildMembership({
    id: plan.id,
    business: { id: plan.businessId, name: 'Sample Club', timeZone: TIME_ZONE },
    client: { id: 'client', userId: null, name: 'Carla Client' },
    plan,
    now: toClubTimestamp(startDate),
  });
  return deriveSchedule({
    ...membership,
    creditsLeft: plan.creditsPerPeriod,
    paymentId: 'payment',
    paidCents: plan.priceCents,
    ...overrides,
  });
}
