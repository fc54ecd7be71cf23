import { userCollection } from '@/domain/auth/schemas';
import { createBusinessContract } from '@/domain/business/contracts';
import { businessCollection } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { getStaffId, MAX_CLUB_COUNT, staffCollection } from '@/domain/staff/schemas';
import { defineCallable } from '@/functions/core/callable';
import { createId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { buildEditableFields } from './businessFields';

const MAX_OWNED_BUSINESSES = 10;

async function requireBusinessQuota(work: UnitOfWork, userId: string): Promise<void> {
  const ownedBusinesses = await work.findWhere(businessCollection, {
    ownerId: userId,
    status: 'open',
  });
  if (ownedBusinesses.length >= MAX_OWNED_BUSINESSES) {
    throw new Refusal('limit_reached', { limit: MAX_OWNED_BUSINESSES });
  }
  const staffRecords = await work.findWhere(staffCollection, { userId });
  if (staffRecords.length >= MAX_CLUB_COUNT) {
    throw new Refusal('limit_reached', { limit: MAX_CLUB_COUNT });
  }
}

export const createBusiness = defineCallable(
  createBusinessContract,
  ({ requestId, ...details }, context) =>
    runOnce(context, requestId, async (work) => {
      const { userId, email } = context.caller;
      const { displayName } = await work.get(userCollection, userId);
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
      work.save(staffCollection, {
        id: getStaffId(businessId, userId),
        businessId,
        userId,
        displayName,
        email,
        role: 'owner',
        status: 'active',
        createdAt: work.now,
      });
      return { businessId };
    })
);
