import { userCollection } from '@/domain/auth/schemas';
import { waitlistCollection } from '@/domain/bookings/schemas';
import { businessCollection } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { staffCollection, type StaffMember } from '@/domain/staff/schemas';
import { removeFromWaitlist } from '@/functions/bookings/waitlist';
import { anonymizeLinkedClients } from '@/functions/clients/anonymizeClients';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { deleteAvatar } from '@/functions/images/setAvatar';
import { leaveStaff } from '@/functions/staff/departures';

async function removeOwner(work: UnitOfWork, owner: StaffMember): Promise<void> {
  const business = await work.get(businessCollection, owner.businessId);
  if (business.status === 'open') {
    throw new Refusal('owns_open_business', { businessName: business.name });
  }
  work.update(businessCollection, business.id, { ownerId: null, payoutsEnabled: false });
  work.delete(staffCollection, owner.id);
}

/**
 * Removes everything through which `userId` can act or be booked: staff roles, waitlist entries,
 * the profile and the links to clients. Returns the IDs of those clients.
 */
export async function revokeAccess(work: UnitOfWork, userId: string): Promise<string[]> {
  for (const member of await work.findWhere(staffCollection, { userId })) {
    if (member.role === 'owner') await removeOwner(work, member);
    else await leaveStaff(work, member);
  }
  for (const entry of await work.findWhere(waitlistCollection, { userId })) {
    await removeFromWaitlist(work, entry);
  }
  await deleteAvatar(work, userId);
  work.delete(userCollection, userId);
  return anonymizeLinkedClients(work, userId);
}
