import { activityCollection, facilityCollection } from '@/domain/catalogue/schemas';
import { Refusal } from '@/domain/core/refusal';
import {
  MAX_PLAN_COUNT,
  savePlanContract,
  setPlanArchivedContract,
} from '@/domain/memberships/contracts';
import { planCollection, type Coverage, type MembershipPlan } from '@/domain/memberships/schemas';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

export async function getPlanOnSale(
  work: UnitOfWork,
  planId: string,
  businessId: string
): Promise<MembershipPlan> {
  const plan = await work.getInBusiness(planCollection, planId, businessId);
  if (plan.archived) throw new Refusal('plan_not_on_sale');
  return plan;
}

async function requireBelowPlanLimit(work: UnitOfWork, businessId: string): Promise<void> {
  const plans = await work.findWhere(planCollection, { businessId, archived: false });
  requireBelowLimit(plans.length, MAX_PLAN_COUNT);
}

async function requireCoverageInBusiness(
  work: UnitOfWork,
  { activityIds, facilityIds }: Coverage,
  businessId: string
): Promise<void> {
  await Promise.all([
    ...(activityIds ?? []).map((id) => work.getInBusiness(activityCollection, id, businessId)),
    ...facilityIds.map((id) => work.getInBusiness(facilityCollection, id, businessId)),
  ]);
}

export const savePlan = defineCallable(
  savePlanContract,
  ({ businessId, requestId, planId, terms }, context) =>
    runOnce(context, requestId, async (work) => {
      await requireCoverageInBusiness(work, terms.coverage, businessId);
      if (planId !== null) {
        await work.getInBusiness(planCollection, planId, businessId);
        work.update(planCollection, planId, terms);
        return { planId };
      }
      await requireBelowPlanLimit(work, businessId);
      const id = createId();
      work.save(planCollection, { ...terms, id, businessId, archived: false });
      return { planId: id };
    })
);

export const setPlanArchived = defineCallable(
  setPlanArchivedContract,
  ({ businessId, planId, archived }, context) =>
    runUnitOfWork(context, async (work) => {
      const plan = await work.getInBusiness(planCollection, planId, businessId);
      if (plan.archived && !archived) await requireBelowPlanLimit(work, businessId);
      work.update(planCollection, planId, { archived });
      return null;
    })
);
