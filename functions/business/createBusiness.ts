import { createBusinessContract } from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { insertStaffMember } from '@/functions/staff/insertStaffMember';
import { buildEditableFields } from './businessFields';

const MAX_OWNED_BUSINESSES = 10;

async function requireBusinessQuota(work: UnitOfWork, userId: string): Promise<void> {
  const ownedBusinesses = await work.findWhere(businessCollection, {
    ownerId: userId,
    status: 'open',
  });
  requireBelowLimit(ownedBusinesses.length, MAX_OWNED_BUSINESSES);
}

export const createBusiness = defineCallable(
  createBusinessContract,
  ({ requestId, ...details }, context) =>
    runOnce(context, requestId, async (work) => {
      const { userId, email } = context.caller;
      await requireBusinessQuota(work, userId);

      const businessId = createId();
      work.save(businessCollection, {
        ...buildEditableFields(details),
        id: businessId,
        ownerId: userId,
        closedDates: [],
        photos: [],
        payoutsEnabled: false,
        status: 'open',
        createdAt: work.now,
      });
      await insertStaffMember(work, { businessId, userId, email, role: 'owner' });
      return { businessId };
    })
);
