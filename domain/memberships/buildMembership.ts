import type { Business } from '@/domain/business/schemas';
import type { Client } from '@/domain/clients/schemas';
import { toLocalDate } from '@/domain/core/time';
import { buildPeriod, deriveSchedule } from './periods';
import {
  planTermsSchema,
  type Membership,
  type MembershipPlan,
  type PlanSnapshot,
} from './schemas';

interface MembershipSource {
  id: string;
  business: Pick<Business, 'id' | 'name' | 'timeZone'>;
  client: Pick<Client, 'id' | 'userId' | 'name'>;
  plan: MembershipPlan;
  now: number;
}

export function toPlanSnapshot(plan: MembershipPlan): PlanSnapshot {
  return { planId: plan.id, terms: planTermsSchema.parse(plan) };
}

/** Builds a membership that starts today. Its first ledger entry grants the credits. */
export function buildMembership({ id, business, client, plan, now }: MembershipSource): Membership {
  const { timeZone } = business;
  return deriveSchedule({
    id,
    userId: client.userId,
    clientId: client.id,
    businessId: business.id,
    ...toPlanSnapshot(plan),
    status: 'active',
    creditsLeft: 0,
    ledgerEntryCount: 0,
    ...buildPeriod(toLocalDate(now, timeZone), plan, timeZone),
    paymentId: null,
    paidCents: 0,
    prepaidPeriods: [],
    nextPlan: null,
    cancelAtPeriodEnd: false,
    pause: null,
    cardChargeId: null,
    pendingCharge: null,
    graceEndsAt: null,
    clientName: client.name,
    businessName: business.name,
    timeZone,
    createdAt: now,
  });
}
