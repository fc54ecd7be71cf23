import { buildPlan } from '@/dev/fixtures/memberships';
import { MAIN_BUSINESS_ID } from '@/dev/seed/logins';
import type { MembershipPlan } from '@/domain/memberships/schemas';

function buildSamplePlan(slug: string, fields: Partial<MembershipPlan>): MembershipPlan {
  return buildPlan({ id: `seed-plan-${slug}`, businessId: MAIN_BUSINESS_ID, ...fields });
}

export const SAMPLE_PLANS = {
  monthly: buildSamplePlan('monthly', { name: 'Twice a Week', priceCents: 6500 }),
  unlimited: buildSamplePlan('unlimited', {
    name: 'Studio Unlimited',
    priceCents: 9500,
    creditsPerPeriod: null,
  }),
  yearly: buildSamplePlan('yearly', {
    name: 'Annual Pass',
    priceCents: 89_000,
    interval: 'year',
    creditsPerPeriod: null,
  }),
  padel: buildSamplePlan('padel', {
    name: 'Padel Player',
    priceCents: 7200,
    creditsPerPeriod: 5,
    coverage: { activityIds: ['seed-padel-lesson'], facilityIds: ['seed-court-1', 'seed-court-2'] },
  }),
  pack: buildSamplePlan('pack', {
    name: '10-Class Pack',
    priceCents: 9900,
    interval: null,
    validityDays: 60,
    creditsPerPeriod: 10,
  }),
  archived: buildSamplePlan('founder', {
    name: 'Founding Member',
    priceCents: 4900,
    creditsPerPeriod: 12,
    archived: true,
  }),
};
