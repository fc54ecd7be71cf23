import { buildPlan } from '@/dev/fixtures/memberships';
import { PACK_TERMS } from '@/test/support/buildMembership';
import { pauseChangeSchema, planInputSchema } from './contracts';

test.each([
  ['a pack without an expiry', { ...PACK_TERMS, validityDays: null }, 'validityDays'],
  ['an unlimited pack', { ...PACK_TERMS, creditsPerPeriod: null }, 'creditsPerPeriod'],
  ['a plan without a price', { priceCents: 0 }, 'priceCents'],
  ['a plan that covers nothing', { coverage: { activityIds: [], facilityIds: [] } }, 'coverage'],
])('%s is invalid', (_, overrides, expectedField) => {
  const { error } = planInputSchema.safeParse(buildPlan(overrides));

  expect(error.issues).toMatchObject([{ path: [expectedField] }]);
});

test.each(['2027-02-28', '2027-08-28', 'tomorrow'])(
  'a pause from 1 March to %s is invalid',
  (to) => {
    expect(pauseChangeSchema.safeParse({ kind: 'pause', from: '2027-03-01', to }).success).toBe(
      false
    );
  }
);
