import type { AuditAction } from '@/domain/core/codes';
import type { TextParams } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import type { DateRange } from '@/domain/core/time';
import {
  changeClientMembershipContract,
  type CreditAdjustment,
  type DeskChange,
  type MemberChange,
} from '@/domain/memberships/contracts';
import {
  addPause,
  endPause,
  findPauseRefusal,
  getRemainingPause,
} from '@/domain/memberships/pauses';
import { getRenewalPlan } from '@/domain/memberships/renewals';
import { MAX_CREDITS, membershipCollection, type Membership } from '@/domain/memberships/schemas';
import type { DeskMethod } from '@/domain/payments/schemas';
import type { StaffMember } from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { recordPayment } from '@/functions/payments/recordPayment';
import { applyMemberChange, requireRenewable } from './applyMemberChange';
import {
  applyRenewalPayment,
  buildRenewalSale,
  requireNoPendingCharge,
} from './applyRenewalPayment';
import { setBalance } from './credits';
import { endMembershipWithNotice } from './endMembership';
import { notifyMember } from './notifyMember';
import { releaseUncoveredBookings } from './releaseBookings';
import { updateMembership } from './updateMembership';

const MAX_PREPAID_PERIODS = 12;

const MEMBER_CHANGE_ACTIONS: Record<MemberChange['kind'], AuditAction> = {
  cancel: 'membership_cancellation_set',
  undoCancel: 'membership_cancellation_undone',
  changePlan: 'membership_plan_changed',
};

interface DeskRequest {
  work: UnitOfWork;
  staff: StaffMember;
  membership: Membership;
}

function auditChange(
  { work, staff, membership }: DeskRequest,
  action: AuditAction,
  params: TextParams = {}
): void {
  recordAudit(work, staff, {
    category: 'credits',
    action,
    subjectId: membership.clientId,
    subjectName: membership.clientName,
    params: { planName: membership.terms.name, ...params },
  });
}

async function renewAtDesk(
  { work, staff, membership }: DeskRequest,
  method: DeskMethod
): Promise<void> {
  requireRenewable(membership);
  requireNoPendingCharge(membership);
  requireBelowLimit(membership.prepaidPeriods.length, MAX_PREPAID_PERIODS);
  const sale = buildRenewalSale(membership);
  const payment = await recordPayment(work, { ...sale, source: { method, staff } });
  await applyRenewalPayment(work, membership, payment);
}

async function pauseMembership(request: DeskRequest, { from, to }: DateRange): Promise<void> {
  const { work, membership } = request;
  requireNoPendingCharge(membership);
  const refusal = findPauseRefusal(membership, { from, to }, work.now);
  if (refusal) throw refusal;

  const paused = await updateMembership(work, membership.id, addPause(membership, { from, to }));
  await releaseUncoveredBookings(work, paused);
  notifyMember(work, paused, 'membership_pause_set', { from, to });
  auditChange(request, 'membership_pause_added', { from, to });
}

async function resumeMembership(request: DeskRequest): Promise<void> {
  const { work, membership } = request;
  if (!getRemainingPause(membership, work.now)) return;
  const resumed = await updateMembership(work, membership.id, endPause(membership, work.now));
  await releaseUncoveredBookings(work, resumed);
  auditChange(request, 'membership_pause_ended');
}

async function adjustCredits(
  request: DeskRequest,
  { direction, creditCount, reason }: CreditAdjustment
): Promise<void> {
  const { id, creditsLeft } = request.membership;
  if (creditsLeft === null) throw new Refusal('credits_unlimited');
  const isAddition = direction === 'add';
  const balance = creditsLeft + (isAddition ? creditCount : -creditCount);
  if (balance < 0 || balance > MAX_CREDITS) {
    throw new Refusal('credit_balance_out_of_range', { limit: MAX_CREDITS });
  }
  await setBalance(request.work, id, { kind: 'adjustment', balance, reason });
  auditChange(request, isAddition ? 'credits_added' : 'credits_removed', { creditCount });
}

async function endEarly(request: DeskRequest, refundsUnusedPart: boolean): Promise<void> {
  await endMembershipWithNotice(request.work, request.membership, { refundsUnusedPart });
  auditChange(request, refundsUnusedPart ? 'membership_refunded' : 'membership_ended_early');
}

async function changeForMember(request: DeskRequest, change: MemberChange): Promise<void> {
  const changed = await applyMemberChange(request.work, request.membership, change);
  const planName = getRenewalPlan(changed).terms.name;
  auditChange(request, MEMBER_CHANGE_ACTIONS[change.kind], { planName });
}

function applyDeskChange(request: DeskRequest, change: DeskChange): Promise<void> {
  switch (change.kind) {
    case 'renew':
      return renewAtDesk(request, change.method);
    case 'pause':
      return pauseMembership(request, change);
    case 'resume':
      return resumeMembership(request);
    case 'adjustCredits':
      return adjustCredits(request, change);
    case 'end':
      return endEarly(request, change.refundsUnusedPart);
    default:
      return changeForMember(request, change);
  }
}

export const changeClientMembership = defineCallable(
  changeClientMembershipContract,
  ({ businessId, requestId, membershipId, change }, context) =>
    runOnce(context, requestId, async (work) => {
      const membership = await work.getInBusiness(membershipCollection, membershipId, businessId);
      if (membership.status === 'cancelled') throw new Refusal('membership_has_ended');
      await applyDeskChange({ work, staff: context.staff, membership }, change);
      return null;
    })
);
