import { Refusal } from '@/domain/core/refusal';
import { toPlanSnapshot } from '@/domain/memberships/buildMembership';
import type { MemberChange } from '@/domain/memberships/contracts';
import { findHeldMembership } from '@/domain/memberships/renewals';
import type { Membership, PlanSnapshot } from '@/domain/memberships/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { requireNoPendingCharge } from './applyRenewalPayment';
import { listLiveMemberships } from './credits';
import { endMembershipWithNotice } from './endMembership';
import { getPlanOnSale } from './plans';
import { releaseUncoveredBookings } from './releaseBookings';
import { restoreClient, updateMembership } from './updateMembership';

export function requireRenewable({ status, terms }: Membership): void {
  if (status === 'cancelled') throw new Refusal('membership_has_ended');
  if (terms.interval === null) throw new Refusal('membership_not_renewable');
}

/** The last paid period of a `past_due` membership is already over, so it ends at once. */
async function cancelRenewal(work: UnitOfWork, membership: Membership): Promise<Membership> {
  if (membership.status === 'past_due') return endMembershipWithNotice(work, membership);
  const cancelled = await updateMembership(work, membership.id, { cancelAtPeriodEnd: true });
  await releaseUncoveredBookings(work, cancelled);
  return cancelled;
}

async function loadNextPlan(
  work: UnitOfWork,
  membership: Membership,
  planId: string
): Promise<PlanSnapshot> {
  const plan = await getPlanOnSale(work, planId, membership.businessId);
  if (plan.interval === null) throw new Refusal('membership_not_renewable');

  const liveMemberships = await listLiveMemberships(work, membership.clientId);
  const otherMemberships = liveMemberships.filter(({ id }) => id !== membership.id);
  if (findHeldMembership(otherMemberships, plan)) throw new Refusal('plan_already_held');
  return toPlanSnapshot(plan);
}

/** Applies a change that the member, or staff on their behalf, may make. */
export async function applyMemberChange(
  work: UnitOfWork,
  membership: Membership,
  change: MemberChange
): Promise<Membership> {
  if (change.kind === 'cancel' && membership.status === 'cancelled') return membership;
  requireRenewable(membership);

  switch (change.kind) {
    case 'cancel':
      return cancelRenewal(work, membership);
    case 'undoCancel':
      await restoreClient(work, membership.clientId);
      return updateMembership(work, membership.id, { cancelAtPeriodEnd: false });
    case 'changePlan': {
      requireNoPendingCharge(membership);
      const { planId } = change;
      const nextPlan = planId === null ? null : await loadNextPlan(work, membership, planId);
      return updateMembership(work, membership.id, { nextPlan });
    }
  }
}
