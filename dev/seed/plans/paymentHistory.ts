import { groupBy, sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getRotatedItem } from '@/dev/fixtures/getRotatedItem';
import { freezeClock } from '@/dev/invokeCallable';
import { getSeedClientId, listSeedClientIds } from '@/dev/seed/clients';
import { MAIN_BUSINESS_ID, TEST_LOGINS } from '@/dev/seed/logins';
import { clientCollection } from '@/domain/clients/schemas';
import { addToDate, toLocalDate, toTimestamp } from '@/domain/core/time';
import { findHeldMembership } from '@/domain/memberships/renewals';
import type { MembershipPlan } from '@/domain/memberships/schemas';
import type { PaymentMethod } from '@/domain/payments/schemas';
import { getStaffId, staffCollection, type StaffMember } from '@/domain/staff/schemas';
import { createId, getDocument } from '@/functions/core/documents';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { applyRenewalPayment } from '@/functions/memberships/applyRenewalPayment';
import { listLiveMemberships } from '@/functions/memberships/credits';
import { startMembership } from '@/functions/memberships/startMembership';
import { updateMembership } from '@/functions/memberships/updateMembership';
import { recordPayment } from '@/functions/payments/recordPayment';
import { recordGroupPayments } from './groupPayments';
import { SAMPLE_PLANS } from './samplePlans';

interface Subscriber {
  clientId: string;
  plan: MembershipPlan;
  method: PaymentMethod;
  /** The months before now in which the subscriber paid, in ascending order up to 0. */
  monthOffsets: number[];
  /** Subtracted from today's date to give the day of the month of each payment. */
  dayOffset: number;
  hasCancelled: boolean;
}

const { monthly, unlimited, yearly, padel, pack, archived } = SAMPLE_PLANS;
const PLAN_ROTATION = [monthly, unlimited, padel, unlimited, monthly, monthly, archived];
const DESK_METHOD_ROTATION = ['terminal', 'transfer', 'cash'] as const;
/** Few distinct payment dates keep the number of transactions low. */
const DAY_OFFSET_ROTATION = [19, 2, 6, 13, 25];
/** Sample bookings bring revenue for about this many days before today. */
const BOOKING_HISTORY_DAYS = 21;
const OVERDUE_CLIENT_IDS = ['Nuria Campos', 'Rocío Gallardo'].map(getSeedClientId);

function buildSubscriber(clientId: string, index: number, method: PaymentMethod): Subscriber {
  const firstOffset = getRotatedItem([-4, -4, -3, -4, -2, -1], index);
  return {
    clientId,
    method,
    plan: getRotatedItem(PLAN_ROTATION, index),
    monthOffsets: range(firstOffset, OVERDUE_CLIENT_IDS.includes(clientId) ? 0 : 1),
    dayOffset: getRotatedItem(DAY_OFFSET_ROTATION, index),
    hasCancelled: false,
  };
}

function buildOneOffBuyer(
  name: string,
  plan: MembershipPlan,
  monthOffset: number,
  dayOffset = 19
): Subscriber {
  const subscriber = buildSubscriber(getSeedClientId(name), 0, 'terminal');
  return { ...subscriber, plan, monthOffsets: [monthOffset], dayOffset };
}

function listSubscribers(): Subscriber[] {
  const memberName = TEST_LOGINS.member.displayName;
  const appClientIds = [getSeedClientId(memberName), ...listSeedClientIds('appRegulars')];
  return [
    ...appClientIds.map((id, index) => buildSubscriber(id, index, 'card')),
    ...listSeedClientIds('deskRegulars')
      .slice(0, 12)
      .map((id, index) => buildSubscriber(id, index, getRotatedItem(DESK_METHOD_ROTATION, index))),
    ...listSeedClientIds('lapsed')
      .slice(0, 4)
      .map((id, index) => buildSubscriber(id, index, 'cash'))
      .map((subscriber) => ({ ...subscriber, monthOffsets: [-4, -3], hasCancelled: true })),
    buildOneOffBuyer(memberName, pack, -4),
    buildOneOffBuyer('Ioana Popescu', yearly, 0),
    buildOneOffBuyer('Gonzalo Arias', pack, -1),
    buildOneOffBuyer('Mercedes Cano', pack, -1),
    buildOneOffBuyer('Mateo Silva', pack, 0, 2),
    buildOneOffBuyer('Emma Lindqvist', pack, 0, 2),
  ];
}

async function payForPlan(
  work: UnitOfWork,
  staff: StaffMember,
  { clientId, plan, method, hasCancelled }: Subscriber
): Promise<void> {
  const client = await work.get(clientCollection, clientId);
  const payment = await recordPayment(work, {
    client,
    type: 'subscription',
    amountCents: plan.priceCents,
    description: plan.name,
    source: method === 'card' ? { method, chargeId: createId() } : { method, staff },
  });
  const heldMembership = findHeldMembership(await listLiveMemberships(work, clientId), plan);
  const { id } = heldMembership
    ? await applyRenewalPayment(work, heldMembership, payment)
    : await startMembership(work, { client, plan }, payment);
  if (hasCancelled) await updateMembership(work, id, { cancelAtPeriodEnd: true });
}

/** Replays five months of plan sales and renewals at the main club, one transaction a date. */
export async function seedPaymentHistory(ports: Ports, timeZone: string): Promise<void> {
  const staffId = getStaffId(MAIN_BUSINESS_ID, TEST_LOGINS.manager.userId);
  const staff = await getDocument(ports.db, staffCollection, staffId);
  const today = toLocalDate(ports.clock.now(), timeZone);
  const payments = listSubscribers().flatMap((subscriber) => {
    const latestDate = addToDate(today, { days: -subscriber.dayOffset });
    return subscriber.monthOffsets.map((months) => ({
      subscriber,
      date: addToDate(latestDate, { months }),
    }));
  });

  const firstBookingDate = addToDate(today, { days: -BOOKING_HISTORY_DAYS });
  const paymentsByDate = groupBy(sortBy(payments, ['date']), (payment) => payment.date);
  for (const [date, datePayments] of Object.entries(paymentsByDate)) {
    const portsAtDate = freezeClock(ports, toTimestamp(date, '10:00', timeZone));
    await runUnitOfWork(portsAtDate, async (work) => {
      await Promise.all(datePayments.map(({ subscriber }) => payForPlan(work, staff, subscriber)));
      if (date < firstBookingDate) await recordGroupPayments(work, staff);
    });
  }
}
