import { createPlan } from '@/dev/fixtures/memberships';
import { invokeCallable } from '@/dev/invokeCallable';
import { LocalGateway } from '@/dev/standIns/gateway';
import { businessCollection } from '@/domain/business/schemas';
import { addToDate, toLocalDate } from '@/domain/core/time';
import { changeClientMembershipContract, type DeskChange } from '@/domain/memberships/contracts';
import { membershipCollection } from '@/domain/memberships/schemas';
import { getCollection, getDocument, listDocuments } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { renewMemberships } from '@/functions/memberships/renewMemberships';
import { getSeedClientId } from './clients';
import { OTHER_CLUBS } from './clubs/otherClubs';
import { MAIN_BUSINESS_ID, TEST_LOGINS } from './logins';
import { seedPaymentHistory } from './plans/paymentHistory';
import { SAMPLE_PLANS } from './plans/samplePlans';

function listDeskChanges(today: string): [clientName: string, change: DeskChange][] {
  const getDate = (days: number): string => addToDate(today, { days });
  return [
    [
      TEST_LOGINS.member.displayName,
      { kind: 'adjustCredits', direction: 'add', creditCount: 2, reason: 'Brought a friend' },
    ],
    ['Teresa Montero', { kind: 'pause', from: today, to: getDate(13) }],
    ['Chloé Laurent', { kind: 'pause', from: getDate(10), to: getDate(24) }],
    ['Paula Domínguez', { kind: 'cancel' }],
    ['Sofía Martín Vega', { kind: 'cancel' }],
    ['Álvaro Núñez', { kind: 'changePlan', planId: SAMPLE_PLANS.unlimited.id }],
    ['Antonio Herrero', { kind: 'renew', method: 'transfer' }],
    ['Ignacio Bravo', { kind: 'end', refundsUnusedPart: true }],
    ['Raúl Medina', { kind: 'end', refundsUnusedPart: true }],
  ];
}

async function applyDeskChange(
  ports: Ports,
  clientName: string,
  change: DeskChange
): Promise<void> {
  const [membership] = await listDocuments(
    getCollection(ports.db, membershipCollection)
      .where('clientId', '==', getSeedClientId(clientName))
      .where('status', '==', 'active')
  );
  if (!membership) throw new Error(`Sample client ${clientName} has no active membership`);
  await invokeCallable(ports, TEST_LOGINS.manager, changeClientMembershipContract, {
    businessId: MAIN_BUSINESS_ID,
    membershipId: membership.id,
    change,
  });
}

async function seedPlans(ports: Ports): Promise<void> {
  for (const plan of Object.values(SAMPLE_PLANS)) await createPlan(ports, MAIN_BUSINESS_ID, plan);
  for (const { business } of OTHER_CLUBS) {
    for (const { id, ...plan } of [SAMPLE_PLANS.monthly, SAMPLE_PLANS.pack]) {
      const businessId = business.id;
      await createPlan(ports, businessId, { ...plan, id: `${id}-${businessId}`, businessId });
    }
  }
}

export async function seedMemberships(ports: Ports): Promise<void> {
  const { timeZone } = await getDocument(ports.db, businessCollection, MAIN_BUSINESS_ID);
  await seedPlans(ports);
  await seedPaymentHistory(ports, timeZone);

  // The job ends what has expired, and marks the renewals that the history left unpaid.
  const gateway = new LocalGateway();
  gateway.behavior = 'declines';
  await renewMemberships.run({ ...ports, gateway });

  for (const [clientName, change] of listDeskChanges(toLocalDate(ports.clock.now(), timeZone))) {
    await applyDeskChange(ports, clientName, change);
  }
}
