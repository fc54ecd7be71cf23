import { businessCollection } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { answerOwnershipOfferContract, offerOwnershipContract } from '@/domain/staff/contracts';
import {
  INVITATION_VALIDITY_MS,
  ownershipOfferCollection,
  staffCollection,
} from '@/domain/staff/schemas';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { sendNotice } from '@/functions/notices/sendNotice';
import { consumeInvitationLimits } from '@/functions/mail/invitationMail';
import { getOwnedBusiness, getStaffMember, listStaffMembers } from './queries';
import { recordRoleChange } from './recordRoleChange';

export const offerOwnership = defineCallable(offerOwnershipContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const { businessId, userId } = input;
    const { name: businessName } = await getOwnedBusiness(work, context.staff);
    if (userId === null) {
      work.delete(ownershipOfferCollection, businessId);
      return null;
    }

    const recipient = await getStaffMember(work, businessId, userId);
    if (recipient.role === 'owner') throw new Refusal('invalid_input', { field: 'userId' });
    await consumeInvitationLimits(work, context.staff, userId);

    const expiresAt = work.now + INVITATION_VALIDITY_MS;
    work.save(ownershipOfferCollection, { id: businessId, businessName, userId, expiresAt });
    recordRoleChange(work, context.staff, 'ownership_offered', recipient);
    sendNotice(work, {
      userId,
      type: 'ownership_offered',
      params: { businessName },
      target: null,
      isUrgent: true,
    });
    return null;
  })
);

async function transferOwnership(
  work: UnitOfWork,
  businessId: string,
  userId: string
): Promise<void> {
  const business = await work.get(businessCollection, businessId);
  const recipient = await getStaffMember(work, businessId, userId);
  for (const { id, role } of await listStaffMembers(work, businessId)) {
    if (role === 'owner') work.update(staffCollection, id, { role: 'manager' });
  }

  const newOwner = work.update(staffCollection, recipient.id, { role: 'owner' });
  // The connected payout account belongs to the previous owner.
  work.update(businessCollection, business.id, { ownerId: userId, payoutsEnabled: false });
  recordRoleChange(work, newOwner, 'ownership_accepted', newOwner);
}

export const answerOwnershipOffer = defineCallable(answerOwnershipOfferContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const offer = await work.find(ownershipOfferCollection, input.businessId);
    if (offer?.userId !== context.caller.userId) throw new Refusal('not_found');

    if (input.isAccepted) {
      if (offer.expiresAt <= work.now) throw new Refusal('invitation_expired');
      await transferOwnership(work, input.businessId, offer.userId);
    }
    work.delete(ownershipOfferCollection, offer.id);
    return null;
  })
);
