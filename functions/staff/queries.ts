import { businessCollection, type Business } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import {
  getStaffId,
  invitationCollection,
  staffCollection,
  type Invitation,
  type StaffMember,
} from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';

export function getStaffMember(
  work: UnitOfWork,
  businessId: string,
  userId: string
): Promise<StaffMember> {
  return work.getInBusiness(staffCollection, getStaffId(businessId, userId), businessId);
}

/** Repeats the role guard inside the transaction, since a transfer may have committed since. */
export async function getOwnedBusiness(work: UnitOfWork, owner: StaffMember): Promise<Business> {
  const business = await work.get(businessCollection, owner.businessId);
  if (business.ownerId !== owner.userId) throw new Refusal('forbidden');
  return business;
}

export function listStaffMembers(work: UnitOfWork, businessId: string): Promise<StaffMember[]> {
  return work.query(staffCollection, (query) =>
    query.where('businessId', '==', businessId).where('status', '==', 'active')
  );
}

export function listInvitations(work: UnitOfWork, businessId: string): Promise<Invitation[]> {
  return work.query(invitationCollection, (query) =>
    query.where('businessId', '==', businessId).where('status', '==', 'invited')
  );
}
