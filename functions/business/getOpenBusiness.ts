import { businessCollection, type Business } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

/** Refuses with `business_closed` when the owner has closed the business. */
export async function getOpenBusiness(work: UnitOfWork, businessId: string): Promise<Business> {
  const business = await work.get(businessCollection, businessId);
  if (business.status !== 'open') throw new Refusal('business_closed');
  return business;
}
