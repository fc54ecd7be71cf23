import { Refusal } from '@/domain/core/refusal';
import {
  answerInvitationContract,
  inviteStaffContract,
  revokeInvitationContract,
} from '@/domain/staff/contracts';
import {
  INVITATION_VALIDITY_MS,
  invitationCollection,
  MAX_STAFF_COUNT,
  type Invitation,
} from '@/domain/staff/schemas';
import { defineCallable } from '@/functions/core/callable';
import { deriveId } from '@/functions/core/documents';
import { runOnce } from '@/functions/core/idempotency';
import { requireBelowLimit } from '@/functions/core/requireBelowLimit';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { queueInvitationMail } from '@/functions/mail/invitationMail';
import { insertStaffMember } from './insertStaffMember';
import { getOwnedBusiness, listInvitations, listStaffMembers } from './queries';
import { recordRoleChange } from './recordRoleChange';

function getInvitationId(businessId: string, email: string): string {
  return deriveId('invitation', businessId, email);
}

async function requireInvitable(
  work: UnitOfWork,
  businessId: string,
  email: string
): Promise<void> {
  const [members, invitations] = await Promise.all([
    listStaffMembers(work, businessId),
    listInvitations(work, businessId),
  ]);
  if (members.some((member) => member.email === email)) throw new Refusal('already_staff');

  const otherInvitations = invitations.filter((invitation) => invitation.email !== email);
  requireBelowLimit(members.length + otherInvitations.length, MAX_STAFF_COUNT);
}

export const inviteStaff = defineCallable(inviteStaffContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const { businessId, email, role } = input;
    const business = await getOwnedBusiness(work, context.staff);
    await requireInvitable(work, businessId, email);

    work.save(invitationCollection, {
      id: getInvitationId(businessId, email),
      businessId,
      businessName: business.name,
      userId: null,
      email,
      role,
      status: 'invited',
      createdAt: work.now,
      expiresAt: work.now + INVITATION_VALIDITY_MS,
    });
    await queueInvitationMail(work, context.staff, {
      to: email,
      textKey: 'staff.invite.mail',
      params: { role, senderName: context.staff.displayName },
    });
    return null;
  })
);

export const revokeInvitation = defineCallable(revokeInvitationContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    work.delete(invitationCollection, getInvitationId(input.businessId, input.email));
    return null;
  })
);

async function joinStaff(work: UnitOfWork, invitation: Invitation, userId: string): Promise<void> {
  const { businessId, email, role } = invitation;
  if (invitation.expiresAt <= work.now) throw new Refusal('invitation_expired');

  const member = await insertStaffMember(work, { businessId, userId, email, role });
  recordRoleChange(work, member, 'staff_joined', member);
}

export const answerInvitation = defineCallable(answerInvitationContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const { userId, email } = context.caller;
    if (email === null) throw new Refusal('not_found');
    const invitation = await work.get(
      invitationCollection,
      getInvitationId(input.businessId, email)
    );

    if (input.isAccepted) await joinStaff(work, invitation, userId);
    work.delete(invitationCollection, invitation.id);
    return null;
  })
);
