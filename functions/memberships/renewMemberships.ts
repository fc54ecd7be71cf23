import { advancePeriod } from '@/domain/memberships/periods';
import { membershipCollection, type Membership } from '@/domain/memberships/schemas';
import { processPartitions } from '@/functions/core/batches';
import { getCollection } from '@/functions/core/documents';
import type { Job } from '@/functions/core/job';
import type { Ports } from '@/functions/core/ports';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { startPeriod } from './applyRenewalPayment';
import { canChargeCard, markPastDue, prepareCharge, sendPendingCharge } from './cardRenewal';
import { endMembershipWithNotice } from './endMembership';
import { releaseUpcomingBookings } from './releaseBookings';
import { updateMembership } from './updateMembership';

/** Starts each prepaid period whose start date has been reached. */
async function startPrepaidPeriods(work: UnitOfWork, membership: Membership): Promise<Membership> {
  let current = membership;
  for (const paidPeriod of membership.prepaidPeriods) {
    if (current.periodEnd > work.now) break;
    const period = advancePeriod(current, paidPeriod.terms);
    await updateMembership(work, current.id, { prepaidPeriods: current.prepaidPeriods.slice(1) });
    current = await startPeriod(work, current.id, paidPeriod, period);
  }
  return current;
}

async function endGracePeriod(work: UnitOfWork, membership: Membership): Promise<Membership> {
  await releaseUpcomingBookings(work, membership.id);
  return updateMembership(work, membership.id, { graceEndsAt: null });
}

async function applyDueTransitions(
  ports: Ports,
  work: UnitOfWork,
  membershipId: string
): Promise<Membership> {
  const storedMembership = await work.get(membershipCollection, membershipId);
  const membership = await startPrepaidPeriods(work, storedMembership);
  const { status, periodEnd, graceEndsAt, pendingCharge, endsAt } = membership;

  if (graceEndsAt !== null && graceEndsAt <= work.now) return endGracePeriod(work, membership);
  if (status !== 'active' || periodEnd > work.now || pendingCharge) return membership;
  if (endsAt !== null) return endMembershipWithNotice(work, membership);
  return (await canChargeCard(ports, work, membership))
    ? prepareCharge(work, membership)
    : markPastDue(work, membership, 'renewal_unpaid');
}

async function renewMembership(ports: Ports, id: string): Promise<void> {
  const membership = await runUnitOfWork(ports, (work) => applyDueTransitions(ports, work, id));
  await sendPendingCharge(ports, membership);
}

export const renewMemberships: Job = {
  name: 'renewMemberships',
  intervalMinutes: 15,
  run(ports) {
    const memberships = getCollection(ports.db, membershipCollection);
    const dueMemberships = memberships.where('nextCheckAt', '<=', ports.clock.now());
    // The renewals of one business write the same revenue totals, and may share a client or session.
    return processPartitions(ports, dueMemberships, 'businessId', ({ id }) =>
      renewMembership(ports, id)
    );
  },
};
