import { businessCollection, type Business } from '@/domain/business/schemas';
import { Refusal } from '@/domain/core/refusal';
import { normalizeText } from '@/domain/core/text';
import { closeBusinessContract } from '@/domain/staff/contracts';
import {
  invitationCollection,
  ownershipOfferCollection,
  staffCollection,
} from '@/domain/staff/schemas';
import { recordAudit } from '@/functions/audit/recordAudit';
import { defineCallable } from '@/functions/core/callable';
import { runUnitOfWork } from '@/functions/core/transaction';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { scheduleClosure, sendClosureNotice } from './closures';
import { getOwnedBusiness, listInvitations, listStaffMembers } from './queries';

/** Ignores quotation marks too, since a phone's keyboard replaces them with curly ones. */
function normalizeName(name: string): string {
  return normalizeText(name).replace(/['‘’"“”]/g, '');
}

async function endStaffAccess(work: UnitOfWork, business: Business): Promise<void> {
  work.delete(ownershipOfferCollection, business.id);
  for (const { id } of await listInvitations(work, business.id)) {
    work.delete(invitationCollection, id);
  }
  for (const { id, userId, role } of await listStaffMembers(work, business.id)) {
    if (role === 'owner') continue;
    work.delete(staffCollection, id);
    sendClosureNotice(work, userId, business.name);
  }
}

export const closeBusiness = defineCallable(closeBusinessContract, (input, context) =>
  runUnitOfWork(context, async (work) => {
    const business = await getOwnedBusiness(work, context.staff);
    if (normalizeName(input.confirmedName) !== normalizeName(business.name)) {
      throw new Refusal('business_name_mismatch');
    }
    if (business.status === 'closed') return null;

    work.update(businessCollection, business.id, { status: 'closed' });
    await endStaffAccess(work, business);
    scheduleClosure(work, business);
    recordAudit(work, context.staff, {
      category: 'money',
      action: 'club_closed',
      subjectId: null,
      subjectName: business.name,
      params: {},
    });
    return null;
  })
);
