import { bookingCollection, waitlistCollection } from '@/domain/bookings/schemas';
import { isHoldExpired } from '@/domain/bookings/seats';
import { unlinkClientContract } from '@/domain/clients/contracts';
import { clientCollection } from '@/domain/clients/schemas';
import { Refusal } from '@/domain/core/refusal';
import { recordAudit } from '@/functions/audit/recordAudit';
import { removeFromWaitlist } from '@/functions/bookings/waitlist';
import { defineCallable } from '@/functions/core/callable';
import { runOnce } from '@/functions/core/idempotency';
import type { UnitOfWork } from '@/functions/core/unitOfWork';
import { listLiveMemberships } from '@/functions/memberships/credits';
import { updateMembership } from '@/functions/memberships/updateMembership';
import { getClient } from './queries';
import { getMemberClientId } from './resolveMemberClient';
import { scheduleRecordSync } from './syncRecords';

/** The card belongs to the account, which can no longer see or cancel the memberships. */
async function stopCardPayments(work: UnitOfWork, clientId: string): Promise<void> {
  const [memberships, holds] = await Promise.all([
    listLiveMemberships(work, clientId),
    work.findWhere(bookingCollection, { clientId, status: 'pending_payment' }),
  ]);
  const isPaymentInProgress =
    memberships.some(({ pendingCharge }) => pendingCharge !== null) ||
    holds.some((hold) => !isHoldExpired(hold, work.now));
  if (isPaymentInProgress) throw new Refusal('client_payment_in_progress');

  for (const { id } of memberships) await updateMembership(work, id, { cardChargeId: null });
}

export const unlinkClient = defineCallable(unlinkClientContract, (input, context) =>
  runOnce(context, input.requestId, async (work) => {
    const { businessId, clientId } = input;
    const { userId, name } = await getClient(work, businessId, clientId);
    if (userId === null) return null;
    // Such a client holds the account's own name and email, which account deletion must find.
    if (clientId === getMemberClientId(businessId, userId)) {
      throw new Refusal('client_created_by_account');
    }

    await stopCardPayments(work, clientId);
    // Only an account can be offered a seat.
    for (const entry of await work.findWhere(waitlistCollection, { clientId })) {
      await removeFromWaitlist(work, entry);
    }
    work.update(clientCollection, clientId, { userId: null, invitedAt: null });
    scheduleRecordSync(work, clientId);
    recordAudit(work, context.staff, {
      category: 'credits',
      action: 'client_unlinked',
      subjectId: clientId,
      subjectName: name,
      params: {},
    });
    return null;
  })
);
