import { Refusal } from '@/domain/core/refusal';
import {
  ownershipOfferCollection,
  staffCollection,
  type StaffMember,
} from '@/domain/staff/schemas';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { reassignSessions } from './reassignSessions';

/** Ends the access of `member`. Returns how many of their sessions are left unassigned. */
export async function removeStaffMember(
  work: UnitOfWork,
  member: StaffMember,
  substitute: StaffMember | null
): Promise<number> {
  if (member.role === 'owner') throw new Refusal('owner_required');
  work.delete(staffCollection, member.id);

  const offer = await work.find(ownershipOfferCollection, member.businessId);
  if (offer?.userId === member.userId) work.delete(ownershipOfferCollection, offer.id);
  return reassignSessions(work, member, substitute);
}
